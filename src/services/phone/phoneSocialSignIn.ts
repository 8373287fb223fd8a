import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { SocialCredential, SocialSignIn } from '../socialSignIn';

async function requestAppleCredential(): Promise<SocialCredential | null> {
  // Apple takes the nonce's hash, and Firebase the nonce itself.
  const rawNonce = randomUUID();
  const { identityToken } = await AppleAuthentication.signInAsync({
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  return identityToken ? { provider: 'apple', idToken: identityToken, rawNonce } : null;
}

async function requestGoogleCredential(): Promise<SocialCredential | null> {
  await GoogleSignin.hasPlayServices();
  const idToken = (await GoogleSignin.signIn()).data?.idToken;
  return idToken ? { provider: 'google', idToken } : null;
}

export function createPhoneSocialSignIn(google: {
  webClientId: string;
  iosClientId: string;
}): SocialSignIn {
  GoogleSignin.configure(google);
  return {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
  };
}
