import { DomainError } from '../errors/DomainError';
import { MINUTE_MS, type EpochMs } from '../time/types';
import type { Identity } from '../users/types';

export const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

export function checkRecentSignIn(identity: Identity, now: EpochMs): DomainError | null {
  if (now - identity.authenticatedAt <= RECENT_SIGN_IN_MS) return null;
  return new DomainError(
    'recentSignInRequired',
    `authenticatedAt ${identity.authenticatedAt} is more than ${RECENT_SIGN_IN_MS} ms ago`,
  );
}
