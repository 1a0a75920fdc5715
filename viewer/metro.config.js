module.exports = require('../tools/metro-config').metroConfig(__dirname);
