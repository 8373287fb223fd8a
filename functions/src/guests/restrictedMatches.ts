import type { DomainError } from '@floorcall/domain/errors/DomainError';
import { checkRestrictedMatch } from '@floorcall/domain/guests/restrictions';
import { RESTRICTION_TYPES, type Guest, type GuestIdentity } from '@floorcall/domain/guests/types';
import { hasPermission } from '@floorcall/domain/memberships/permissions';
import type { Query } from 'firebase-admin/firestore';

import type { VenueRefs } from '../database/refs';
import type { VenueCommandContext } from '../pipeline/definitions';

/** Includes restrictions that have ended. */
export function getRestrictedGuestsQuery(refs: VenueRefs): Query<Guest> {
  return refs.guests.where('restriction.type', 'in', RESTRICTION_TYPES);
}

/** Checks that the caller may give a guest `identity`. Only a manager may match a restricted guest. */
export async function checkIdentityAllowed(
  { lockFreeReader, membership, now, refs, venue }: VenueCommandContext,
  identity: GuestIdentity,
): Promise<DomainError | null> {
  if (hasPermission(membership.role, 'manageVenue')) return null;
  if (identity.phoneKey === null && identity.birthDate === null) return null;
  const guests = await lockFreeReader.query(
    getRestrictedGuestsQuery(refs).where('nameKey', '==', identity.nameKey),
  );
  return checkRestrictedMatch(identity, guests, venue.timeZone, now);
}
