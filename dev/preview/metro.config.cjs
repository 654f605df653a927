const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  maxWorkers: Number(process.env.METRO_WORKER_COUNT ?? 2),
  reporter: { update: () => {} },
  resolver: {
    blockList: [new RegExp(`^${projectRoot}/(build|\\.dev-data)/`)],
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    unstable_conditionsByPlatform: { web: ['browser'] },
    // The one resolver rule: it selects the renderer. Stand-ins are handed in by the entry point.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
