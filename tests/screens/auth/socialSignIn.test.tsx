import { createHash, randomUUID } from 'node:crypto';

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { screen, waitFor } from '@testing-library/react-native';
import * as AppleAuthentication from 'expo-apple-authentication';
import { doc, runTransaction } from 'firebase/firestore';
import { Platform } from 'react-native';

import { createPhoneSocialSignIn } from '../../../src/services/phone/phoneSocialSignIn';
import { launchApp, pressControl } from '../../support/phone';
import { createUniqueEmail } from '../../support/room';

// Only the native modules are replaced: the production SocialSignIn runs against the Auth emulator.
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const phoneSocialSignIn = createPhoneSocialSignIn({ webClientId: 'web', iosClientId: 'ios' });
const appleSignIn = AppleAuthentication.signInAsync as jest.Mock;
const googleSignIn = GoogleSignin.signIn as jest.Mock;

function createIdToken(claims: object = {}) {
  const email = createUniqueEmail();
  return JSON.stringify({ sub: randomUUID(), email, email_verified: true, ...claims });
}

function prepareAppleAccount() {
  appleSignIn.mockResolvedValue({
    identityToken: createIdToken(),
    authorizationCode: 'apple-code',
    fullName: { givenName: 'Sam', familyName: 'Okafor' },
  });
}

function launchWithBothProviders() {
  return launchApp(null, {
    socialSignIn: { ...phoneSocialSignIn, providers: ['apple', 'google'] },
  });
}

describe('the phone’s SocialSignIn', () => {
  it('offers Apple only on iOS', () => {
    expect(phoneSocialSignIn.providers.includes('apple')).toBe(Platform.OS === 'ios');
  });

  it('gives Apple the hash of the nonce that Firebase gets', async () => {
    prepareAppleAccount();

    const credential = await phoneSocialSignIn.requestCredential('apple');

    const nonce = createHash('sha256').update(String(credential?.rawNonce)).digest('hex');
    expect(appleSignIn).toHaveBeenLastCalledWith(expect.objectContaining({ nonce }));
  });

  it('takes a cancelled Apple sign-in as no credential', async () => {
    appleSignIn.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await phoneSocialSignIn.requestCredential('apple')).toBeNull();
  });
});

describe('social sign-in', () => {
  it('saves Apple’s one-time name in the profile', async () => {
    prepareAppleAccount();
    const { client } = await launchWithBothProviders();

    await pressControl('Continue with Apple');

    // A transaction reads past the app's cache, where the emulator can leave a new document missing.
    const { auth, firestore } = client.handles;
    await waitFor(async () => {
      const profileRef = doc(firestore, 'users', String(auth.currentUser?.uid));
      const profile = await runTransaction(firestore, (transaction) => transaction.get(profileRef));
      expect(profile.data()).toMatchObject({ displayName: 'Sam Okafor' });
    });
  });

  it('signs in with Google', async () => {
    const idToken = createIdToken({ name: 'Noor Haddad' });
    googleSignIn.mockResolvedValue({ type: 'success', data: { idToken } });
    await launchWithBothProviders();

    await pressControl('Continue with Google');
    await pressControl('Settings');

    expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
  });

  it('stays on Sign-in without an error when Google is cancelled', async () => {
    googleSignIn.mockClear().mockResolvedValue({ type: 'cancelled', data: null });
    await launchWithBothProviders();

    await pressControl('Continue with Google');

    await waitFor(() => expect(googleSignIn).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Continue with Google', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('explains missing Play services', async () => {
    googleSignIn.mockRejectedValue(
      Object.assign(new Error(), { code: 'PLAY_SERVICES_NOT_AVAILABLE' }),
    );
    await launchWithBothProviders();

    await pressControl('Continue with Google');

    expect(await screen.findByText(/needs Google Play services/)).toBeOnTheScreen();
  });

  it('revokes the Apple authorization when the account is deleted', async () => {
    prepareAppleAccount();
    const { services } = await launchWithBothProviders();
    const revokeAuthorization = jest
      .spyOn(services.auth, 'revokeAppleAuthorization')
      .mockResolvedValue(true);
    await pressControl('Continue with Apple');

    await pressControl('Settings');
    await pressControl('Delete account');
    await pressControl('Delete my account');
    await pressControl('Delete for good');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(revokeAuthorization).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'apple-code' }),
    );
  });
});
