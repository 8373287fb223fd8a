export type SocialProvider = 'apple' | 'google';

export interface SocialCredential {
  provider: SocialProvider;
  idToken: string;
  rawNonce?: string;
  /** Apple gives the name only at the first sign-in. */
  displayName?: string;
}

export interface SocialSignIn {
  /** The providers that this device offers. */
  providers: readonly SocialProvider[];
  /** Resolves to null if the user cancels. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
}
