import { DomainError } from '@floorcall/domain/errors/DomainError';
import { getSummaryKey } from '@floorcall/domain/tables/games';
import type { GameStakes } from '@floorcall/domain/tables/types';
import { isEntryActive, MAX_ENTRIES_PER_LIST } from '@floorcall/domain/waitlist/rules';
import {
  ACTIVE_ENTRY_STATUSES,
  type WaitlistCounters,
  type WaitlistEntry,
} from '@floorcall/domain/waitlist/types';
import type { Query } from 'firebase-admin/firestore';

import type { VenueRefs } from '../database/refs';
import type { VenueContext, VenueWriteContext } from '../pipeline/context';

/** More additions to one list than a venue's staff can have in progress at once. */
const MAX_SIMULTANEOUS_ADDITIONS = 30;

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

/**
 * Counts the entries of a list that the transaction adds to. If the list is nearly full, the
 * transaction commits only while the count is current, so that simultaneous additions cannot pass
 * the limit.
 */
export async function countListEntries(
  context: VenueWriteContext,
  game: GameStakes,
): Promise<number> {
  const { lockFreeReader, rootRefs, venue, writes } = context;
  const { entryCounts } = await loadWaitlistCounters(context);
  const entryCount = entryCounts[getSummaryKey(game)] ?? 0;
  if (entryCount >= MAX_ENTRIES_PER_LIST - MAX_SIMULTANEOUS_ADDITIONS) {
    const summaryRef = rootRefs.venueSummaries.doc(venue.id);
    writes.requireUnchanged(summaryRef, lockFreeReader.getUpdateTime(summaryRef));
  }
  return entryCount;
}
