import { getActiveRestriction, RESTRICTION_LABELS } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { formatRelativeDay } from '@floorcall/domain/time/format';
import type { EpochMs } from '@floorcall/domain/time/types';

import type { Tone } from '../../theme/colors';

export interface GuestStatus {
  label: string;
  /** Absent for a guest who is away and may be admitted. */
  tone?: Tone;
}

export function getGuestStatus(guest: Guest, timeZone: string, now: EpochMs): GuestStatus {
  const restriction = getActiveRestriction(guest, timeZone, now);
  if (restriction) return { label: RESTRICTION_LABELS[restriction.type], tone: 'danger' };
  if (guest.seat) {
    return { label: `${guest.seat.tableLabel} seat ${guest.seat.seatNo}`, tone: 'success' };
  }
  if (guest.activeEntries.some((entry) => entry.arrivalDeadlineAt === null)) {
    return { label: 'Waiting', tone: 'info' };
  }
  if (guest.activeEntries.length > 0) return { label: 'Not here yet', tone: 'warning' };
  if (guest.openAttendance) return { label: 'Checked in', tone: 'success' };
  if (guest.lastVisitAt === null) return { label: 'no visits yet' };
  return { label: `last visit ${formatRelativeDay(guest.lastVisitAt, now, timeZone)}` };
}
