const { getDefaultConfig } = require('expo/metro-config');
const compileContent = require('./scripts/compile-content');

compileContent();

module.exports = getDefaultConfig(__dirname);
