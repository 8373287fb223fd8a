import type { Identity } from '@floorcall/domain/users/types';

import type { SocialCredential } from './socialSignIn';

/** Every method rejects with a DomainError. */
export interface AuthService {
  /** Calls `handler` with the persisted login, then on every sign-in and sign-out. */
  onIdentityChanged(handler: (identity: Identity | null) => void): () => void;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithSocialCredential(credential: SocialCredential): Promise<void>;
  signOut(): Promise<void>;
}
