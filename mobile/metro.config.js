const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// expo-sqlite ships as WebAssembly in the browser.
config.resolver.assetExts.push('wasm')

// The app's config is inlined into cached modules, so another reader address needs another cache.
config.cacheVersion = process.env.CTC_READER_URL ?? ''

module.exports = config
