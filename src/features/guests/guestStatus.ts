import {
  getActiveRestriction,
  getFullName,
  RESTRICTION_LABELS,
} from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { formatSeat } from '@floorcall/domain/seating/rules';
import { formatGame } from '@floorcall/domain/tables/games';
import { formatRelativeDay } from '@floorcall/domain/time/format';
import type { EpochMs } from '@floorcall/domain/time/types';

import type { Confirmation } from '../../stores/confirmationStore';
import type { Tone } from '../../theme/colors';

export interface GuestStatus {
  label: string;
  /** Absent for a guest who is away and may be admitted. */
  tone?: Tone;
}

/** What checking the guest out would clear. Null if it clears nothing. */
export function describeCheckOut({ seat, activeEntries }: Guest): string | null {
  const effects = [
    seat && `frees ${formatSeat(seat)}`,
    activeEntries.length > 0 &&
      `takes them off the waitlist for ${activeEntries.map(formatGame).join(', ')}`,
  ].filter(Boolean);
  return effects.length > 0 ? `This ${effects.join(' and ')}.` : null;
}

export function getGuestStatus(guest: Guest, timeZone: string, now: EpochMs): GuestStatus {
  const restriction = getActiveRestriction(guest, timeZone, now);
  if (restriction) return { label: RESTRICTION_LABELS[restriction.type], tone: 'danger' };
  if (guest.seat) return { label: formatSeat(guest.seat), tone: 'success' };
  if (guest.activeEntries.some((entry) => entry.arrivalDeadlineAt === null)) {
    return { label: 'Waiting', tone: 'info' };
  }
  if (guest.activeEntries.length > 0) return { label: 'Not here yet', tone: 'warning' };
  if (guest.openAttendance) return { label: 'Checked in', tone: 'success' };
  if (guest.lastVisitAt === null) return { label: 'no visits yet' };
  return { label: `last visit ${formatRelativeDay(guest.lastVisitAt, now, timeZone)}` };
}

export function getCheckOutConfirmation(guest: Guest): Confirmation {
  return {
    title: `Check out ${getFullName(guest)}?`,
    message: describeCheckOut(guest) ?? 'Their visit ends now.',
    confirmLabel: 'Check out',
    isDestructive: true,
  };
}
