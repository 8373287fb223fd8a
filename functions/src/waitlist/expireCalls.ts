import { CALL_TIMEOUT_MS, isCallExpired } from '@floorcall/domain/waitlist/rules';

import { logActivity } from '../activity/activityWrites';
import { getCollectionGroup } from '../database/refs';
import { scopeToVenue, type WriteContext } from '../pipeline/context';
import type { ScheduledJob } from '../pipeline/definitions';
import { runIsolated } from '../pipeline/runIsolated';
import { runTransaction } from '../pipeline/runTransaction';

import { createEntryActivity } from './entryActivity';
import { allocateEndPosition } from './positionWrites';

async function expireVenueCalls(
  writeContext: WriteContext,
  venueId: string,
  entryIds: readonly string[],
): Promise<void> {
  const venue = await writeContext.reader.get(writeContext.rootRefs.venues.doc(venueId));
  if (!venue) return;
  const context = scopeToVenue(writeContext, venue);
  const { now, reader, refs, writes } = context;

  // Read again under lock: an entry may have been seated or called again since the query.
  const entries = await reader.getAll(entryIds.map((entryId) => refs.waitlist.doc(entryId)));
  const expiredEntries = entries.filter((entry) => isCallExpired(entry, now));
  for (const [index, entry] of expiredEntries.entries()) {
    const position = await allocateEndPosition(context, index);
    writes.update(refs.waitlist.doc(entry.id), { status: 'waiting', calledAt: null, position });
    logActivity(context, createEntryActivity('entryCallExpired', entry));
  }
}

/** Returns each unanswered call to the end of its list, in the order of the calls. */
export const expireCalls: ScheduledJob = async (context) => {
  const dueEntries = await context.reader.query(
    getCollectionGroup(context.dependencies.firestore, 'waitlist')
      .where('status', '==', 'called')
      .where('calledAt', '<=', context.now - CALL_TIMEOUT_MS)
      .orderBy('calledAt')
      .orderBy('position'),
  );
  for (const venueId of new Set(dueEntries.map((entry) => entry.venueId))) {
    const entryIds = dueEntries.filter((entry) => entry.venueId === venueId).map(({ id }) => id);
    await runIsolated(context, `call timeout in venueId ${venueId}`, () =>
      runTransaction(context, (writeContext) => expireVenueCalls(writeContext, venueId, entryIds)),
    );
  }
};
