import { formatGame } from '@floorcall/domain/tables/games';
import { formatDuration } from '@floorcall/domain/time/format';
import { CALL_TIMEOUT_MS } from '@floorcall/domain/waitlist/rules';

import { notifyUsers } from '../notifications/notify';
import type { VenueCommand } from '../pipeline/definitions';

import { createEntryActivity } from './entryActivity';
import { loadActiveEntry } from './entryReads';

/** Calling a called entry restarts its countdown. */
export const callWaitlistEntry: VenueCommand<'callWaitlistEntry'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { entryId }) => [refs.waitlist.doc(entryId)],
  async execute(context, { entryId }) {
    const { now, refs, venue, writes } = context;
    const entry = await loadActiveEntry(context, entryId);
    writes.update(refs.waitlist.doc(entryId), { status: 'called', calledAt: now });

    context.afterCommit(async (taskContext) => {
      const guest = await taskContext.reader.get(refs.guests.doc(entry.guestId));
      if (!guest?.playerAppUserId) return;
      await notifyUsers(taskContext, [guest.playerAppUserId], {
        title: `Your ${formatGame(entry)} seat is ready`,
        body: `See the floor staff at ${venue.name} within ${formatDuration(CALL_TIMEOUT_MS)}.`,
        data: { venueId: venue.id, screen: 'PlayerWaitlist' },
      });
    });
    return { activity: createEntryActivity('entryCalled', entry) };
  },
};

/** Takes back a call. Unlike a timeout, it keeps the entry's position. */
export const cancelWaitlistCall: VenueCommand<'cancelWaitlistCall'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { entryId }) => [refs.waitlist.doc(entryId)],
  async execute(context, { entryId }) {
    const entry = await loadActiveEntry(context, entryId);
    if (entry.status !== 'called') return { activity: null };

    context.writes.update(context.refs.waitlist.doc(entryId), {
      status: 'waiting',
      calledAt: null,
    });
    return { activity: createEntryActivity('entryCallCancelled', entry) };
  },
};
