import type { FirebaseOptions } from 'firebase/app';

interface AppConfig {
  firebase: FirebaseOptions;
  google: { webClientId: string; iosClientId: string };
}

/** Throws an error that names every missing variable. */
export function readAppConfig(): AppConfig {
  // Expo inlines only variables that are spelled out in full.
  const variables: Record<string, unknown> = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  };
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    firebase: {
      apiKey: String(variables.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: String(variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
      appId: String(variables.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    google: {
      webClientId: String(variables.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
      iosClientId: String(variables.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    },
  };
}
