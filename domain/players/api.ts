import {
  createObjectSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  venueInputSchema,
} from '../validation/fields';

import type { PlayerEntry, PlayerGame, PlayerRequest, PlayerVenue } from './types';

export const playerQuerySchemas = {
  searchPlayerVenues: createObjectSchema({
    query: createTextSchema(MAX_NAME_LENGTH).required('Enter a room’s name or address.'),
  }),
  getPlayerVenue: venueInputSchema,
  getPlayerWaitlist: venueInputSchema,
};

export interface PlayerQueryResults {
  searchPlayerVenues: { venues: PlayerVenue[] };
  getPlayerVenue: { venue: PlayerVenue; games: PlayerGame[] };
  getPlayerWaitlist: { entries: PlayerEntry[]; requests: PlayerRequest[] };
}
