import { HOUR_MS, MINUTE_MS } from '@floorcall/domain/time/types';

import { createJuneRoom, parseCsv, readStoredDays } from '../../support/insights';

const FRIDAY = 5;
const SATURDAY = 6;

/**
 * Friday: T1 runs Hold'em with 9 seats from 20:00, and Omaha with 6 seats from 02:00 until 10:00
 * on Saturday. Ana plays from 20:00 to 09:00. Ben waits 20 minutes and plays from 20:30 to 00:00.
 * Cy leaves a list unseated. Dee is checked in by mistake.
 * Saturday: Ben waits 30 minutes and plays from 07:30, Cy waits 40 and plays from 07:50, both
 * until 10:00. Dee's record is voided.
 */
async function playHistory(isJobRunning: boolean) {
  const room = await createJuneRoom();
  const { venueId, owner, setClock } = room;
  const dealer = await room.addStaff('dealer', { displayName: 'Dana Wolfe' });
  const dealerUserId = dealer.userId;
  const [ana, ben, cy, dee] = [
    await room.createGuest({ firstName: 'Ana' }),
    await room.createGuest({ firstName: 'Ben' }),
    await room.createGuest({ firstName: 'Cy' }),
    await room.createGuest({ firstName: 'Dee' }),
  ];
  const holdem = { game: 'holdem', stakesLabel: '1/2' };
  const omaha = { game: 'omaha', stakesLabel: '2/5' };

  function executeAt(day: string, time: string, commandName, input = {}, account = owner) {
    setClock(day, time);
    return account.executeCommand(commandName, { venueId, ...input });
  }

  async function runJobsAt(day: string, time: string) {
    setClock(day, time);
    if (isJobRunning) await room.backend.runJobs();
  }

  const { tableId } = await executeAt('05', '20:00', 'openTable', {
    label: 'T1',
    ...holdem,
    maxSeats: 9,
  });
  await executeAt('05', '20:00', 'startShift', {}, dealer);
  await executeAt('05', '20:00', 'seatGuest', { guestId: ana, tableId, seatNo: 1 });
  await executeAt('05', '20:10', 'addWaitlistEntries', {
    guestId: ben,
    waitlistKeys: [holdem, omaha],
  });
  await executeAt('05', '20:30', 'seatGuest', { guestId: ben, tableId, seatNo: 2 });
  await executeAt('05', '20:30', 'assignDealer', { tableId, dealerUserId });
  const mistakenAttendanceId = await room.recordVisit(dee, '05', '20:40', '20:45');
  await executeAt('05', '21:00', 'addWaitlistEntries', { guestId: cy, waitlistKeys: [omaha] });
  await executeAt('05', '21:30', 'checkOutGuest', { guestId: cy });
  const firstRequest = await executeAt(
    '05',
    '22:00',
    'createFloorRequest',
    { type: 'callFloor' },
    dealer,
  );
  await executeAt('05', '22:01', 'acknowledgeFloorRequest', firstRequest);
  await executeAt('05', '22:05', 'resolveFloorRequest', firstRequest);
  await executeAt('06', '00:00', 'checkOutGuest', { guestId: ben });
  await executeAt('06', '02:00', 'updateTable', { tableId, ...omaha, maxSeats: 6 });
  await runJobsAt('06', '06:05');

  await executeAt('06', '07:00', 'addWaitlistEntries', { guestId: ben, waitlistKeys: [omaha] });
  await executeAt('06', '07:10', 'addWaitlistEntries', { guestId: cy, waitlistKeys: [omaha] });
  await executeAt('06', '07:30', 'seatGuest', { guestId: ben, tableId, seatNo: 2 });
  await executeAt('06', '07:50', 'seatGuest', { guestId: cy, tableId, seatNo: 3 });
  await executeAt('06', '08:00', 'unassignDealer', { dealerUserId });
  await executeAt('06', '08:30', 'assignDealer', { tableId, dealerUserId });
  const secondRequest = await executeAt(
    '06',
    '08:40',
    'createFloorRequest',
    { type: 'callFloor' },
    dealer,
  );
  await executeAt('06', '08:44', 'resolveFloorRequest', secondRequest);
  await executeAt('06', '09:00', 'checkOutGuest', { guestId: ana });
  await executeAt('06', '09:50', 'createFloorRequest', { type: 'chips' }, dealer);
  await executeAt('06', '10:00', 'checkOutGuest', { guestId: ben });
  await executeAt('06', '10:00', 'checkOutGuest', { guestId: cy });
  await executeAt('06', '10:00', 'closeTable', { tableId });
  await executeAt('06', '10:00', 'endShift', {}, dealer);
  await executeAt('06', '11:00', 'voidAttendance', {
    attendanceId: mistakenAttendanceId,
    reason: 'Wrong guest',
  });
  await runJobsAt('07', '06:05');

  const range = { venueId, startDate: '2026-06-05', endDate: '2026-06-06' };
  return {
    storedDayCount: (await readStoredDays(room)).length,
    friday: await room.getInsights('05'),
    saturday: await room.getInsights('06'),
    bothDays: await room.getInsights('05', '06'),
    dailyFile: await owner.executeQuery('exportReport', { ...range, report: 'dailyFigures' }),
    dealerFile: await owner.executeQuery('exportReport', { ...range, report: 'dealerHours' }),
  };
}

describe.each([
  { source: 'stored days', isJobRunning: true, expectedStoredDayCount: 2 },
  { source: 'records that the job has not stored', isJobRunning: false, expectedStoredDayCount: 0 },
])('a two-day history, read from $source', ({ isJobRunning, expectedStoredDayCount }) => {
  let results: Awaited<ReturnType<typeof playHistory>>;

  beforeAll(async () => {
    results = await playHistory(isJobRunning);
  }, 120_000);

  it(`has ${expectedStoredDayCount} stored days`, () => {
    expect(results.storedDayCount).toBe(expectedStoredDayCount);
  });

  it('counts check-ins by day, without the voided one', () => {
    expect(results.bothDays.days).toEqual([
      { businessDate: '2026-06-05', checkInCount: 3, guestCount: 3 },
      { businessDate: '2026-06-06', checkInCount: 2, guestCount: 2 },
    ]);
  });

  it('counts a guest who came on both days once', () => {
    expect(results.bothDays.totals).toMatchObject({
      checkInCount: 5,
      guestCount: 3,
      newGuestCount: 3,
    });
  });

  it('counts a guest as new only on the day of their first visit', () => {
    expect(results.saturday.totals).toMatchObject({ guestCount: 2, newGuestCount: 0 });
  });

  it('names the guests who came more than once', () => {
    const visits = results.bothDays.frequentGuests.map(
      ({ name, visitCount }) => `${name} ${visitCount}`,
    );
    expect(visits.sort()).toEqual(['Ben Ruiz 2', 'Cy Ruiz 2']);
  });

  it('splits a table that is open across 06:00', () => {
    expect([results.friday.totals.openMs, results.saturday.totals.openMs]).toEqual([
      10 * HOUR_MS,
      4 * HOUR_MS,
    ]);
  });

  it('gives table hours to the game played at the time', () => {
    expect(results.bothDays.games).toMatchObject([
      { game: 'omaha', openMs: 8 * HOUR_MS },
      { game: 'holdem', openMs: 6 * HOUR_MS },
    ]);
  });

  it('offers the seats that the table had at the time', () => {
    expect(results.bothDays.totals.offeredSeatMs).toBe((6 * 9 + 8 * 6) * HOUR_MS);
  });

  it('adds up the time for which each guest held a seat', () => {
    const anaMinutes = 13 * 60;
    const benMinutes = 210 + 150;
    const cyMinutes = 130;
    expect(results.bothDays.tables).toMatchObject([
      {
        tableLabel: 'T1',
        openMs: 14 * HOUR_MS,
        occupiedSeatMs: (anaMinutes + benMinutes + cyMinutes) * MINUTE_MS,
      },
    ]);
  });

  it('measures one wait per seating, for the game that the guest was seated in', () => {
    expect(results.bothDays.games).toMatchObject([
      { game: 'omaha', waitMs: (30 + 40) * MINUTE_MS, seatedEntryCount: 2 },
      { game: 'holdem', waitMs: 20 * MINUTE_MS, seatedEntryCount: 1 },
    ]);
  });

  it('counts as a walk-away only the guest who left a list without any seat', () => {
    expect(results.bothDays.games.map((game) => game.abandonedEntryCount)).toEqual([1, 0]);
  });

  it('times a request to its first response, and leaves out one that nobody answered', () => {
    expect(results.bothDays.requests).toEqual([
      { type: 'callFloor', responseMs: (1 + 4) * MINUTE_MS, answeredRequestCount: 2 },
    ]);
  });

  it('counts an assignment that crosses 06:00 once', () => {
    expect(results.bothDays.dealers).toMatchObject([
      { name: 'Dana Wolfe', shiftMs: 14 * HOUR_MS, assignmentMs: 13 * HOUR_MS, assignmentCount: 2 },
    ]);
  });

  it('averages seated players by weekday and hour', () => {
    const { [FRIDAY]: friday, [SATURDAY]: saturday } = results.bothDays.seatedAverages;
    expect([friday[19], friday[20], friday[21], friday[3]]).toEqual([0, 1.5, 2, 1]);
    expect([saturday[7], saturday[8], saturday[9]]).toEqual([(60 + 30 + 10) / 60, 3, 2]);
  });

  it('compares a range with the one before it', () => {
    expect(results.saturday.previousTotals).toEqual(results.friday.totals);
  });

  it('exports the daily figures', () => {
    expect(parseCsv(results.dailyFile.content)).toMatchObject([
      {
        Day: '2026-06-05',
        'Check-ins': '3',
        'Hold’em hours': '6',
        'Occupancy (%)': '17.31',
        'Average wait (min)': '20',
      },
      {
        Day: '2026-06-06',
        'Check-ins': '2',
        'Hold’em hours': '0',
        'Occupancy (%)': '31.94',
        'Average wait (min)': '35',
      },
    ]);
  });

  it('exports dealer hours by day', () => {
    expect(parseCsv(results.dealerFile.content)).toEqual([
      {
        Day: '2026-06-05',
        Dealer: 'Dana Wolfe',
        'Hours on duty': '10',
        'Hours dealing': '9.5',
        Downs: '1',
      },
      {
        Day: '2026-06-06',
        Dealer: 'Dana Wolfe',
        'Hours on duty': '4',
        'Hours dealing': '3.5',
        Downs: '1',
      },
    ]);
  });
});
