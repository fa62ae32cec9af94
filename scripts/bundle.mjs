// Builds the release bundles, compiles them to Hermes bytecode and checks their content and size.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const MAX_BYTECODE_BYTES = 6_500_000
const HERMESC_BY_OS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc' }
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_OS[process.platform]}`
const UNSHIPPED_MODULE = /^(dev|e2e)\/|\.spec\.jsx?$/

function buildBundle(platform, bundlePath) {
  const optionByName = {
    platform,
    dev: 'false',
    // android/app/build.gradle and ios/.xcode.env set the same option.
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`
  }
  const options = Object.entries(optionByName).flatMap(([name, value]) => [`--${name}`, value])
  execFileSync('npx', ['react-native', 'bundle', ...options], {
    stdio: ['ignore', 'ignore', 'inherit']
  })
}

function findUnshippedModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  return sources
    .map((source) => path.relative('.', source))
    .filter((source) => UNSHIPPED_MODULE.test(source))
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`
  const options = ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath]
  execFileSync(HERMESC_PATH, [...options, bundlePath], { stdio: 'inherit' })
  return statSync(bytecodePath).size
}

mkdirSync('build/bundles', { recursive: true })
for (const platform of ['android', 'ios']) {
  const bundlePath = `build/bundles/${platform}.bundle`
  buildBundle(platform, bundlePath)
  const unshippedModules = findUnshippedModules(bundlePath)
  if (unshippedModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unshippedModules.join(', ')}.`)
  }
  const byteCount = compileBytecode(bundlePath)
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`)
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes.`)
  }
}
