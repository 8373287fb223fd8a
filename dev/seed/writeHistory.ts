import type { Attendance } from '@floorcall/domain/attendance/types';
import type { Guest } from '@floorcall/domain/guests/types';
import { computeDailyStats } from '@floorcall/domain/insights/dailyStats';
import { getUnstoredDays } from '@floorcall/domain/insights/periods';
import type { DailyStats } from '@floorcall/domain/insights/types';
import type { EpochMs } from '@floorcall/domain/time/types';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { LocalBackend } from '../backend/LocalBackend';

import { createRandom } from './random';
import { createEmptyRecords, createSyntheticDay, type SyntheticVenue } from './syntheticDay';

/** The emulator takes commits of up to 4 MB, and a busy day’s statistics are about 50 KB. */
const WRITES_PER_BATCH = 50;
/** The share of the guests who can come on the first and on the last day. New guests keep appearing. */
const FIRST_GUEST_SHARE = 0.66;
const LAST_GUEST_SHARE = 0.96;

type Write = (batch: WriteBatch) => unknown;

async function commitWrites(backend: LocalBackend, writes: Write[]): Promise<void> {
  for (let index = 0; index < writes.length; index += WRITES_PER_BATCH) {
    const batch = backend.dependencies.firestore.batch();
    for (const addWrite of writes.slice(index, index + WRITES_PER_BATCH)) addWrite(batch);
    await batch.commit();
  }
}

/**
 * Gives a venue without history a synthetic day for each business day between its creation and
 * `now`, and moves its job cursors to the current day. With `isStatsOnly` it writes no attendance
 * records and touches no guest, so the guests need not exist.
 */
export async function writeHistory(
  backend: LocalBackend,
  syntheticVenue: SyntheticVenue,
  now: EpochMs,
  { isStatsOnly = false } = {},
): Promise<void> {
  const { venueId, guestIds, attendanceLevel } = syntheticVenue;
  const refs = backend.getVenueRefs(venueId);
  const venueRef = backend.rootRefs.venues.doc(venueId);
  const venue = (await venueRef.get()).data();
  if (!venue) throw new Error(`venueId ${venueId} does not exist`);

  const { finishedDays, currentDay } = getUnstoredDays(venue, undefined, now);
  const random = createRandom(attendanceLevel * 7919);
  const days: DailyStats[] = [];
  const attendance: Attendance[] = [];
  const visitsByGuestId = new Map<string, Pick<Guest, 'visitCount' | 'lastVisitAt'>>();
  for (const [index, day] of finishedDays.entries()) {
    const guestShare =
      FIRST_GUEST_SHARE + ((LAST_GUEST_SHARE - FIRST_GUEST_SHARE) * index) / finishedDays.length;
    const dayVenue = {
      ...syntheticVenue,
      guestIds: guestIds.slice(0, guestIds.length * guestShare),
    };
    const records =
      day.startAt < venue.createdAt
        ? createEmptyRecords()
        : createSyntheticDay(dayVenue, day, random);
    for (const record of records.attendance) {
      const visitCount = (visitsByGuestId.get(record.guestId)?.visitCount ?? 0) + 1;
      visitsByGuestId.set(record.guestId, { visitCount, lastVisitAt: record.checkInAt });
      record.isFirstVisit = visitCount === 1;
    }
    attendance.push(...records.attendance);
    days.push(computeDailyStats(venueId, day, records, now));
  }

  await commitWrites(backend, [
    ...days.map(
      (stats): Write =>
        (batch) =>
          batch.set(refs.dailyStats.doc(stats.id), stats),
    ),
    (batch) =>
      batch.update(venueRef, {
        nextDailyStatsAt: currentDay.endAt,
        nextCutoffAt: currentDay.endAt,
      }),
  ]);
  if (isStatsOnly) return;
  await commitWrites(backend, [
    ...attendance.map(
      (record): Write =>
        (batch) =>
          batch.set(refs.attendance.doc(record.id), record),
    ),
    ...[...visitsByGuestId].map(
      ([guestId, fields]): Write =>
        (batch) =>
          batch.update(refs.guests.doc(guestId), fields),
    ),
  ]);
}
