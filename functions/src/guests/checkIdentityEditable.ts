import { DomainError } from '@floorcall/domain/errors/DomainError';
import { getActiveRestriction } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { hasPermission } from '@floorcall/domain/memberships/permissions';

import type { VenueCommandContext } from '../pipeline/definitions';

/**
 * Changing a restricted guest's identity would let the same person register again, and unlinking
 * their player account would let notices reach it.
 */
export function checkIdentityEditable(
  { membership, now, venue }: VenueCommandContext,
  guest: Guest,
): DomainError | null {
  if (hasPermission(membership.role, 'manageVenue')) return null;
  if (!getActiveRestriction(guest, venue.timeZone, now)) return null;
  return new DomainError('restrictedGuestLocked', `guestId ${guest.id} is restricted`);
}
