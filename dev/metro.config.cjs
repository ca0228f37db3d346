const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
// In the browser, SQLite and Skia are WebAssembly modules.
config.resolver.assetExts.push('wasm');

module.exports = config;
