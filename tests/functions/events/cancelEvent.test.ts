import {
  MAX_BATCHES_PER_RUN,
  NOTICE_BATCH_SIZE,
  sendPendingEventNotices,
} from '../../../functions/src/events/cancellationNotices';
import { createContext } from '../../../functions/src/pipeline/context';
import { readDocument } from '../../support/documents';
import { createEvent, createLinkedPlayer } from '../../support/engage';
import { addFollowers } from '../../support/followers';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

async function publishAndCancelEvent(room: TestRoom) {
  const eventId = await createEvent(room, { shouldPublish: true });
  await room.owner.executeCommand('cancelEvent', { venueId: room.venueId, eventId });
  return eventId;
}

function getNotifiedTokens(room: TestRoom) {
  return room.backend.pushSender.sentMessages.map((message) => message.token).sort();
}

describe('cancelEvent', () => {
  it('tells a follower which event is cancelled, in the time of the venue', async () => {
    const room = await createTestRoom({ time: '2027-01-14T19:00:00-05:00' });
    await addFollowers(room, ['follower']);

    await publishAndCancelEvent(room);

    expect(room.backend.pushSender.sentMessages).toEqual([
      {
        token: 'follower',
        title: 'Cancelled: Deepstack',
        body: 'North Room has cancelled this event on Fri, Jan 15 at 7:00 PM.',
        data: { venueId: room.venueId, screen: 'PlayerEvents' },
      },
    ]);
  });

  it('notifies no follower of another venue', async () => {
    const room = await createTestRoom();
    await addFollowers(room, ['follower'], await room.createVenue());

    await publishAndCancelEvent(room);

    expect(getNotifiedTokens(room)).toEqual([]);
  });

  it.each(['selfExcluded', 'barred'] as const)('notifies no follower who is %s', async (type) => {
    const room = await createTestRoom();
    const guestId = await room.createGuest();
    const player = await createLinkedPlayer(room, guestId);
    await room.owner.executeCommand('restrictGuest', { venueId: room.venueId, guestId, type });
    await addFollowers(room, [player.userId, 'follower']);

    await publishAndCancelEvent(room);

    expect(getNotifiedTokens(room)).toEqual(['follower']);
  });

  it('leaves the followers past its batches to the job, and notifies each once', async () => {
    const room = await createTestRoom();
    const userIds = Array.from(
      { length: NOTICE_BATCH_SIZE * MAX_BATCHES_PER_RUN + 1 },
      (_value, index) => `follower${index}`,
    );
    await addFollowers(room, userIds);

    await publishAndCancelEvent(room);
    await room.backend.runJobs();
    await room.backend.runJobs();

    expect(getNotifiedTokens(room)).toEqual(userIds.sort());
  });

  it('cancels the event when the push sender fails', async () => {
    const room = await createTestRoom();
    await addFollowers(room, ['follower']);
    jest.spyOn(room.backend.pushSender, 'send').mockRejectedValue(new Error('relay unreachable'));

    const eventId = await publishAndCancelEvent(room);

    expect(await readDocument(room.refs.events.doc(eventId))).toMatchObject({
      status: 'cancelled',
    });
  });

  it('rejects an event that is already cancelled', async () => {
    const room = await createTestRoom();
    const eventId = await publishAndCancelEvent(room);

    await expect(
      room.owner.executeCommand('cancelEvent', { venueId: room.venueId, eventId }),
    ).rejects.toMatchObject({ code: 'publicationFinished' });
  });

  it('rejects a draft', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room);

    await expect(
      room.owner.executeCommand('cancelEvent', { venueId: room.venueId, eventId }),
    ).rejects.toMatchObject({ code: 'publicationNotPublished' });
  });
});

describe('sendPendingEventNotices', () => {
  it('costs one read when every notice has been sent', async () => {
    const room = await createTestRoom();
    await publishAndCancelEvent(room);
    const context = createContext(room.backend.dependencies, 'system');

    await sendPendingEventNotices(context);

    expect(context.usage).toEqual({ readCount: 1, writeCount: 0 });
  });
});
