const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's QR reader is WebAssembly, which we serve ourselves.
config.resolver.assetExts.push('wasm');

module.exports = config;
