import { createCancellationNotice } from '@floorcall/domain/events/rules';
import type { VenueEvent } from '@floorcall/domain/events/types';

import { getCollectionGroup } from '../database/refs';
import { isGuestRestricted } from '../engage/publications';
import { notifyUsers } from '../notifications/notify';
import { scopeToVenue, type VenueContext, type VenueWriteContext } from '../pipeline/context';
import type { ScheduledJob } from '../pipeline/definitions';
import { runIsolated } from '../pipeline/runIsolated';
import { runTransaction } from '../pipeline/runTransaction';
import { findLinkedGuest } from '../players/playerReads';

import { loadEvent } from './eventReads';

export const NOTICE_BATCH_SIZE = 100;

/** Keeps a run well inside the client's timeout. The job continues with the rest. */
export const MAX_BATCHES_PER_RUN = 5;

interface NoticeBatch {
  event: VenueEvent;
  userIds: string[];
}

/** Records the next followers as notified before any send, so that nobody is notified twice. */
async function claimNoticeBatch(
  context: VenueWriteContext,
  eventId: string,
): Promise<NoticeBatch | null> {
  const { dependencies, lockFreeReader, refs, venue, writes } = context;
  const event = await loadEvent(context, eventId);
  if (!event.hasPendingNotices) return null;

  const followers = await lockFreeReader.query(
    getCollectionGroup(dependencies.firestore, 'followedVenues')
      .where('venueId', '==', venue.id)
      .orderBy('userId')
      .startAfter(event.lastNotifiedUserId ?? '')
      .limit(NOTICE_BATCH_SIZE),
  );
  const userIds = followers.map((follower) => follower.userId);
  const hasPendingNotices = userIds.length === NOTICE_BATCH_SIZE;
  writes.update(refs.events.doc(eventId), {
    hasPendingNotices,
    lastNotifiedUserId: hasPendingNotices ? userIds.at(-1) : null,
  });
  return { event, userIds };
}

async function sendNoticeBatch(context: VenueContext, batch: NoticeBatch): Promise<void> {
  const guests = await Promise.all(batch.userIds.map((userId) => findLinkedGuest(context, userId)));
  const recipientIds = batch.userIds.filter(
    (_userId, index) => !isGuestRestricted(context, guests[index]),
  );
  await notifyUsers(context, recipientIds, createCancellationNotice(batch.event, context.venue));
}

export async function sendCancellationNotices(
  context: VenueContext,
  eventId: string,
): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex += 1) {
    const batch = await runTransaction(context, (writeContext) =>
      claimNoticeBatch(writeContext, eventId),
    );
    if (!batch) return;
    await sendNoticeBatch(context, batch);
  }
}

/** Continues the notices that `cancelEvent` did not finish. */
export const sendPendingEventNotices: ScheduledJob = async (context) => {
  const { dependencies, reader, rootRefs } = context;
  const events = await reader.query(
    getCollectionGroup(dependencies.firestore, 'events').where('hasPendingNotices', '==', true),
  );
  for (const { id, venueId } of events) {
    await runIsolated(context, `notices of eventId ${id}`, async () => {
      const venue = await reader.get(rootRefs.venues.doc(venueId));
      if (venue) await sendCancellationNotices(scopeToVenue(context, venue), id);
    });
  }
};
