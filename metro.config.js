const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {appSettings} = require('./tools/appSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // These settings are compiled in, so a cached file must not outlive them.
  cacheVersion: JSON.stringify(appSettings()),
});
