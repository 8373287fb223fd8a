import { createOrganization } from './createOrganization';
import { createVenue } from './createVenue';
import { updateVenue } from './updateVenue';
import { updateVenueSettings } from './updateVenueSettings';
import { deactivateVenue, reactivateVenue } from './venueActivation';

export const venueCommands = {
  createOrganization,
  createVenue,
  updateVenue,
  updateVenueSettings,
  deactivateVenue,
  reactivateVenue,
};
