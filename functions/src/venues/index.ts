import { createOrganization } from './createOrganization';
import { createVenue } from './createVenue';

export const venueCommands = { createOrganization, createVenue };

export const venueQueries = {};

export const venueJobs = {};
