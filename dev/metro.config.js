const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this project's root.
config.watchFolders = [path.resolve(__dirname, '..')];
// Serves the sql.js binary.
config.resolver.assetExts.push('wasm');

module.exports = config;
