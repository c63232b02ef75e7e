const { getDefaultConfig } = require('expo/metro-config');
const { withoutUnusedModules } = require('./metro/unusedModules');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');
config.resolver.resolveRequest = withoutUnusedModules;

// A module is evaluated when it is first used, so opening the app runs only what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
