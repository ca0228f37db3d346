import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/**
 * expo-notifications and expo-widgets always add the push entitlement, which local notifications do
 * not need. Mods run in reverse order of registration, so this runs after those of app.json.
 */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Adds the one build setting to app.json. A build without it fails here, not on a phone. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.SERVER_URL ?? '';
  if (!URL.canParse(serverUrl) || new URL(serverUrl).protocol !== 'https:') {
    throw new Error(`SERVER_URL must be the server's https:// URL, received "${serverUrl}"`);
  }
  return {
    ...removePushEntitlement(config as ExpoConfig),
    extra: { ...config.extra, serverUrl: serverUrl.replace(/\/$/, '') },
  };
}
