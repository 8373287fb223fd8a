import { isSameGame } from '@floorcall/domain/tables/games';
import {
  getEndPosition,
  getPositionsBefore,
  moveEntry,
} from '@floorcall/domain/waitlist/positions';
import { compareEntries, RESTORE_WINDOW_MS } from '@floorcall/domain/waitlist/rules';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';

import type { VenueWriteContext } from '../pipeline/context';

import { getListQuery, loadWaitlistCounters } from './entryReads';

/** A position behind every entry. `appendIndex` counts the earlier appends of this transaction. */
export async function allocateEndPosition(
  context: VenueWriteContext,
  appendIndex: number,
): Promise<number> {
  const { now, rootRefs, venue, writes } = context;
  const { appendCount } = await loadWaitlistCounters(context);
  writes.increment(rootRefs.venueSummaries.doc(venue.id), 'appendCount', 1);
  return getEndPosition(now, appendCount + appendIndex);
}

/**
 * Moves `entry` by spacing out its whole list, for a gap that has no position left. Entries that
 * can still be restored are renumbered too, so that they return between the same neighbors.
 */
export async function renumberList(
  { now, reader, refs, writes }: VenueWriteContext,
  entry: WaitlistEntry,
  previousEntryId: string | null,
): Promise<void> {
  const activeEntries = await reader.query(getListQuery(refs, entry));
  const closedEntries = await reader.query(
    refs.waitlist.where('closedAt', '>=', now - RESTORE_WINDOW_MS),
  );
  const restorableEntries = closedEntries.filter(
    (closedEntry) => closedEntry.removalReason === 'removed' && isSameGame(closedEntry, entry),
  );
  const entries = [...activeEntries, ...restorableEntries].sort(compareEntries);
  const lastPosition = Math.max(...entries.map(({ position }) => position));
  const positions = getPositionsBefore(lastPosition, entries.length);
  moveEntry(entries, entry, previousEntryId).forEach(({ id }, index) => {
    writes.update(refs.waitlist.doc(id), { position: positions[index] });
  });
}
