const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** The app's bundle for a browser: `react-native` is react-native-web, and nothing else is swapped. */
module.exports = mergeConfig(getDefaultConfig(path.join(__dirname, '../..')), {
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
