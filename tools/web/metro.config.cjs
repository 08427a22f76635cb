const {availableParallelism} = require('node:os');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ROOT = path.join(__dirname, '../..');

/** The app's bundle for a browser: `react-native` is react-native-web, and nothing else is swapped. */
module.exports = mergeConfig(getDefaultConfig(ROOT), {
  // Metro would use only one of two cores.
  maxWorkers: Math.min(availableParallelism(), 8),
  watchFolders: [ROOT],
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  serializer: {getPolyfills: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
