import type { CommandInput } from '@floorcall/domain/api';

import { readDocument } from '../../support/documents';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

function readVenue(room: TestRoom) {
  return readDocument(room.backend.rootRefs.venues.doc(room.venueId));
}

function updateVenue(room: TestRoom, fields: Partial<CommandInput<'updateVenue'>>) {
  return room.owner.executeCommand('updateVenue', {
    venueId: room.venueId,
    name: 'North Room',
    timeZone: 'America/New_York',
    addressText: '',
    ...fields,
  });
}

function updateSettings(room: TestRoom, settings: CommandInput<'updateVenueSettings'>['settings']) {
  return room.owner.executeCommand('updateVenueSettings', { venueId: room.venueId, settings });
}

function deactivateVenue({ owner, venueId }: TestRoom) {
  return owner.executeCommand('deactivateVenue', { venueId });
}

describe('updateVenue', () => {
  const time = '2027-01-14T20:00:00-05:00';
  const newYorkCutoffAt = Date.parse('2027-01-15T06:00:00-05:00');

  it('renames the venue, and its search prefixes with it', async () => {
    const room = await createTestRoom();

    await updateVenue(room, { name: ' The  Annex ' });

    expect(await readVenue(room)).toMatchObject({
      name: 'The Annex',
      searchPrefixes: expect.arrayContaining(['annex']),
    });
  });

  it('brings the next cutoff forward when the new time zone reaches 06:00 first', async () => {
    const room = await createTestRoom({ time });

    await updateVenue(room, { timeZone: 'Europe/London' });

    expect((await readVenue(room))?.nextCutoffAt).toBe(Date.parse('2027-01-15T06:00:00Z'));
  });

  it('keeps the next cutoff when the new time zone reaches 06:00 later', async () => {
    const room = await createTestRoom({ time });

    await updateVenue(room, { timeZone: 'America/Los_Angeles' });

    expect((await readVenue(room))?.nextCutoffAt).toBe(newYorkCutoffAt);
  });

  it('keeps nextDailyStatsAt when the time zone changes', async () => {
    const room = await createTestRoom({ time });

    await updateVenue(room, { timeZone: 'Europe/London' });

    expect((await readVenue(room))?.nextDailyStatsAt).toBe(newYorkCutoffAt);
  });
});

describe('updateVenueSettings', () => {
  it('keeps the settings that it is not given', async () => {
    const room = await createTestRoom();
    await updateSettings(room, { minimumAge: 21 });

    await updateSettings(room, { isListed: true });

    expect((await readVenue(room))?.settings).toMatchObject({ minimumAge: 21, isListed: true });
  });

  it('rejects a minimum age under 18', async () => {
    const room = await createTestRoom();

    await expect(updateSettings(room, { minimumAge: 17 })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('applies a raised minimum age to new guests', async () => {
    const room = await createTestRoom({ time: '2027-01-14T20:00:00Z' });

    await updateSettings(room, { minimumAge: 21 });

    await expect(room.createGuest({ birthDate: '2007-01-01' })).rejects.toMatchObject({
      code: 'guestUnderage',
    });
  });
});

describe('deactivateVenue', () => {
  it('is refused while a table is open', async () => {
    const room = await createTestRoom();
    await room.openTable();

    await expect(deactivateVenue(room)).rejects.toMatchObject({ code: 'venueHasOpenTables' });
  });

  it('is refused while a shift is open', async () => {
    const room = await createTestRoom();
    const dealer = await room.addStaff('dealer');
    await dealer.executeCommand('startShift', { venueId: room.venueId });

    await expect(deactivateVenue(room)).rejects.toMatchObject({ code: 'venueHasOpenShifts' });
  });

  it('makes the venue refuse floor commands', async () => {
    const room = await createTestRoom();

    await deactivateVenue(room);

    await expect(room.openTable()).rejects.toMatchObject({ code: 'venueInactive' });
  });

  it('makes the venue refuse a dealer who clocks on', async () => {
    const room = await createTestRoom();
    const dealer = await room.addStaff('dealer');

    await deactivateVenue(room);

    await expect(
      dealer.executeCommand('startShift', { venueId: room.venueId }),
    ).rejects.toMatchObject({ code: 'venueInactive' });
  });

  it('keeps the history readable in Insights', async () => {
    const room = await createTestRoom({ time: '2027-01-14T20:00:00Z' });
    const { owner, venueId } = room;
    await owner.executeCommand('checkInGuest', { venueId, guestId: await room.createGuest() });

    await deactivateVenue(room);

    const { totals } = await owner.executeQuery('getInsights', { venueId, dayCount: 1 });
    expect(totals.checkInCount).toBe(1);
  });

  it('keeps the guests', async () => {
    const room = await createTestRoom();
    const guestId = await room.createGuest();

    await deactivateVenue(room);

    expect(await room.readGuest(guestId)).toBeDefined();
  });

  it('logs once when it is repeated', async () => {
    const room = await createTestRoom();

    await deactivateVenue(room);
    await deactivateVenue(room);

    expect(await room.readActivity('venueDeactivated')).toHaveLength(1);
  });

  it('lets either it or a simultaneous openTable succeed, never both', async () => {
    const room = await createTestRoom();

    const outcomes = await Promise.allSettled([deactivateVenue(room), room.openTable()]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('reactivateVenue', () => {
  it('makes the venue take floor commands again', async () => {
    const room = await createTestRoom();
    await deactivateVenue(room);

    await room.owner.executeCommand('reactivateVenue', { venueId: room.venueId });

    await expect(room.openTable()).resolves.toEqual(expect.any(String));
  });
});
