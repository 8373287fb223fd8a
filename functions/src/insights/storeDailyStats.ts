import { MINUTE_MS } from '@floorcall/domain/time/types';

import { scopeToVenue, type WriteContext } from '../pipeline/context';
import type { ScheduledJob } from '../pipeline/definitions';
import { runIsolated } from '../pipeline/runIsolated';
import { runTransaction } from '../pipeline/runTransaction';

import { loadUnstoredDays } from './dayReads';
import { computeDays } from './historyReads';

/** Lets a command that began just before the cutoff commit, or be undone, before its day is stored. */
const STORAGE_DELAY_MS = 2 * MINUTE_MS;
/** Keeps one transaction small. A longer backlog continues on the next run. */
const MAX_DAYS_PER_RUN = 31;

async function storeVenueDays(writeContext: WriteContext, venueId: string): Promise<void> {
  const { lockFreeReader, now, reader, rootRefs, writes } = writeContext;
  const venueRef = rootRefs.venues.doc(venueId);
  const venue = await reader.get(venueRef);
  if (!venue) return;

  const context = scopeToVenue(writeContext, venue);
  const { finishedDays, currentDay } = await loadUnstoredDays(context);
  const dueDays = finishedDays
    .filter((day) => day.endAt <= now - STORAGE_DELAY_MS)
    .slice(0, MAX_DAYS_PER_RUN);
  for (const stats of await computeDays(context, dueDays, lockFreeReader))
    writes.set(context.refs.dailyStats.doc(stats.id), stats);
  const nextDay = finishedDays[dueDays.length] ?? currentDay;
  writes.update(venueRef, { nextDailyStatsAt: nextDay.endAt });
}

/** Stores each venue's finished business days. `nextDailyStatsAt` only says when to look. */
export const storeDailyStats: ScheduledJob = async (context) => {
  const dueVenues = await context.reader.query(
    context.rootRefs.venues.where('nextDailyStatsAt', '<=', context.now - STORAGE_DELAY_MS),
  );
  for (const { id } of dueVenues) {
    await runIsolated(context, `storeDailyStats for venueId ${id}`, () =>
      runTransaction(context, (writeContext) => storeVenueDays(writeContext, id)),
    );
  }
};
