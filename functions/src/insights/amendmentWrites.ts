import type { Attendance } from '@floorcall/domain/attendance/types';
import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import {
  checkCheckInRemoval,
  closeIfOverdue,
  getVisitFields,
  markFirstVisit,
} from '@floorcall/domain/insights/amendments';
import { computeAttendanceStats, isTimeInRange } from '@floorcall/domain/insights/dailyStats';
import type { DailyStats } from '@floorcall/domain/insights/types';
import type { EpochMs } from '@floorcall/domain/time/types';

import { applyCutoff } from '../attendance/attendanceWrites';
import { saveGuest } from '../guests/guestWrites';
import type { VenueWriteContext } from '../pipeline/context';

import { getFirstUnstoredDay, loadUnstoredDays } from './dayReads';
import { createAttendanceQuery } from './registerReads';

/** The record to amend, and all records of its guest, itself included. */
export async function loadVisits(
  { now, reader, refs, venue }: VenueWriteContext,
  attendanceId: string,
): Promise<{ record: Attendance; visits: Attendance[] }> {
  const record = await reader.get(refs.attendance.doc(attendanceId));
  if (!record)
    throw new DomainError('attendanceNotFound', `attendanceId ${attendanceId} does not exist`);
  const visits = await reader.query(refs.attendance.where('guestId', '==', record.guestId));
  return {
    record: closeIfOverdue(record, venue.timeZone, now),
    visits: visits.map((visit) => closeIfOverdue(visit, venue.timeZone, now)),
  };
}

async function updateGuest(
  context: VenueWriteContext,
  guestId: string,
  visits: Attendance[],
): Promise<void> {
  const storedGuest = await context.reader.get(context.refs.guests.doc(guestId));
  // An erased guest's records remain, and can be amended.
  if (!storedGuest) return;
  const guest = applyCutoff(context, storedGuest);
  const visitFields = getVisitFields(visits);
  if (guest.openAttendance && !visitFields.openAttendance)
    throwIfRefused(checkCheckInRemoval(guest));
  saveGuest(context, { ...guest, ...visitFields });
}

/** The stored days that contain `times`. A day that is not stored yet needs no update. */
async function loadStoredDays(context: VenueWriteContext, times: EpochMs[]): Promise<DailyStats[]> {
  const { reader, refs } = context;
  const unstoredStartAt = getFirstUnstoredDay(await loadUnstoredDays(context)).startAt;
  const days: DailyStats[] = [];
  for (const time of times) {
    if (time >= unstoredStartAt || days.some((day) => isTimeInRange(time, day))) continue;
    const [day] = await reader.query(
      refs.dailyStats.where('endAt', '>', time).orderBy('endAt').limit(1),
    );
    if (!day || day.startAt > time)
      throw new DomainError(
        'visitBeforeVenue',
        `checkInAt ${time} precedes the first business day`,
      );
    days.push(day);
  }
  return days;
}

/** Saves `amendedRecord`, and everything that follows from it: the guest, first visits and stored days. */
export async function saveAmendment(
  context: VenueWriteContext,
  visits: Attendance[],
  amendedRecord: Attendance,
  reason: string,
): Promise<void> {
  const { actorUserId, now, reader, refs, writes } = context;
  const { id, guestId } = amendedRecord;
  const amendment = { reason, amendedBy: actorUserId, amendedAt: now };
  const newVisits = markFirstVisit(
    visits.map((visit) => (visit.id === id ? { ...amendedRecord, amendment } : visit)),
  );
  // First, so that the amendment overwrites what an overdue cutoff writes to the same record.
  await updateGuest(context, guestId, newVisits);

  const changedVisits = newVisits.filter(
    (visit, index) => visit.id === id || visit.isFirstVisit !== visits[index]?.isFirstVisit,
  );
  for (const visit of changedVisits) writes.set(refs.attendance.doc(visit.id), visit);

  const affectedVisits = [...visits.filter((visit) => visit.id === id), ...changedVisits];
  const affectedTimes = affectedVisits.map((visit) => visit.checkInAt);
  for (const day of await loadStoredDays(context, affectedTimes)) {
    const dayRecords = await reader.query(createAttendanceQuery(context, day));
    const otherRecords = dayRecords.filter((record) => record.guestId !== guestId);
    writes.update(
      refs.dailyStats.doc(day.id),
      computeAttendanceStats(day, [...otherRecords, ...newVisits]),
    );
  }
}
