import type { SocialSignIn } from '../../src/services/socialSignIn';

/** The Auth emulator accepts a JSON object of claims in place of a provider's ID token. */
export const fakeSocialSignIn: SocialSignIn = {
  providers: ['apple', 'google'],
  requestCredential: (provider) =>
    Promise.resolve({
      provider,
      idToken: JSON.stringify({
        sub: `${provider}-user`,
        email: `${provider}.user@example.com`,
        email_verified: true,
      }),
      displayName: 'Sam Okafor',
    }),
};
