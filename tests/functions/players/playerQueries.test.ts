import { CALL_TIMEOUT_MS } from '@floorcall/domain/waitlist/rules';

import { createTestRoom } from '../../support/testBackend';
import { createPlayer, listNewPlayer } from '../../support/waitlistBackend';
import {
  HOLDEM,
  listNewGuest,
  listNewGuests,
  OMAHA,
  requestSeat,
  runEntryCommand,
} from '../../support/waitlistCommands';

async function createListedRoom() {
  const room = await createTestRoom({ name: 'Café Nord', addressText: '210 Dock Street' });
  await room.backend.rootRefs.venues.doc(room.venueId).update('settings.isListed', true);
  return room;
}

async function searchNames(room, query: string) {
  const player = await createPlayer(room);
  return (await player.executeQuery('searchPlayerVenues', { query })).venues.map(
    (venue) => venue.name,
  );
}

describe('searchPlayerVenues', () => {
  it.each(['cafe', 'NORD caf', 'dock st'])('finds a listed venue by "%s"', async (query) => {
    expect(await searchNames(await createListedRoom(), query)).toEqual(['Café Nord']);
  });

  it.each(['cafe sud', '?!'])('finds nothing for "%s"', async (query) => {
    expect(await searchNames(await createListedRoom(), query)).toEqual([]);
  });

  it('omits a venue that is not listed', async () => {
    expect(await searchNames(await createTestRoom(), 'north')).toEqual([]);
  });

  it('omits a deactivated venue', async () => {
    const room = await createListedRoom();
    await room.backend.rootRefs.venues.doc(room.venueId).update({ active: false });

    expect(await searchNames(room, 'cafe')).toEqual([]);
  });
});

describe('getPlayerVenue', () => {
  it('gives the games and list lengths of an unlisted venue, and no names', async () => {
    const room = await createTestRoom();
    const { venueId } = room;
    await room.openTable();
    await listNewGuests(room, ['Ana', 'Ben'], {
      waitlistKeys: [{ game: 'omaha', stakesLabel: '0.5/1 PL' }],
    });
    const player = await createPlayer(room);

    expect(await player.executeQuery('getPlayerVenue', { venueId })).toEqual({
      venue: {
        venueId,
        name: 'North Room',
        addressText: '210 Dock Street',
        timeZone: 'America/New_York',
      },
      games: [
        { ...HOLDEM, tableCount: 1, waitingCount: 0, estimatedWaitMinutes: null },
        {
          game: 'omaha',
          stakesLabel: '0.5/1 PL',
          tableCount: 0,
          waitingCount: 2,
          estimatedWaitMinutes: null,
        },
      ],
    });
  });

  it('omits closed tables and emptied lists', async () => {
    const room = await createTestRoom();
    const { venueId } = room;
    await room.owner.executeCommand('closeTable', {
      venueId,
      tableId: await room.openTable(OMAHA),
    });
    await runEntryCommand(room, 'removeWaitlistEntry', await listNewGuest(room));
    const player = await createPlayer(room);

    expect((await player.executeQuery('getPlayerVenue', { venueId })).games).toEqual([]);
  });

  it('rejects an unknown id', async () => {
    const player = await createPlayer(await createTestRoom());

    await expect(
      player.executeQuery('getPlayerVenue', { venueId: 'unknown' }),
    ).rejects.toMatchObject({ code: 'playerVenueUnavailable' });
  });
});

describe('getPlayerWaitlist', () => {
  it('gives the position of the player among the active entries', async () => {
    const room = await createTestRoom();
    const [ana] = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);
    const { player } = await listNewPlayer(room);
    await listNewGuest(room, 'Dev');
    await runEntryCommand(room, 'removeWaitlistEntry', ana);

    const { entries } = await player.executeQuery('getPlayerWaitlist', { venueId: room.venueId });

    expect(entries).toMatchObject([{ ...HOLDEM, position: 3, callDeadlineAt: null }]);
  });

  it('gives the deadline of a call', async () => {
    const room = await createTestRoom({ time: '2027-03-02T01:00:00Z' });
    const robin = await listNewPlayer(room);
    await runEntryCommand(room, 'callWaitlistEntry', robin);

    const { entries } = await robin.player.executeQuery('getPlayerWaitlist', {
      venueId: room.venueId,
    });

    expect(entries[0].callDeadlineAt).toBe(room.backend.getTime() + CALL_TIMEOUT_MS);
  });

  it('gives nothing of other players', async () => {
    const room = await createTestRoom();
    await listNewPlayer(room);
    const player = await createPlayer(room);
    const requestId = await requestSeat(room, player, OMAHA);

    expect(await player.executeQuery('getPlayerWaitlist', { venueId: room.venueId })).toEqual({
      entries: [],
      requests: [{ requestId, ...OMAHA, status: 'pending', createdAt: expect.any(Number) }],
    });
  });
});
