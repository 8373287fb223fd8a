import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings that differ between deployments to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const iosClientId = String(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '');
  // Google redirects to the client id with its labels reversed.
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  const googlePlugins: ExpoConfig['plugins'] = iosClientId
    ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]]
    : [];
  return {
    ...config,
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE as string | undefined,
    },
    plugins: [...(config.plugins ?? []), ...googlePlugins],
  };
}
