import type { Guest } from '../guests/types';
import { getNextCutoff } from '../time/calendar';
import type { EpochMs } from '../time/types';

export function hasNewCheckIn(guest: Guest, previousGuest: Guest): boolean {
  return guest.openAttendance?.id !== previousGuest.openAttendance?.id;
}

/** Checked in, or still seated or waiting after the cutoff. A call-in who has not arrived is not. */
export function isInRoom(guest: Guest): boolean {
  return (
    guest.openAttendance !== null ||
    guest.seat !== null ||
    guest.activeEntries.some((entry) => entry.arrivalDeadlineAt === null)
  );
}

/** True if the guest's latest check-in had reached its cutoff by `time`. */
export function isLastVisitPastCutoff(guest: Guest, timeZone: string, time: EpochMs): boolean {
  return guest.lastVisitAt !== null && getNextCutoff(guest.lastVisitAt, timeZone) <= time;
}
