const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// The Scanner's text recognition loads its language data by URL.
config.resolver.assetExts.push('gz');

module.exports = config;
