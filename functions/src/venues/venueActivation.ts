import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkVenueDeactivation, ZERO_VENUE_COUNTERS } from '@floorcall/domain/venues/rules';

import type { VenueCommand } from '../pipeline/definitions';

export const deactivateVenue: VenueCommand<'deactivateVenue'> = {
  permission: 'ownVenue',
  getPrefetchRefs: (_refs, { venueId }, rootRefs) => [rootRefs.venueSummaries.doc(venueId)],
  async execute({ reader, rootRefs, venue, writes }) {
    if (!venue.active) return { activity: null };
    const summary = await reader.get(rootRefs.venueSummaries.doc(venue.id));
    throwIfRefused(checkVenueDeactivation(summary ?? ZERO_VENUE_COUNTERS));

    writes.update(rootRefs.venues.doc(venue.id), { active: false });
    return { activity: { action: 'venueDeactivated', targetId: venue.id } };
  },
};

export const reactivateVenue: VenueCommand<'reactivateVenue'> = {
  permission: 'ownVenue',
  execute({ rootRefs, venue, writes }) {
    if (venue.active) return { activity: null };
    writes.update(rootRefs.venues.doc(venue.id), { active: true });
    return { activity: { action: 'venueReactivated', targetId: venue.id } };
  },
};
