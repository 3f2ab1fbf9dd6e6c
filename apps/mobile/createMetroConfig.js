const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration of an Expo project that mounts the app. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Paper requires this 1.3 MB icon font optionally. The app gives it Ionicons instead.
  config.resolver.blockList = [
    config.resolver.blockList,
    /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
  ].flat();
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    // NativeWind's default on a phone is 14 px per rem.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
