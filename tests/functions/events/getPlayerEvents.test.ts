import { DAY_MS } from '@floorcall/domain/time/types';

import { createEvent, createLinkedPlayer, createScheduleInput } from '../../support/engage';
import { createAccount } from '../../support/room';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

const time = '2027-01-14T20:00:00Z';

async function loadEventsAsPlayer({ backend, venueId }: TestRoom) {
  const player = await createAccount(backend);
  return (await player.executeQuery('getPlayerEvents', { venueId })).events;
}

describe('getPlayerEvents', () => {
  it('gives the public fields of a published event, and no others', async () => {
    const room = await createTestRoom({ time });
    const eventId = await createEvent(room, { shouldPublish: true });

    expect(await loadEventsAsPlayer(room)).toEqual([
      {
        eventId,
        title: 'Deepstack',
        description: '20-minute levels.',
        startsAt: Date.parse('2027-01-15T20:00:00Z'),
        endsAt: Date.parse('2027-01-16T02:00:00Z'),
      },
    ]);
  });

  it('orders events by their start', async () => {
    const room = await createTestRoom({ time });
    const now = room.backend.getTime();
    await createEvent(room, {
      title: 'Second',
      ...createScheduleInput(now, 2, 3),
      shouldPublish: true,
    });
    await createEvent(room, {
      title: 'First',
      ...createScheduleInput(now, 1, 9),
      shouldPublish: true,
    });

    expect(await loadEventsAsPlayer(room)).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
  });

  it('omits a draft', async () => {
    const room = await createTestRoom();
    await createEvent(room);

    expect(await loadEventsAsPlayer(room)).toEqual([]);
  });

  it('omits a cancelled event', async () => {
    const room = await createTestRoom();
    const eventId = await createEvent(room, { shouldPublish: true });
    await room.owner.executeCommand('cancelEvent', { venueId: room.venueId, eventId });

    expect(await loadEventsAsPlayer(room)).toEqual([]);
  });

  it('omits an event that has ended', async () => {
    const room = await createTestRoom({ time });
    await createEvent(room, { shouldPublish: true });
    room.backend.advanceTime(2 * DAY_MS);

    expect(await loadEventsAsPlayer(room)).toEqual([]);
  });

  it('gives a self-excluded guest nothing', async () => {
    const room = await createTestRoom();
    const { venueId } = room;
    await createEvent(room, { shouldPublish: true });
    const guestId = await room.createGuest();
    const player = await createLinkedPlayer(room, guestId);
    await room.owner.executeCommand('restrictGuest', { venueId, guestId, type: 'selfExcluded' });

    expect(await player.executeQuery('getPlayerEvents', { venueId })).toEqual({ events: [] });
  });

  it('rejects a deactivated venue', async () => {
    const room = await createTestRoom();
    await room.owner.executeCommand('deactivateVenue', { venueId: room.venueId });

    await expect(loadEventsAsPlayer(room)).rejects.toMatchObject({
      code: 'playerVenueUnavailable',
    });
  });
});
