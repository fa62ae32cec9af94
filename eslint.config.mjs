import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import importPlugin from 'eslint-plugin-import'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import { readdirSync } from 'node:fs'

const PHONE_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'FormData',
    'TextEncoder',
    'URLSearchParams',
    'XMLHttpRequest',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'fetch',
    'require',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout'
  ].map((name) => [name, 'readonly'])
)

const NATIVE_ONLY_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-community/datetimepicker',
  '@sentry/react-native',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-video'
]

const featureNames = readdirSync(new URL('src/screens', import.meta.url))
const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`)

const DEPENDENCY_ZONES = [
  { target: ['./src', './index.js'], from: ['./dev', './e2e'] },
  {
    target: toSourcePaths(['tools', 'styles']),
    from: toSourcePaths(['ui', 'store', 'services', 'screens', 'navigation'])
  },
  {
    target: toSourcePaths(['ui', 'store', 'services']),
    from: toSourcePaths(['screens', 'navigation'])
  },
  // A feature may import another feature's index.js, and nothing else of it.
  ...featureNames.map((featureName) => ({
    target: `./src/screens/${featureName}`,
    from: './src/screens',
    except: featureNames.map((name) => (name === featureName ? name : `${name}/index.js`))
  }))
]

export default defineConfig([
  globalIgnores(['android', 'ios', 'server/.venv', 'build', '.data', 'coverage']),
  {
    files: ['**/*.{js,jsx,mjs}'],
    extends: [
      js.configs.recommended,
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime']
    ],
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } }
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/export': 'error',
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },
  {
    files: ['src/**', 'index.js'],
    ignores: ['**/*.spec.*'],
    languageOptions: { globals: PHONE_GLOBALS },
    rules: { 'import/no-restricted-paths': ['error', { zones: DEPENDENCY_ZONES }] }
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', ...NATIVE_ONLY_PACKAGES] }
  },
  {
    files: ['dev/**', 'e2e/**', 'scripts/**', 'server/**', '*.config.*', '**/*.spec.*'],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } }
  }
])
