import { DAY_MS, MINUTE_MS } from '@floorcall/domain/time/types';
import { CALL_TIMEOUT_MS } from '@floorcall/domain/waitlist/rules';
import { FieldValue } from 'firebase-admin/firestore';

import type { LocalBackend } from '../../../dev/backend/LocalBackend';
import { endDueCampaigns } from '../../../functions/src/campaigns/campaignEnding';
import { sendPendingEventNotices } from '../../../functions/src/events/cancellationNotices';
import { storeDailyStats } from '../../../functions/src/insights/storeDailyStats';
import { createContext } from '../../../functions/src/pipeline/context';
import type { ScheduledJob } from '../../../functions/src/pipeline/definitions';
import { finishPendingDeletions } from '../../../functions/src/privacy/pendingDeletions';
import { expireCalls } from '../../../functions/src/waitlist/expireCalls';
import { readDocument, readDocuments } from '../../support/documents';
import { createCampaign, createEvent } from '../../support/engage';
import { addFollowers } from '../../support/followers';
import { createAccount, createRoom, type Room } from '../../support/room';
import { createTestBackend, createTestRoom } from '../../support/testBackend';
import { listNewGuest, runEntryCommand } from '../../support/waitlistCommands';

const time = '2027-01-14T20:00:00Z';

function runJob(backend: LocalBackend, job: ScheduledJob) {
  return job(createContext(backend.dependencies, 'system'));
}

function runJobConcurrently(backend: LocalBackend, job: ScheduledJob) {
  return Promise.all([runJob(backend, job), runJob(backend, job)]);
}

/** `failingRoom` has the lower venueId, so a query without an order returns its documents first. */
async function createTwoRooms() {
  const backend = createTestBackend();
  backend.setTime(time);
  const rooms = [await createRoom(backend), await createRoom(backend)];
  const [failingRoom, room] = rooms
    .sort((first, second) => (first.venueId < second.venueId ? -1 : 1))
    .map((sortedRoom) => ({
      ...sortedRoom,
      backend,
      refs: backend.getVenueRefs(sortedRoom.venueId),
    }));
  return { backend, failingRoom, room };
}

/** Leaves the event as a cancellation does whose notices were interrupted. */
async function createPendingNotice(room: Room & { backend: LocalBackend }, followerId: string) {
  const eventId = await createEvent(room, { shouldPublish: true });
  await addFollowers(room, [followerId]);
  await room.backend
    .getVenueRefs(room.venueId)
    .events.doc(eventId)
    .update({ status: 'cancelled', hasPendingNotices: true });
}

async function createInterruptedDeletion(backend: LocalBackend) {
  const account = await createAccount(backend);
  jest
    .spyOn(backend.dependencies.auth, 'deleteUser')
    .mockRejectedValueOnce(new Error('connection reset'));
  await account.executeCommand('deleteAccount', {});
  backend.advanceTime(MINUTE_MS);
  return account;
}

function readPendingDeletions({ dependencies }: LocalBackend) {
  return readDocuments(dependencies.firestore.collection('pendingDeletions'));
}

describe('two overlapping runs', () => {
  it('log the end of a campaign once', async () => {
    const room = await createTestRoom({ time });
    await createCampaign(room, { shouldPublish: true });
    room.backend.advanceTime(7 * DAY_MS);

    await runJobConcurrently(room.backend, endDueCampaigns);

    expect(await room.readActivity('campaignEnded')).toHaveLength(1);
  });

  it('send a cancellation notice once', async () => {
    const room = await createTestRoom({ time });
    await createPendingNotice(room, 'follower');

    await runJobConcurrently(room.backend, sendPendingEventNotices);

    expect(room.backend.pushSender.sentMessages).toMatchObject([{ token: 'follower' }]);
  });

  it('store the daily figures of the finished day, and of no other', async () => {
    const room = await createTestRoom({ time });
    await room.seatNewGuest(await room.openTable(), 1);
    room.backend.advanceTime(DAY_MS);

    await runJobConcurrently(room.backend, storeDailyStats);

    expect(await readDocuments(room.refs.dailyStats)).toMatchObject([
      { businessDate: '2027-01-14', checkInCount: 1 },
    ]);
  });

  it('finish a deletion', async () => {
    const backend = createTestBackend();
    backend.setTime(time);
    await createInterruptedDeletion(backend);

    await runJobConcurrently(backend, finishPendingDeletions);

    expect(await readPendingDeletions(backend)).toEqual([]);
  });
});

describe('a failure', () => {
  it('in one venue does not stop the call timeout in another', async () => {
    const { backend, failingRoom, room } = await createTwoRooms();
    await runEntryCommand(failingRoom, 'callWaitlistEntry', await listNewGuest(failingRoom));
    backend.advanceTime(MINUTE_MS);
    await runEntryCommand(room, 'callWaitlistEntry', await listNewGuest(room));
    await backend.rootRefs.venueSummaries.doc(failingRoom.venueId).delete();
    backend.advanceTime(CALL_TIMEOUT_MS);

    await runJob(backend, expireCalls);

    expect(backend.loggedErrors).toHaveLength(1);
    expect(await readDocuments(room.refs.waitlist)).toMatchObject([{ status: 'waiting' }]);
  });

  it('in one venue does not stop the end of a campaign in another', async () => {
    const { backend, failingRoom, room } = await createTwoRooms();
    const failingCampaignId = await createCampaign(failingRoom, { shouldPublish: true });
    const campaignId = await createCampaign(room, { shouldPublish: true });
    await failingRoom.refs.campaigns.doc(failingCampaignId).update({ title: FieldValue.delete() });
    backend.advanceTime(7 * DAY_MS);

    await runJob(backend, endDueCampaigns);

    expect(backend.loggedErrors).toHaveLength(1);
    expect((await readDocument(room.refs.campaigns.doc(campaignId))).status).toBe('ended');
  });

  it('in one venue does not stop the cancellation notices of another', async () => {
    const { backend, failingRoom, room } = await createTwoRooms();
    await createPendingNotice(failingRoom, 'otherFollower');
    await createPendingNotice(room, 'follower');
    await backend.rootRefs.venues.doc(failingRoom.venueId).update({ timeZone: 'Not/AZone' });

    await runJob(backend, sendPendingEventNotices);

    expect(backend.loggedErrors).toHaveLength(1);
    expect(backend.pushSender.sentMessages).toMatchObject([{ token: 'follower' }]);
  });

  it('of one deletion does not stop the next', async () => {
    const backend = createTestBackend();
    backend.setTime(time);
    const failingAccount = await createInterruptedDeletion(backend);
    await createInterruptedDeletion(backend);
    jest
      .spyOn(backend.dependencies.auth, 'deleteUser')
      .mockRejectedValueOnce(new Error('connection reset'));

    await runJob(backend, finishPendingDeletions);

    expect(await readPendingDeletions(backend)).toMatchObject([
      { subjectId: failingAccount.userId },
    ]);
  });
});
