import type { Organization } from '../organizations/types';
import type { User } from '../users/types';
import type { Venue } from '../venues/types';

import { coversVenue, hasPermission } from './permissions';
import type { Membership } from './types';

/** Everything that one signed-in user belongs to. */
export interface Access {
  profile: User;
  /** Active memberships. */
  memberships: Membership[];
  organizations: Organization[];
  /** The venues that the memberships cover, by name. */
  venues: Venue[];
}

export function findVenueMembership(access: Access, venue: Venue): Membership | undefined {
  return access.memberships.find((membership) => coversVenue(membership, venue));
}

/** The venues in which the user is a supervisor or above. */
export function getFloorVenueIds(access: Access): string[] {
  return access.venues
    .filter((venue) => {
      const membership = findVenueMembership(access, venue);
      return membership !== undefined && hasPermission(membership.role, 'operateFloor');
    })
    .map((venue) => venue.id);
}

/** Owners, and managers of several venues, have Venue Summaries. */
export function hasVenueSummaries(membership: Membership): boolean {
  return (
    membership.role === 'owner' ||
    (hasPermission(membership.role, 'manageVenue') && membership.venueIds.length > 1)
  );
}

/** The venue that the app opens on, or null for Venue Summaries. */
export function getStartVenueId(access: Access, lastVenueId: string | null): string | null {
  const activeVenues = access.venues.filter((venue) => venue.active);
  const lastVenue = activeVenues.find(({ id }) => id === lastVenueId);
  if (!lastVenue && access.memberships.some(hasVenueSummaries)) return null;
  const venue = lastVenue ?? activeVenues[0] ?? access.venues[0];
  const membership = venue && findVenueMembership(access, venue);
  return membership && !hasVenueSummaries(membership) ? venue.id : null;
}
