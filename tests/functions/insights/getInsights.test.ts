import { getTotalChange } from '@floorcall/domain/insights/changes';
import { DAY_MS, HOUR_MS } from '@floorcall/domain/time/types';

import { writeHistory } from '../../../dev/seed/writeHistory';
import { createJuneRoom } from '../../support/insights';
import { listNewGuest, runEntryCommand } from '../../support/waitlistCommands';

describe('getInsights', () => {
  it('counts an open table up to now', async () => {
    const room = await createJuneRoom();
    await room.openTable();
    room.setClock('05', '14:30');

    const { totals } = await room.owner.executeQuery('getInsights', {
      venueId: room.venueId,
      dayCount: 1,
    });

    expect(totals.openMs).toBe(2.5 * HOUR_MS);
  });

  it('counts a check-in of this very instant', async () => {
    const room = await createJuneRoom();
    await room.recordVisit(await room.createGuest(), '05', '13:00');

    expect((await room.getInsights('05')).totals.checkInCount).toBe(1);
  });

  it('compares the totals of a range that includes today by its finished days', async () => {
    const room = await createJuneRoom();
    const guestId = await room.createGuest();
    for (const day of ['05', '06', '07']) await room.recordVisit(guestId, day, '20:00', '21:00');
    room.setClock('08', '09:00');

    const insights = await room.getInsights('07', '08');

    expect(getTotalChange(insights, 'checkInCount')).toMatchObject({ amount: 0 });
  });

  it('compares no total of today alone with a whole day', async () => {
    const room = await createJuneRoom();
    await room.openTable();
    room.setClock('06', '09:00');

    expect(getTotalChange(await room.getInsights('06'), 'openMs')).toBeNull();
  });

  it('gives zeros for days before the venue existed and after today', async () => {
    const room = await createJuneRoom();

    const { days } = await room.getInsights('04', '06');

    expect(days.map((day) => day.checkInCount)).toEqual([0, 0, 0]);
  });

  it('does not count a call-in who never came as a walk-away', async () => {
    const room = await createJuneRoom();
    const entry = await listNewGuest(room, 'Ana', { isCallIn: true });
    await runEntryCommand(room, 'removeWaitlistEntry', entry);

    expect((await room.getInsights('05')).totals.abandonedEntryCount).toBe(0);
  });

  it('does not count a removal that was undone as a walk-away', async () => {
    const room = await createJuneRoom();
    const entry = await listNewGuest(room);
    await runEntryCommand(room, 'removeWaitlistEntry', entry);
    await runEntryCommand(room, 'restoreWaitlistEntry', entry);

    expect((await room.getInsights('05')).totals.abandonedEntryCount).toBe(0);
  });

  it.each([
    { period: { startDate: '2026-06-05', endDate: '2026-06-04' }, code: 'rangeReversed' },
    { period: { startDate: '2025-06-04', endDate: '2026-06-05' }, code: 'rangeTooLong' },
    { period: { startDate: '2026-06-05' }, code: 'periodIncomplete' },
    { period: { startDate: '2026-02-30', endDate: '2026-06-05' }, code: 'invalidInput' },
    { period: { dayCount: 367 }, code: 'invalidInput' },
  ])('refuses $period with $code', async ({ period, code }) => {
    const { owner, venueId } = await createJuneRoom();

    await expect(owner.executeQuery('getInsights', { venueId, ...period })).rejects.toMatchObject({
      code,
    });
  });

  it('refuses a supervisor', async () => {
    const room = await createJuneRoom();
    const supervisor = await room.addStaff('supervisor');

    await expect(
      supervisor.executeQuery('getInsights', { venueId: room.venueId, dayCount: 7 }),
    ).rejects.toMatchObject({ code: 'noAccess' });
  });

  describe('documents read', () => {
    async function countReads({ attendanceLevel, historyDayCount }) {
      const room = await createJuneRoom();
      const { backend, owner, venueId } = room;
      backend.advanceTime(historyDayCount * DAY_MS);
      const venue = {
        venueId,
        attendanceLevel,
        guestIds: Array.from({ length: attendanceLevel * 3 }, (_value, index) => `guest${index}`),
        tables: [
          { tableId: 'table1', tableLabel: 'T1', game: 'holdem', stakesLabel: '1/2', maxSeats: 9 },
        ],
        dealerUserIds: [],
        recordedBy: owner.userId,
      };
      await writeHistory(backend, venue, backend.getTime(), { isStatsOnly: true });
      await owner.executeQuery('getInsights', { venueId, dayCount: 7 });
      return backend.lastUsage.readCount;
    }

    it('do not grow with attendance', async () => {
      expect(await countReads({ attendanceLevel: 300, historyDayCount: 20 })).toBe(
        await countReads({ attendanceLevel: 30, historyDayCount: 20 }),
      );
    });

    it('do not grow with the length of the venue’s history', async () => {
      expect(await countReads({ attendanceLevel: 30, historyDayCount: 90 })).toBe(
        await countReads({ attendanceLevel: 30, historyDayCount: 20 }),
      );
    });
  });
});
