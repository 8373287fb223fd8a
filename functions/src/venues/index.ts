import { createOrganization } from './createOrganization';
import { createVenue } from './createVenue';
import { renameOrganization } from './renameOrganization';
import { updateVenue } from './updateVenue';
import { updateVenueSettings } from './updateVenueSettings';
import { deactivateVenue, reactivateVenue } from './venueActivation';

export const venueCommands = {
  createOrganization,
  renameOrganization,
  createVenue,
  updateVenue,
  updateVenueSettings,
  deactivateVenue,
  reactivateVenue,
};
