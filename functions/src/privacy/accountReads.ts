import type { Guest } from '@floorcall/domain/guests/types';
import type { Membership } from '@floorcall/domain/memberships/types';
import type { OrganizationOption, PrivacyRequest } from '@floorcall/domain/privacy/types';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';
import { compareNaturally } from '@floorcall/domain/text/format';
import type { Venue } from '@floorcall/domain/venues/types';

import { getCollectionGroup } from '../database/refs';
import type { Context } from '../pipeline/context';

/** Revoked ones included. */
export function loadUserMemberships(
  { reader, rootRefs }: Context,
  userId: string,
): Promise<Membership[]> {
  return reader.query(rootRefs.memberships.where('userId', '==', userId));
}

export function loadUserPrivacyRequests(
  { reader, rootRefs }: Context,
  userId: string,
): Promise<PrivacyRequest[]> {
  return reader.query(rootRefs.privacyRequests.where('userId', '==', userId));
}

export function loadUserSeatRequests(
  { dependencies, reader }: Context,
  userId: string,
): Promise<SeatRequest[]> {
  const seatRequests = getCollectionGroup(dependencies.firestore, 'seatRequests');
  return reader.query(seatRequests.where('playerAppUserId', '==', userId));
}

/** The guests, in any venue, that staff have linked to this player account. */
export function loadLinkedGuests(
  { dependencies, reader }: Context,
  userId: string,
): Promise<Guest[]> {
  const guests = getCollectionGroup(dependencies.firestore, 'guests');
  return reader.query(guests.where('playerAppUserId', '==', userId));
}

/** The distinct venues of `records`. A venue of a closed organization is left out. */
export function loadRecordVenues(
  { reader, rootRefs }: Context,
  records: readonly { venueId: string }[],
): Promise<Venue[]> {
  const venueIds = [...new Set(records.map((record) => record.venueId))];
  return reader.getAll(venueIds.map((venueId) => rootRefs.venues.doc(venueId)));
}

/** The distinct organizations of `records`, by name. */
export async function loadOrganizationOptions(
  { reader, rootRefs }: Context,
  records: readonly { organizationId: string }[],
): Promise<OrganizationOption[]> {
  const organizationIds = [...new Set(records.map((record) => record.organizationId))];
  const organizations = await reader.getAll(
    organizationIds.map((organizationId) => rootRefs.organizations.doc(organizationId)),
  );
  return organizations
    .map(({ id, name }) => ({ organizationId: id, name }))
    .sort((first, second) => compareNaturally(first.name, second.name));
}
