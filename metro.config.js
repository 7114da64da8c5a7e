const { getDefaultConfig } = require('expo/metro-config');
const compileContent = require('./scripts/compile-content');

compileContent();

const config = getDefaultConfig(__dirname);

// A module then runs when it is first used, so start-up does not pay for what Home does not need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
