import { DomainError } from '@floorcall/domain/errors/DomainError';
import { normalizeText } from '@floorcall/domain/text/normalize';
import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { SocialCredential, SocialSignIn } from '../socialSignIn';

const APPLE_CANCELLATION_CODE = 'ERR_REQUEST_CANCELED';

async function requestAppleCredential(): Promise<SocialCredential> {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  // Apple takes the nonce's hash, and Firebase the nonce itself.
  const rawNonce = randomUUID();
  const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
    requestedScopes: [FULL_NAME, EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  if (!identityToken) throw new Error('Apple returned no identityToken');

  const bundleIdentifier = Constants.expoConfig?.ios?.bundleIdentifier ?? '';
  return {
    provider: 'apple',
    idToken: identityToken,
    rawNonce,
    displayName: normalizeText(`${fullName?.givenName ?? ''} ${fullName?.familyName ?? ''}`),
    appleAuthorization: authorizationCode
      ? { code: authorizationCode, bundleIdentifier }
      : undefined,
  };
}

async function requestGoogleCredential(): Promise<SocialCredential | null> {
  await GoogleSignin.hasPlayServices();
  // Otherwise Google reuses the last account without asking, which is wrong on a shared phone.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  if (!response.data.idToken) throw new Error('Google returned no idToken; check webClientId');
  return { provider: 'google', idToken: response.data.idToken };
}

/** Returns null for a cancellation, and throws any other failure as a DomainError. */
function handleProviderError(error: unknown): null {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  if (code === APPLE_CANCELLATION_CODE) return null;
  const isPlayServicesError = code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE;
  throw new DomainError(
    isPlayServicesError ? 'playServicesUnavailable' : 'signInFailed',
    String(error),
  );
}

export function createPhoneSocialSignIn(google: {
  webClientId: string;
  iosClientId: string;
}): SocialSignIn {
  GoogleSignin.configure(google);
  return {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    requestCredential(provider) {
      const request = provider === 'apple' ? requestAppleCredential() : requestGoogleCredential();
      return request.catch(handleProviderError);
    },
  };
}
