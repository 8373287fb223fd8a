import { HOUR_MS } from '@floorcall/domain/time/types';

import { createJuneRoom, getJuneTime } from '../../support/insights';
import { createTestRoom } from '../../support/testBackend';

describe('daylight-saving days', () => {
  /** One guest plays from noon on the day before until after the day has ended. */
  async function playThrough(startTime: string, businessDate: string) {
    const room = await createTestRoom({ time: startTime });
    await room.seatNewGuest(await room.openTable(), 1);
    room.backend.advanceTime(48 * HOUR_MS);
    await room.backend.runJobs();
    return room.owner.executeQuery('getInsights', {
      venueId: room.venueId,
      startDate: businessDate,
      endDate: businessDate,
    });
  }

  const SPRING = ['2026-03-06T12:00:00-05:00', '2026-03-07'] as const;
  const AUTUMN = ['2026-10-30T12:00:00-04:00', '2026-10-31'] as const;
  const SATURDAY = 6;

  it('gives the spring day 23 hours', async () => {
    expect((await playThrough(...SPRING)).totals).toMatchObject({
      openMs: 23 * HOUR_MS,
      occupiedSeatMs: 23 * HOUR_MS,
    });
  });

  it('gives the autumn day 25 hours', async () => {
    expect((await playThrough(...AUTUMN)).totals).toMatchObject({
      openMs: 25 * HOUR_MS,
      occupiedSeatMs: 25 * HOUR_MS,
    });
  });

  it('leaves the skipped hour out of the heat map', async () => {
    expect((await playThrough(...SPRING)).seatedAverages[SATURDAY].slice(1, 4)).toEqual([
      1,
      null,
      1,
    ]);
  });

  it('does not double the players of the repeated hour', async () => {
    expect((await playThrough(...AUTUMN)).seatedAverages[SATURDAY][1]).toBe(1);
  });
});

describe('a change of time zone', () => {
  it.each(['America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati', 'Asia/Kathmandu'])(
    'neither loses nor repeats time after a move to %s',
    async (timeZone) => {
      const room = await createJuneRoom();
      const { backend, owner, venueId } = room;
      await room.openTable();
      room.setClock('06', '07:00');
      await backend.runJobs();

      await owner.executeCommand('updateVenue', {
        venueId,
        name: 'North Room',
        addressText: '210 Dock Street',
        timeZone,
      });
      await backend.runJobs();
      room.setClock('09', '12:00');
      await backend.runJobs();

      const { totals } = await owner.executeQuery('getInsights', { venueId, dayCount: 30 });
      expect(totals.openMs).toBe(getJuneTime('09', '12:00') - getJuneTime('05', '12:00'));
    },
  );

  it('keeps a stored day’s records in its register', async () => {
    const room = await createJuneRoom();
    const { backend, owner, venueId } = room;
    await room.recordVisit(await room.createGuest(), '05', '22:00', '23:00');
    room.setClock('06', '07:00');
    await backend.runJobs();

    await owner.executeCommand('updateVenue', {
      venueId,
      name: 'North Room',
      addressText: '210 Dock Street',
      timeZone: 'Asia/Tokyo',
    });

    const { records } = await owner.executeQuery('getAttendanceRegister', {
      venueId,
      businessDate: '2026-06-05',
    });
    expect(records).toHaveLength(1);
  });
});

describe('two venues in different time zones', () => {
  /** Both open a table at 23:00 New York time on the 5th, which is 04:00 on the 6th in London. */
  async function createVenues() {
    const room = await createJuneRoom();
    const londonVenueId = await room.createVenue({ name: 'Riverside', timeZone: 'Europe/London' });
    room.setClock('05', '23:00');
    await room.seatNewGuest(await room.openTable({ maxSeats: 2 }), 1);
    await room.openTable({ venueId: londonVenueId, maxSeats: 8 });
    room.setClock('06', '04:00');
    await room.backend.runJobs();
    return { ...room, londonVenueId };
  }

  function getOpenHours({ venues }) {
    return Object.fromEntries(venues.map(({ name, totals }) => [name, totals.openMs / HOUR_MS]));
  }

  it('ends each venue’s day at its own 06:00', async () => {
    const { owner, organizationId } = await createVenues();

    const insights = await owner.executeQuery('getOrganizationInsights', {
      organizationId,
      startDate: '2026-06-05',
      endDate: '2026-06-05',
    });

    expect(getOpenHours(insights)).toEqual({ 'North Room': 5, Riverside: 2 });
  });

  it('takes today to be each venue’s current business day', async () => {
    const { owner, organizationId } = await createVenues();

    const insights = await owner.executeQuery('getOrganizationInsights', {
      organizationId,
      dayCount: 1,
    });

    expect(getOpenHours(insights)).toEqual({ 'North Room': 5, Riverside: 3 });
  });

  it('adds the venues’ seat time, from which occupancy is taken', async () => {
    const { owner, organizationId } = await createVenues();

    const { totals } = await owner.executeQuery('getOrganizationInsights', {
      organizationId,
      dayCount: 7,
    });

    expect(totals).toMatchObject({
      occupiedSeatMs: 5 * HOUR_MS,
      offeredSeatMs: 5 * (2 + 8) * HOUR_MS,
    });
  });

  it('shows a manager only their own venues, in the totals too', async () => {
    const { addStaff, londonVenueId, organizationId } = await createVenues();
    const manager = await addStaff('manager', { venueIds: [londonVenueId] });

    const insights = await manager.executeQuery('getOrganizationInsights', {
      organizationId,
      dayCount: 7,
    });

    expect(insights).toMatchObject({
      venues: [{ name: 'Riverside' }],
      totals: { openMs: 5 * HOUR_MS },
    });
  });
});
