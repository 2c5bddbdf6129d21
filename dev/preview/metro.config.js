const { createMetroConfig } = require('@inventory/mobile/createMetroConfig');

const config = createMetroConfig(__dirname);

// expo-sqlite loads SQLite in the browser as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
