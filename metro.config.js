const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {inlined} = require('./scripts/buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Otherwise Metro's cache would keep the settings of an earlier build.
  cacheVersion: JSON.stringify(inlined),
});
