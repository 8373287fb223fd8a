import { getPlayerVenue } from './getPlayerVenue';
import { getPlayerWaitlist } from './getPlayerWaitlist';
import { searchPlayerVenues } from './searchPlayerVenues';

export const playerQueries = { searchPlayerVenues, getPlayerVenue, getPlayerWaitlist };
