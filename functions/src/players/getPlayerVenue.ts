import { getPlayerGames, toPlayerVenue } from '@floorcall/domain/players/rules';

import type { AccountQuery } from '../pipeline/definitions';
import { loadWaitEstimates } from '../waitlist/getWaitEstimates';

import { scopeToPlayerVenue } from './playerReads';

export const getPlayerVenue: AccountQuery<'getPlayerVenue'> = {
  permission: 'player',
  async execute(playerContext, { venueId }) {
    const context = await scopeToPlayerVenue(playerContext, venueId);
    const { reader, refs, rootRefs, venue } = context;
    const [runningTables, summary, estimates] = await Promise.all([
      reader.query(refs.tables.where('status', '!=', 'closed')),
      reader.get(rootRefs.venueSummaries.doc(venueId)),
      loadWaitEstimates(context),
    ]);
    return {
      venue: toPlayerVenue(venue),
      games: getPlayerGames(runningTables, summary?.entryCounts ?? {}, estimates),
    };
  },
};
