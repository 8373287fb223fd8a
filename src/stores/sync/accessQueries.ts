import type { Membership } from '@floorcall/domain/memberships/types';

import type { DatabaseQuery } from '../../services/database';

export function getMembershipsQuery(userId: string): DatabaseQuery<'memberships'> {
  return { collection: 'memberships', filters: [['userId', '==', userId]] };
}

export function getProfileQuery(userId: string): DatabaseQuery<'users'> {
  return { collection: 'users', documentId: userId };
}

export function getOrganizationQuery(membership: Membership): DatabaseQuery<'organizations'> {
  return { collection: 'organizations', documentId: membership.organizationId };
}

/** The rules let only an owner list venues; everyone else reads theirs by id. */
export function getVenueQueries({
  role,
  organizationId,
  venueIds,
}: Membership): DatabaseQuery<'venues'>[] {
  if (role === 'owner')
    return [{ collection: 'venues', filters: [['organizationId', '==', organizationId]] }];
  return venueIds.map((venueId) => ({ collection: 'venues', documentId: venueId }));
}
