module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The FormatJS polyfills ship static class blocks, which the preset does not transform.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin'
  ],
  env: {
    // Release bundles include only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] }
  }
}
