const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// Metro inlines EXPO_PUBLIC_* values but leaves them out of its cache key, so a release could keep the demo's addresses.
const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(inlined.sort());

module.exports = config;
