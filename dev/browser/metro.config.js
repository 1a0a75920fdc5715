const config = require('../../tools/workspace-metro-config')(__dirname);

config.resolver.assetExts.push('wasm');

module.exports = config;
