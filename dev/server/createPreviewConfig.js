const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

// The renderer is the only module that the preview maps to another.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

const reportErrors = event => {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
};

const createPreviewConfig = port =>
  mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    reporter: { update: reportErrors },
    resolver: {
      platforms: ['web'],
      resolveRequest,
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    server: { port },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
    watchFolders: [PROJECT_ROOT],
  });

module.exports = { createPreviewConfig, PROJECT_ROOT };
