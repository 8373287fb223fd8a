import { isInRoom } from '../attendance/rules';
import type { Attendance } from '../attendance/types';
import { DomainError } from '../errors/DomainError';
import type { Guest } from '../guests/types';
import { formatZonedTime, getNextCutoff } from '../time/calendar';
import type { EpochMs } from '../time/types';

export type VisitTimes = Pick<Attendance, 'checkInAt' | 'checkOutAt'>;

/** The record as the cutoff leaves it, whether or not the cutoff job has run yet. */
export function closeIfOverdue(record: Attendance, timeZone: string, now: EpochMs): Attendance {
  if (record.checkOutAt !== null) return record;
  const cutoffAt = getNextCutoff(record.checkInAt, timeZone);
  return now < cutoffAt ? record : { ...record, checkOutAt: cutoffAt, isFlagged: true };
}

/** Closed by the cutoff, and not looked at by a manager since. */
export function needsReview(record: Attendance): boolean {
  return record.isFlagged && record.amendment === null;
}

export function checkCorrection(
  record: Attendance,
  { checkInAt, checkOutAt }: VisitTimes,
  timeZone: string,
  now: EpochMs,
): DomainError | null {
  if (record.isVoided)
    return new DomainError('attendanceVoided', `attendanceId ${record.id} is voided`);
  const message = `checkInAt is ${checkInAt}, checkOutAt is ${checkOutAt} and now is ${now}`;
  if (checkOutAt !== null && checkOutAt < checkInAt)
    return new DomainError('checkOutBeforeCheckIn', message);
  if ((checkOutAt ?? checkInAt) > now) return new DomainError('visitInFuture', message);
  const canStayOpen = record.checkOutAt === null && now < getNextCutoff(checkInAt, timeZone);
  return checkOutAt === null && !canStayOpen ? new DomainError('checkOutRequired', message) : null;
}

/** `visits` are the records of the same guest. */
export function checkVisitOverlap(
  record: Attendance,
  visits: readonly Attendance[],
  timeZone: string,
): DomainError | null {
  const otherVisit = visits.find(
    (visit) =>
      visit.id !== record.id &&
      !visit.isVoided &&
      visit.checkInAt < (record.checkOutAt ?? Infinity) &&
      record.checkInAt < (visit.checkOutAt ?? Infinity),
  );
  if (!otherVisit) return null;
  return new DomainError('visitsOverlap', `attendanceId ${record.id} overlaps ${otherVisit.id}`, {
    checkInTime: formatZonedTime(otherVisit.checkInAt, timeZone, 'MMM d, h:mm a'),
  });
}

function sortValidVisits(visits: readonly Attendance[]): Attendance[] {
  return visits
    .filter((visit) => !visit.isVoided)
    .sort((first, second) => first.checkInAt - second.checkInAt);
}

/** Sets `isFirstVisit` on the earliest of a guest's records that is not voided, and on no other. */
export function markFirstVisit(visits: readonly Attendance[]): Attendance[] {
  const [firstVisit] = sortValidVisits(visits);
  return visits.map((visit) => ({ ...visit, isFirstVisit: visit === firstVisit }));
}

/** The fields of a guest that follow from their attendance records. */
export function getVisitFields(
  visits: readonly Attendance[],
): Pick<Guest, 'openAttendance' | 'visitCount' | 'lastVisitAt'> {
  const validVisits = sortValidVisits(visits);
  const openVisit = validVisits.find((visit) => visit.checkOutAt === null);
  return {
    openAttendance: openVisit ? { id: openVisit.id, checkInAt: openVisit.checkInAt } : null,
    visitCount: validVisits.length,
    lastVisitAt: validVisits.at(-1)?.checkInAt ?? null,
  };
}

/** A guest who is seated, or waiting in the room, must keep their open check-in. */
export function checkCheckInRemoval(guest: Guest): DomainError | null {
  if (!isInRoom({ ...guest, openAttendance: null })) return null;
  return new DomainError('checkInInUse', `guestId ${guest.id} is seated or listed`, {
    firstName: guest.firstName,
  });
}
