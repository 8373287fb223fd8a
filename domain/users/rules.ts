import type { Identity, User } from './types';
import { MAX_NAME_LENGTH } from '../validation/fields';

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
