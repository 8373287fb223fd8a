import { SYSTEM_ACTOR_ID } from '@floorcall/domain/activity/types';
import { DAY_MS, HOUR_MS } from '@floorcall/domain/time/types';

import { storeDailyStats } from '../../../functions/src/insights/storeDailyStats';
import { createContext } from '../../../functions/src/pipeline/context';
import { createJuneRoom, readStoredDays } from '../../support/insights';

/** Runs this job alone, and returns the documents that it read and wrote. */
async function runJob({ backend }) {
  const context = createContext(backend.dependencies, SYSTEM_ACTOR_ID);
  await storeDailyStats(context);
  return context.usage;
}

describe('storeDailyStats', () => {
  it('runs one query when nothing is due', async () => {
    const room = await createJuneRoom();

    expect(await runJob(room)).toEqual({ readCount: 1, writeCount: 0 });
  });

  it('waits two minutes for commands that began before the cutoff', async () => {
    const room = await createJuneRoom();
    room.setClock('06', '06:01');

    await runJob(room);

    expect(await readStoredDays(room)).toEqual([]);
  });

  it('catches up every missed day', async () => {
    const room = await createJuneRoom();
    await room.openTable();
    room.setClock('08', '09:00');

    await runJob(room);

    const days = await readStoredDays(room);
    expect(days.map((day) => [day.id, day.tables[0].openMs / HOUR_MS])).toEqual([
      ['2026-06-05', 18],
      ['2026-06-06', 24],
      ['2026-06-07', 24],
    ]);
  });

  it('continues a long backlog on the next run', async () => {
    const room = await createJuneRoom();
    room.backend.advanceTime(40 * DAY_MS);

    await runJob(room);
    await runJob(room);

    expect(await readStoredDays(room)).toHaveLength(40);
  });

  it('writes nothing on a second run', async () => {
    const room = await createJuneRoom();
    room.setClock('06', '06:05');
    await runJob(room);

    expect(await runJob(room)).toEqual({ readCount: 1, writeCount: 0 });
  });

  it('stores the same day before and after the cutoff job', async () => {
    const room = await createJuneRoom();
    await room.seatNewGuest(await room.openTable(), 1);
    room.setClock('06', '06:05');
    await runJob(room);
    const daysBeforeCutoffJob = await readStoredDays(room);
    await room.backend.runJobs();
    await room.refs.dailyStats.doc('2026-06-05').delete();
    await room.backend.rootRefs.venues.doc(room.venueId).update({ nextDailyStatsAt: 0 });

    await runJob(room);

    expect(await readStoredDays(room)).toEqual(daysBeforeCutoffJob);
  });

  it('stores the other venues when one fails', async () => {
    const room = await createJuneRoom();
    const brokenVenueId = await room.createVenue();
    await room.backend.rootRefs.venues
      .doc(brokenVenueId)
      .update({ timeZone: 'Not/AZone', nextDailyStatsAt: 0 });
    room.setClock('06', '06:05');

    await runJob(room);

    expect(room.backend.loggedErrors).toHaveLength(1);
    expect(await readStoredDays(room)).toHaveLength(1);
  });
});
