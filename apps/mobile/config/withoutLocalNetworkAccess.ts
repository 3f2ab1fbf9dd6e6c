import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the keys of expo-dev-client's plugin, which Expo applies whenever any workspace has installed that package. */
export const withoutLocalNetworkAccess: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    delete modConfig.modResults.NSBonjourServices;
    return modConfig;
  });
