import { DomainError, hasErrorCode } from '@floorcall/domain/errors/DomainError';
import type { ErrorCode } from '@floorcall/domain/errors/errorMessages';
import type { Identity } from '@floorcall/domain/users/types';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  updateProfile,
  type Auth,
  type AuthCredential,
  type User,
  type UserCredential,
} from 'firebase/auth';

import type { AuthService, SignInMethod } from '../auth';
import type { SocialCredential } from '../socialSignIn';
import { applyTimeout } from '../timeout';

import { convertFirebaseError } from './errors';
import { revokeAppleAuthorization } from './revokeAppleAuthorization';

const SIGN_IN_METHODS_BY_PROVIDER_ID: Record<string, SignInMethod> = {
  password: 'password',
  'apple.com': 'apple',
  'google.com': 'google',
};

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

async function saveDisplayName(user: User, displayName: string): Promise<void> {
  await updateProfile(user, { displayName });
  // The server reads the name from the token.
  await user.getIdToken(true);
}

async function completeSignIn({ user }: UserCredential, displayName?: string): Promise<Identity> {
  if (displayName && !user.displayName) await saveDisplayName(user, displayName);
  return loadIdentity(user);
}

/** Firebase has one code for every rejected credential; `rejectionCode` says what it means here. */
function awaitAuthRequest<Result>(
  request: Promise<Result>,
  rejectionCode: ErrorCode = 'credentialsRejected',
): Promise<Result> {
  const convertedRequest = request.catch((cause: unknown) => {
    const error = convertFirebaseError(cause);
    throw hasErrorCode(error, 'credentialsRejected')
      ? new DomainError(rejectionCode, error.message)
      : error;
  });
  return applyTimeout(convertedRequest, 'signInTimeout');
}

export function createAuthService(auth: Auth): AuthService {
  // Firebase reports a new account before it has a name, so the report waits for this.
  let pendingSignIn: Promise<unknown> = Promise.resolve();

  function trackSignIn(signIn: Promise<Identity>): Promise<Identity> {
    pendingSignIn = signIn.catch(() => undefined);
    return signIn;
  }

  function getCurrentUser(): User {
    if (!auth.currentUser) throw new DomainError('unauthenticated', 'auth.currentUser is null');
    return auth.currentUser;
  }

  return {
    onIdentityChanged(handler) {
      async function reportUser(user: User): Promise<void> {
        await pendingSignIn;
        const identity = await loadIdentity(user);
        if (auth.currentUser?.uid === identity.userId) handler(identity);
      }
      return onAuthStateChanged(auth, (user) => (user ? void reportUser(user) : handler(null)));
    },
    async signInWithPassword(email, password) {
      await awaitAuthRequest(signInWithEmailAndPassword(auth, email, password));
    },
    signInWithSocialCredential(credential) {
      const request = signInWithCredential(auth, createAuthCredential(credential)).then((result) =>
        completeSignIn(result, credential.displayName),
      );
      return trackSignIn(awaitAuthRequest(request, 'signInFailed'));
    },
    createAccount({ displayName, email, password }) {
      const request = createUserWithEmailAndPassword(auth, email, password).then((result) =>
        completeSignIn(result, displayName),
      );
      return trackSignIn(awaitAuthRequest(request));
    },
    sendPasswordReset: (email) => awaitAuthRequest(sendPasswordResetEmail(auth, email)),
    getSignInMethods: () =>
      (auth.currentUser?.providerData ?? []).flatMap(
        ({ providerId }) => SIGN_IN_METHODS_BY_PROVIDER_ID[providerId] ?? [],
      ),
    async reauthenticateWithPassword(password) {
      const user = getCurrentUser();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await awaitAuthRequest(reauthenticateWithCredential(user, credential), 'passwordIncorrect');
    },
    async reauthenticateWithSocialCredential(credential) {
      await awaitAuthRequest(
        reauthenticateWithCredential(getCurrentUser(), createAuthCredential(credential)),
        'signInFailed',
      );
    },
    async updatePassword(newPassword) {
      await awaitAuthRequest(updatePassword(getCurrentUser(), newPassword));
    },
    async updateDisplayName(displayName) {
      await awaitAuthRequest(saveDisplayName(getCurrentUser(), displayName));
    },
    async revokeAppleAuthorization(authorization) {
      const idToken = await awaitAuthRequest(getCurrentUser().getIdToken());
      return awaitAuthRequest(revokeAppleAuthorization(auth.config, idToken, authorization));
    },
    signOut: () => signOut(auth),
  };
}
