const { version: runtimeVersion } = require('@babel/runtime/package.json')

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Release bundles include only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] }
  }
}
