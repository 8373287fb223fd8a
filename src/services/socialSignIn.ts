export type SocialProvider = 'apple' | 'google';

/** A single-use code, valid for five minutes, and the app that Apple issued it to. */
export interface AppleAuthorization {
  code: string;
  bundleIdentifier: string;
}

export interface SocialCredential {
  provider: SocialProvider;
  idToken: string;
  rawNonce?: string;
  /** Apple gives the name only at the first sign-in. */
  displayName?: string;
  appleAuthorization?: AppleAuthorization;
}

export interface SocialSignIn {
  /** The providers that this device offers. */
  providers: readonly SocialProvider[];
  /** Resolves to null if the user cancels, and rejects with a DomainError. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
}
