import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the one build setting to app.json. A build without it fails here, not on a phone. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.SERVER_URL ?? '';
  if (!URL.canParse(serverUrl) || new URL(serverUrl).protocol !== 'https:') {
    throw new Error(`SERVER_URL must be the server's https:// URL, received "${serverUrl}"`);
  }
  return { ...config, extra: { ...config.extra, serverUrl: serverUrl.replace(/\/$/, '') } };
}
