import { findVenueMembership, type Access } from './access';

/** The venues in which the user is a dealer. */
export function getDealerVenueIds(access: Access): string[] {
  return access.venues
    .filter((venue) => findVenueMembership(access, venue)?.role === 'dealer')
    .map((venue) => venue.id);
}
