import type { PlayerEntry, PlayerGame, PlayerRequest, PlayerVenue } from './types';
import {
  createObjectSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  venueInputSchema,
} from '../validation/fields';

export const playerCommandSchemas = {};

export type PlayerCommandResults = Record<never, never>;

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
