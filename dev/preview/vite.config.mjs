import { transformAsync } from '@babel/core'
import { defineConfig } from 'vite'

// Libraries ship their own browser variants under the .web extensions. This project has none.
const extensions = ['.web.js', '.web.jsx', '.mjs', '.js', '.jsx', '.json']
// react-native-markdown-display ships JSX in .js files.
const moduleTypes = { '.js': 'jsx', '.ttf': 'dataurl', '.png': 'dataurl' }

// Reanimated reads closure metadata that the worklets Babel plugin generates.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.jsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler)/
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin']
      })
  }
}

const port = Number(process.env.PREVIEW_PORT ?? 5173)

export default defineConfig({
  root: import.meta.dirname,
  envPrefix: 'API_PORT',
  plugins: [workletsPlugin],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes }
  },
  server: { port, strictPort: true },
  preview: { port, strictPort: true }
})
