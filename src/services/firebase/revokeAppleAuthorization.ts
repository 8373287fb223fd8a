import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { Config } from 'firebase/auth';

import type { AppleAuthorization } from '../socialSignIn';

/**
 * Calls Identity Platform's `accounts:revokeToken` as Firebase's iOS SDK does. The JavaScript
 * SDK's `revokeAccessToken` takes only an access token, and a native sign-in yields a code.
 */
export async function revokeAppleAuthorization(
  { apiScheme, apiHost, apiKey }: Pick<Config, 'apiScheme' | 'apiHost' | 'apiKey'>,
  idToken: string,
  { code, bundleIdentifier }: AppleAuthorization,
): Promise<boolean> {
  try {
    const response = await fetch(
      `${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`,
      {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Ios-Bundle-Identifier': bundleIdentifier,
        },
        body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
      },
    );
    return response.ok;
  } catch (error) {
    throw new DomainError('signInUnreachable', `accounts:revokeToken failed: ${String(error)}`);
  }
}
