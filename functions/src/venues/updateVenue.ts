import { getNextCutoff } from '@floorcall/domain/time/calendar';
import { getVenueSearchPrefixes } from '@floorcall/domain/venues/rules';

import type { VenueCommand } from '../pipeline/definitions';

export const updateVenue: VenueCommand<'updateVenue'> = {
  permission: 'ownVenue',
  execute({ now, rootRefs, venue, writes }, { venueId, ...fields }) {
    writes.update(rootRefs.venues.doc(venueId), {
      ...fields,
      searchPrefixes: getVenueSearchPrefixes(fields),
      // The earlier time, so that a change of time zone never skips a cutoff.
      nextCutoffAt:
        fields.timeZone === venue.timeZone
          ? venue.nextCutoffAt
          : Math.min(venue.nextCutoffAt, getNextCutoff(now, fields.timeZone)),
    });
    return { activity: { action: 'venueUpdated', targetId: venueId } };
  },
};
