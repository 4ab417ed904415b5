const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const appConfig = require('../metro.config.cjs');

const config = getDefaultConfig(module.path);

config.resolver.assetExts = appConfig.resolver.assetExts;

// By default only the workspaces are watched, which leaves out App.tsx and src/. `.data` holds the server's tiles.
config.watchFolders = [dirname(module.path)];
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.data([\\/]|$)/].flat();

module.exports = config;
