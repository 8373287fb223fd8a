import type { ErrorMessages } from '../errors/types';
import { formatCount } from '../text/format';

export const venueErrorMessages = {
  venueInactive: 'This venue is deactivated. An owner can reactivate it from Venues.',
  venueLimitReached: ({ limit }) =>
    `An organization can have up to ${limit} venues. Reuse a deactivated one, or create another organization.`,
  venueHasOpenTables: ({ openTableCount }) =>
    `Close the ${formatCount(Number(openTableCount), 'open table')} before deactivating this venue.`,
  venueHasOpenShifts: ({ dealerCount }) =>
    `End the ${formatCount(Number(dealerCount), 'open dealer shift')} before deactivating this venue.`,
} satisfies ErrorMessages;
