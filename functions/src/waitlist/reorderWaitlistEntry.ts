import { DomainError } from '@floorcall/domain/errors/DomainError';
import { isSameGame } from '@floorcall/domain/tables/games';
import { findPositionBetween, getEndPosition } from '@floorcall/domain/waitlist/positions';
import { compareEntries, isEntryActive } from '@floorcall/domain/waitlist/rules';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';

import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { createEntryActivity } from './entryActivity';
import { getListQuery, loadActiveEntry, loadWaitlistCounters } from './entryReads';
import { renumberList } from './positionWrites';

async function loadPreviousEntry(
  { reader, refs }: VenueWriteContext,
  entry: WaitlistEntry,
  previousEntryId: string,
): Promise<WaitlistEntry> {
  const previousEntry = await reader.get(refs.waitlist.doc(previousEntryId));
  if (previousEntry && isEntryActive(previousEntry) && isSameGame(previousEntry, entry)) {
    return previousEntry;
  }
  throw new DomainError(
    'waitlistChanged',
    `previousEntryId ${previousEntryId} is not on the list of entryId ${entry.id}`,
  );
}

/** The entry of the same list that follows `previousEntry`, or the first one for null. */
async function findNextEntry(
  { reader, refs }: VenueWriteContext,
  entry: WaitlistEntry,
  previousEntry: WaitlistEntry | null,
): Promise<WaitlistEntry | undefined> {
  const query = getListQuery(refs, entry).limit(1);
  const [nextEntry] = await reader.query(
    previousEntry ? query.startAfter(previousEntry.position, previousEntry.id) : query,
  );
  return nextEntry;
}

export const reorderWaitlistEntry: VenueCommand<'reorderWaitlistEntry'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { entryId, previousEntryId }) => [
    refs.waitlist.doc(entryId),
    ...(previousEntryId ? [refs.waitlist.doc(previousEntryId)] : []),
  ],
  async execute(context, { entryId, previousEntryId }) {
    const entry = await loadActiveEntry(context, entryId);
    const previousEntry = previousEntryId
      ? await loadPreviousEntry(context, entry, previousEntryId)
      : null;
    const nextEntry = await findNextEntry(context, entry, previousEntry);
    if (previousEntryId === entryId || nextEntry?.id === entryId) return { activity: null };

    const upperPosition =
      nextEntry?.position ??
      getEndPosition(context.now, (await loadWaitlistCounters(context)).appendCount);
    const position = findPositionBetween(previousEntry?.position ?? null, upperPosition);
    if (position === null) await renumberList(context, entry, previousEntryId);
    else context.writes.update(context.refs.waitlist.doc(entryId), { position });

    const direction = previousEntry && compareEntries(entry, previousEntry) < 0 ? 'down' : 'up';
    return { activity: createEntryActivity('entryReordered', entry, { direction }) };
  },
};
