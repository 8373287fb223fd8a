import type { EpochMs } from '../time/types';
import { MAX_NAME_LENGTH } from '../validation/fields';

import type { Identity, User } from './types';

export function createUser({ userId, email, displayName }: Identity): User {
  const emailName = email.split('@')[0] ?? '';
  return {
    id: userId,
    authSubject: userId,
    displayName: (displayName || emailName || 'Staff member').slice(0, MAX_NAME_LENGTH),
    email,
    mutedVenueIds: [],
    deletedAt: null,
  };
}

/** The profile that replaces a deleted account's. It keeps that account's token refused. */
export function createDeletedUser(userId: string, deletedAt: EpochMs): User {
  return {
    id: userId,
    authSubject: userId,
    displayName: 'Deleted user',
    email: '',
    mutedVenueIds: [],
    deletedAt,
  };
}
