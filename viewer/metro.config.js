module.exports = require('../tools/workspace-metro-config')(__dirname);
