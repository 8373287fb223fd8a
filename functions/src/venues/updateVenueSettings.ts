import type { VenueCommand } from '../pipeline/definitions';

export const updateVenueSettings: VenueCommand<'updateVenueSettings'> = {
  permission: 'manageVenue',
  execute({ rootRefs, venue, writes }, { venueId, settings }) {
    writes.update(rootRefs.venues.doc(venueId), { settings: { ...venue.settings, ...settings } });
    return { activity: { action: 'venueSettingsUpdated', targetId: venueId } };
  },
};
