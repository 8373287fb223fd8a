import { DAY_MS, HOUR_MS } from '@floorcall/domain/time/types';

import { readDocument } from '../../support/documents';
import { createEvent, createEventFields } from '../../support/engage';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

const time = '2027-01-14T20:00:00Z';

function readEvent(room: TestRoom, eventId: string) {
  return readDocument(room.refs.events.doc(eventId));
}

function renameEvent({ backend, owner, venueId }: TestRoom, eventId: string) {
  const fields = { ...createEventFields(backend.getTime()), title: 'Turbo' };
  return owner.executeCommand('updateEvent', { venueId, eventId, ...fields });
}

function runEventCommand(
  { owner, venueId }: TestRoom,
  commandName: 'publishEvent' | 'cancelEvent' | 'deleteEvent',
  eventId: string,
) {
  return owner.executeCommand(commandName, { venueId, eventId });
}

describe('createEvent', () => {
  it('saves a draft at the instants that the offsets give', async () => {
    const room = await createTestRoom({ time });

    const eventId = await createEvent(room, {
      startsAt: '2027-01-15T19:00:00-05:00',
      endsAt: '2027-01-16T04:00Z',
    });

    expect(await readEvent(room, eventId)).toMatchObject({
      status: 'draft',
      startsAt: Date.UTC(2027, 0, 16, 0),
      endsAt: Date.UTC(2027, 0, 16, 4),
    });
  });

  it.each([
    ['a title of 81 characters', { title: 'x'.repeat(81) }],
    ['a description of 2,001 characters', { description: 'x'.repeat(2001) }],
    ['a time without an offset', { startsAt: '2027-01-15T19:00:00' }],
    ['a date that does not exist', { endsAt: '2027-02-30T19:00:00Z' }],
    ['an end at the start', { startsAt: '2027-01-16T00:00:00Z', endsAt: '2027-01-16T00:00:00Z' }],
  ])('rejects %s', async (_description, fields) => {
    const room = await createTestRoom({ time });

    await expect(createEvent(room, fields)).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('publishEvent', () => {
  it('publishes a draft', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room);

    await runEventCommand(room, 'publishEvent', eventId);

    expect(await readEvent(room, eventId)).toMatchObject({ status: 'published' });
  });

  it('writes an activity entry', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room);

    await runEventCommand(room, 'publishEvent', eventId);

    expect(await room.readActivity('eventPublished')).toMatchObject([
      { targetId: eventId, details: { title: 'Deepstack' } },
    ]);
  });

  it('rejects a draft whose end has passed', async () => {
    const room = await createTestRoom({ time });
    const eventId = await createEvent(room);
    room.backend.advanceTime(2 * DAY_MS);

    await expect(runEventCommand(room, 'publishEvent', eventId)).rejects.toMatchObject({
      code: 'publicationEndPassed',
    });
  });

  it('is refused in a deactivated venue', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room);
    await room.owner.executeCommand('deactivateVenue', { venueId: room.venueId });

    await expect(runEventCommand(room, 'publishEvent', eventId)).rejects.toMatchObject({
      code: 'venueInactive',
    });
  });
});

describe('updateEvent', () => {
  it('keeps a draft unpublished', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room);

    await renameEvent(room, eventId);

    expect(await readEvent(room, eventId)).toMatchObject({ title: 'Turbo', status: 'draft' });
  });

  it('republishes a published event', async () => {
    const room = await createTestRoom({ time });
    const eventId = await createEvent(room, { shouldPublish: true });
    room.backend.advanceTime(HOUR_MS);

    await renameEvent(room, eventId);

    expect(await readEvent(room, eventId)).toMatchObject({
      title: 'Turbo',
      status: 'published',
      publishedAt: room.backend.getTime(),
    });
  });

  it('rejects a cancelled event', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room, { shouldPublish: true });
    await runEventCommand(room, 'cancelEvent', eventId);

    await expect(renameEvent(room, eventId)).rejects.toMatchObject({ code: 'publicationFinished' });
  });

  it('rejects an event that has ended', async () => {
    const room = await createTestRoom({ time });
    const eventId = await createEvent(room, { shouldPublish: true });
    room.backend.advanceTime(2 * DAY_MS);

    await expect(renameEvent(room, eventId)).rejects.toMatchObject({ code: 'publicationFinished' });
  });

  it('rejects an event of another venue', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room, { venueId: await room.createVenue() });

    await expect(renameEvent(room, eventId)).rejects.toMatchObject({ code: 'eventNotFound' });
  });
});

describe('deleteEvent', () => {
  it('deletes a draft', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room);

    await runEventCommand(room, 'deleteEvent', eventId);

    expect(await readEvent(room, eventId)).toBeUndefined();
  });

  it('rejects a published event', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room, { shouldPublish: true });

    await expect(runEventCommand(room, 'deleteEvent', eventId)).rejects.toMatchObject({
      code: 'publicationNotDraft',
    });
  });
});
