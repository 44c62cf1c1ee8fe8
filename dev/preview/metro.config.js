const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

function resolveForBrowser(context, moduleName, platform) {
  const browserContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
  };
  return context.resolveRequest(
    browserContext,
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: ['web'], unstable_conditionNames: [], resolveRequest: resolveForBrowser },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
