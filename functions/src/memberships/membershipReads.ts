import type { Membership } from '@floorcall/domain/memberships/types';
import type { Venue } from '@floorcall/domain/venues/types';

import type { Context } from '../pipeline/context';

/** The venues of the organization that `access` covers. Ids of other organizations are dropped. */
export async function loadCoveredVenues(
  { reader, rootRefs }: Context,
  access: Pick<Membership, 'organizationId' | 'role' | 'venueIds'>,
): Promise<Venue[]> {
  if (access.role === 'owner') {
    return reader.query(rootRefs.venues.where('organizationId', '==', access.organizationId));
  }
  const venues = await reader.getAll(
    access.venueIds.map((venueId) => rootRefs.venues.doc(venueId)),
  );
  return venues.filter((venue) => venue.organizationId === access.organizationId);
}
