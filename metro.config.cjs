const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// Glyphs of the map labels.
config.resolver.assetExts.push('pbf');

module.exports = config;
