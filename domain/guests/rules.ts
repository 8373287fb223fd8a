import { DomainError } from '../errors/DomainError';
import { getCalendarDate } from '../time/calendar';
import type { CalendarDate, EpochMs } from '../time/types';
import type { Venue } from '../venues/types';

import { getGuestIndexFields } from './search';
import type { Guest, GuestProfile, GuestRestriction } from './types';

export const RESTRICTION_LABELS: Record<GuestRestriction['type'], string> = {
  barred: 'Barred',
  selfExcluded: 'Self-excluded',
};

export function getFullName(guest: Pick<GuestProfile, 'firstName' | 'lastName'>): string {
  return `${guest.firstName} ${guest.lastName}`;
}

/** Member numbers compare without case. The prefix keeps `.` and `__x__` valid as document ids. */
export function getMemberNumberId(memberNo: string): string {
  return `no_${encodeURIComponent(memberNo.toLowerCase())}`;
}

export function buildGuest(
  id: string,
  venueId: string,
  profile: GuestProfile,
  now: EpochMs,
): Guest {
  return {
    id,
    venueId,
    ...profile,
    ...getGuestIndexFields(profile),
    playerAppUserId: null,
    hasPrivateNote: false,
    restriction: null,
    seat: null,
    previousSeat: null,
    openAttendance: null,
    activeEntries: [],
    needsCutoffReview: false,
    isOnFloor: false,
    visitCount: 0,
    lastVisitAt: null,
    createdAt: now,
  };
}

/** A person born on 29 February has their birthday on 1 March in other years. */
export function getAge(birthDate: CalendarDate, today: CalendarDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

const MAX_AGE = 120;

export function checkBirthDate(
  birthDate: CalendarDate | null,
  venue: Venue,
  now: EpochMs,
): DomainError | null {
  if (birthDate === null) return null;
  const age = getAge(birthDate, getCalendarDate(now, venue.timeZone));
  const { minimumAge } = venue.settings;
  if (age < 0 || age > MAX_AGE) {
    return new DomainError('birthDateOutOfRange', `age ${age} is outside 0 to ${MAX_AGE}`);
  }
  if (age < minimumAge) {
    return new DomainError('guestUnderage', `age ${age} is below minimumAge ${minimumAge}`, {
      minimumAge,
    });
  }
  return null;
}

export function getActiveRestriction(
  guest: Pick<Guest, 'restriction'>,
  timeZone: string,
  now: EpochMs,
): GuestRestriction | null {
  const { restriction } = guest;
  if (!restriction?.endDate) return restriction;
  return restriction.endDate >= getCalendarDate(now, timeZone) ? restriction : null;
}

/** Checks that the guest may be checked in, listed or seated. */
export function checkGuestAdmission(guest: Guest, venue: Venue, now: EpochMs): DomainError | null {
  const restriction = getActiveRestriction(guest, venue.timeZone, now);
  if (restriction) {
    return new DomainError('guestRestricted', `guestId ${guest.id} is ${restriction.type}`, {
      firstName: guest.firstName,
      restriction: RESTRICTION_LABELS[restriction.type].toLowerCase(),
    });
  }
  return checkBirthDate(guest.birthDate, venue, now);
}
