const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// expo-sqlite's web build loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
