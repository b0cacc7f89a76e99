const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { excludedPathPatterns } = require('../scripts/metroExclusions');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...excludedPathPatterns,
];

module.exports = config;
