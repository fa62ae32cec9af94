const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const IGNORED_DIRECTORIES = ['server', '.data', 'build', 'screenshots']

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(
      (directory) => new RegExp(`^${path.join(__dirname, directory)}/`)
    )
  }
})
