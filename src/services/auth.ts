import type { NewAccountFields } from '@floorcall/domain/auth/schemas';
import type { Identity } from '@floorcall/domain/users/types';

import type { AppleAuthorization, SocialCredential, SocialProvider } from './socialSignIn';

export type SignInMethod = 'password' | SocialProvider;

/** Every method rejects with a DomainError. */
export interface AuthService {
  /** Calls `handler` with the persisted login, then on every sign-in and sign-out. */
  onIdentityChanged(handler: (identity: Identity | null) => void): () => void;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithSocialCredential(credential: SocialCredential): Promise<Identity>;
  /** Signs in to the new account. */
  createAccount(fields: NewAccountFields): Promise<Identity>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<void>;
  /** How the signed-in user can prove their identity. */
  getSignInMethods(): SignInMethod[];
  reauthenticateWithPassword(password: string): Promise<void>;
  reauthenticateWithSocialCredential(credential: SocialCredential): Promise<void>;
  /** Needs a recent sign-in. */
  updatePassword(newPassword: string): Promise<void>;
  updateDisplayName(displayName: string): Promise<void>;
  /** Disconnects the app from the user's Apple Account. Resolves to false if that is refused. */
  revokeAppleAuthorization(authorization: AppleAuthorization): Promise<boolean>;
  signOut(): Promise<void>;
}
