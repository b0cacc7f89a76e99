const { getDefaultConfig } = require('expo/metro-config');

const { excludedPathPatterns } = require('./scripts/metroExclusions');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...excludedPathPatterns,
];
// A production build inlines the API address into cached transforms.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
