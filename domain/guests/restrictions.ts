import { DomainError } from '../errors/DomainError';
import { hasPermission } from '../memberships/permissions';
import type { Role } from '../memberships/types';
import { getCalendarDate } from '../time/calendar';
import type { EpochMs } from '../time/types';

import { getActiveRestriction, RESTRICTION_LABELS } from './rules';
import type { Guest, GuestIdentity, GuestRestriction } from './types';

/** Refuses an `identity` that has the name, and the phone or birth date, of a restricted guest. */
export function checkRestrictedMatch(
  identity: GuestIdentity,
  guests: readonly Guest[],
  timeZone: string,
  now: EpochMs,
): DomainError | null {
  const match = guests.find(
    (guest) =>
      guest.nameKey === identity.nameKey &&
      ((guest.phoneKey !== null && guest.phoneKey === identity.phoneKey) ||
        (guest.birthDate !== null && guest.birthDate === identity.birthDate)) &&
      getActiveRestriction(guest, timeZone, now) !== null,
  );
  if (!match?.restriction) return null;
  return new DomainError('matchesRestrictedGuest', `identity matches guestId ${match.id}`, {
    restriction: RESTRICTION_LABELS[match.restriction.type].toLowerCase(),
  });
}

/** An earlier end would lift part of the current restriction, which only a manager may do. */
export function checkRestrictionEndDate(
  guest: Guest,
  endDate: GuestRestriction['endDate'],
  role: Role,
  timeZone: string,
  now: EpochMs,
): DomainError | null {
  if (endDate === null) return null;
  if (endDate < getCalendarDate(now, timeZone)) {
    return new DomainError('restrictionEndDateInPast', `endDate ${endDate} is in the past`);
  }
  const current = getActiveRestriction(guest, timeZone, now);
  const isShortened = current !== null && (current.endDate === null || endDate < current.endDate);
  if (isShortened && !hasPermission(role, 'manageVenue')) {
    return new DomainError(
      'restrictionShortened',
      `endDate ${endDate} is before the current endDate ${current.endDate}`,
    );
  }
  return null;
}
