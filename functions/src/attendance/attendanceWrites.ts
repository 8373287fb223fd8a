import { SYSTEM_ACTOR_ID } from '@floorcall/domain/activity/types';
import { hasNewCheckIn } from '@floorcall/domain/attendance/rules';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkGuestAdmission } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { getNextCutoff } from '@floorcall/domain/time/calendar';

import { logActivity } from '../activity/activityWrites';
import type { VenueWriteContext } from '../pipeline/context';
import { releaseSeat } from '../seating/seatWrites';
import { clearArrivalDeadlines, removeEntries } from '../waitlist/entryWrites';

import { getCheckInActivity, getCheckOutActivity } from './attendanceActivity';

// Each function returns the updated guest, which the caller saves.

/**
 * Closes and flags a check-in that has passed its cutoff. The job calls it, and so does every
 * command that touches attendance, so that the outcome does not depend on when the job runs.
 */
export function applyCutoff(context: VenueWriteContext, guest: Guest): Guest {
  if (!guest.openAttendance) return guest;
  const { id, checkInAt } = guest.openAttendance;
  const cutoffAt = getNextCutoff(checkInAt, context.venue.timeZone);
  if (context.now < cutoffAt) return guest;

  context.writes.update(context.refs.attendance.doc(id), { checkOutAt: cutoffAt, isFlagged: true });
  logActivity(
    { ...context, actorUserId: SYSTEM_ACTOR_ID, now: cutoffAt },
    { action: 'attendanceClosedAtCutoff', targetId: id, guestIds: [guest.id] },
  );
  return { ...guest, openAttendance: null, needsCutoffReview: true };
}

/** Refuses a guest who may not be admitted, and checks in one who is not checked in. */
export function admitGuest(context: VenueWriteContext, arrivingGuest: Guest): Guest {
  const { actorUserId, now, refs, venue, writes } = context;
  throwIfRefused(checkGuestAdmission(arrivingGuest, venue, now));
  const guest = applyCutoff(context, arrivingGuest);
  if (guest.openAttendance) return guest;

  const attendanceRef = refs.attendance.doc();
  writes.set(attendanceRef, {
    id: attendanceRef.id,
    venueId: venue.id,
    guestId: guest.id,
    checkInAt: now,
    checkOutAt: null,
    recordedBy: actorUserId,
    isFlagged: false,
    isFirstVisit: guest.visitCount === 0,
    isVoided: false,
    amendment: null,
  });
  return {
    ...clearArrivalDeadlines(context, guest),
    openAttendance: { id: attendanceRef.id, checkInAt: now },
    needsCutoffReview: false,
    visitCount: guest.visitCount + 1,
    lastVisitAt: now,
  };
}

/** `admitGuest` for a command whose own Activity does not mention the check-in. */
export function admitAndLogGuest(context: VenueWriteContext, guest: Guest): Guest {
  const admittedGuest = admitGuest(context, guest);
  if (hasNewCheckIn(admittedGuest, guest)) logActivity(context, getCheckInActivity(guest));
  return admittedGuest;
}

/** Closes the guest's check-in and clears their seat and waitlist entries. */
export function dismissGuest(context: VenueWriteContext, leavingGuest: Guest): Guest {
  let guest = applyCutoff(context, leavingGuest);
  if (guest.openAttendance) {
    context.writes.update(context.refs.attendance.doc(guest.openAttendance.id), {
      checkOutAt: context.now,
    });
  }
  guest = releaseSeat(context, guest);
  guest = removeEntries(context, guest, guest.activeEntries, 'checkedOut');
  return { ...guest, openAttendance: null, previousSeat: null };
}

/** `dismissGuest` for a command whose own Activity does not mention the check-out. */
export function dismissAndLogGuest(context: VenueWriteContext, guest: Guest): Guest {
  if (guest.isOnFloor) logActivity(context, getCheckOutActivity(guest));
  return dismissGuest(context, guest);
}
