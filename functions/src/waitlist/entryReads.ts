import { DomainError } from '@floorcall/domain/errors/DomainError';
import { getSummaryKey } from '@floorcall/domain/tables/games';
import type { GameStakes } from '@floorcall/domain/tables/types';
import { isEntryActive } from '@floorcall/domain/waitlist/rules';
import {
  ACTIVE_ENTRY_STATUSES,
  type WaitlistCounters,
  type WaitlistEntry,
} from '@floorcall/domain/waitlist/types';
import type { Query } from 'firebase-admin/firestore';

import type { VenueRefs } from '../database/refs';
import type { VenueContext, VenueWriteContext } from '../pipeline/context';

export async function loadActiveEntry(
  { reader, refs }: VenueContext,
  entryId: string,
): Promise<WaitlistEntry> {
  const entry = await reader.get(refs.waitlist.doc(entryId));
  if (!entry || !isEntryActive(entry)) {
    throw new DomainError('entryNotActive', `entryId ${entryId} is ${entry?.status ?? 'missing'}`);
  }
  return entry;
}

/** The list's active entries, in the order of `compareEntries`. */
export function getListQuery(refs: VenueRefs, game: GameStakes): Query<WaitlistEntry> {
  return refs.waitlist
    .where('game', '==', game.game)
    .where('stakesLabel', '==', game.stakesLabel)
    .where('status', 'in', ACTIVE_ENTRY_STATUSES)
    .orderBy('position')
    .orderBy('__name__');
}

/** Takes no lock, since every floor command increments the summary. */
export async function loadWaitlistCounters({
  lockFreeReader,
  rootRefs,
  venue,
}: VenueWriteContext): Promise<Required<WaitlistCounters>> {
  const summary: WaitlistCounters | undefined = await lockFreeReader.get(
    rootRefs.venueSummaries.doc(venue.id),
  );
  return { entryCounts: summary?.entryCounts ?? {}, appendCount: summary?.appendCount ?? 0 };
}

export async function countListEntries(
  context: VenueWriteContext,
  game: GameStakes,
): Promise<number> {
  const { entryCounts } = await loadWaitlistCounters(context);
  return entryCounts[getSummaryKey(game)] ?? 0;
}
