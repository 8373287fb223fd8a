import { getSummaryKey } from '@floorcall/domain/tables/games';
import type { GameStakes } from '@floorcall/domain/tables/types';
import type { VenueCounters } from '@floorcall/domain/venues/types';

import type { VenueWriteContext } from '../pipeline/context';

export function incrementCounter(
  { rootRefs, venue, writes }: VenueWriteContext,
  counterName: keyof VenueCounters,
  amount: number,
): void {
  writes.increment(rootRefs.venueSummaries.doc(venue.id), counterName, amount);
}

export function incrementEntryCount(
  context: VenueWriteContext,
  game: GameStakes,
  amount: number,
): void {
  const summaryRef = context.rootRefs.venueSummaries.doc(context.venue.id);
  context.writes.increment(summaryRef, `entryCounts.${getSummaryKey(game)}`, amount);
  incrementCounter(context, 'waitingCount', amount);
}
