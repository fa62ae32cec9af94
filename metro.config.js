const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { withSentryConfig } = require('@sentry/react-native/metro')

const IGNORED_DIRECTORIES = ['server', '.data', 'build', 'screenshots']

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(
      (directory) => new RegExp(`^${path.join(__dirname, directory)}/`)
    )
  }
})

// Adds the debug id that matches a crash to its source map, and omits Sentry's browser features.
module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false })
