const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The `react-native` field of @libp2p/utils names this module's Node version, which imports
// node:os. Its `browser` field names the portable version.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    context,
    moduleName === './get-thin-waist-addresses.js'
      ? './get-thin-waist-addresses.browser.js'
      : moduleName,
    platform,
  );

module.exports = config;
