const config = require('../../tools/metro-config').metroConfig(__dirname);

config.resolver.assetExts.push('wasm');

module.exports = config;
