import type { Identity } from '@floorcall/domain/users/types';
import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type AuthCredential,
  type User,
} from 'firebase/auth';

import type { AuthService } from '../auth';
import type { SocialCredential } from '../socialSignIn';
import { applyTimeout } from '../timeout';
import { rethrowFirebaseError } from './errors';

function createAuthCredential({ provider, idToken, rawNonce }: SocialCredential): AuthCredential {
  return provider === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

async function loadIdentity(user: User): Promise<Identity> {
  // An expired token cannot be refreshed offline. The last sign-in time is then the best figure.
  const authTime = await user.getIdTokenResult().then(
    (token) => token.authTime,
    () => user.metadata.lastSignInTime,
  );
  return {
    userId: user.uid,
    email: user.email ?? '',
    displayName: user.displayName ?? '',
    authenticatedAt: new Date(authTime ?? 0).getTime(),
  };
}

async function awaitAuthRequest(request: Promise<unknown>): Promise<void> {
  await applyTimeout(request.catch(rethrowFirebaseError), 'signInTimeout');
}

export function createAuthService(auth: Auth): AuthService {
  return {
    onIdentityChanged(handler) {
      return onAuthStateChanged(auth, (user) => {
        if (!user) return handler(null);
        void loadIdentity(user).then((identity) => {
          if (auth.currentUser?.uid === identity.userId) handler(identity);
        });
      });
    },
    signInWithPassword: (email, password) =>
      awaitAuthRequest(signInWithEmailAndPassword(auth, email, password)),
    signInWithSocialCredential: (credential) =>
      awaitAuthRequest(signInWithCredential(auth, createAuthCredential(credential))),
    signOut: () => signOut(auth),
  };
}
