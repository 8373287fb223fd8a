import { DomainError } from '../errors/DomainError';
import { getActiveRestriction, RESTRICTION_LABELS } from '../guests/rules';
import type { Guest } from '../guests/types';
import { formatCount } from '../text/format';
import { normalizeText } from '../text/normalize';
import { DAY_MS, type EpochMs } from '../time/types';
import type { Venue } from '../venues/types';

export const PRIVACY_RESPONSE_DAYS = 30;
export const MAX_PRIVACY_TEXT_LENGTH = 2000;
export const MAX_OPEN_PRIVACY_REQUESTS = 5;
export const MAX_EXPORTED_ACTIVITY_COUNT = 5000;

export function getPrivacyRequestDueTime(createdAt: EpochMs): EpochMs {
  return createdAt + PRIVACY_RESPONSE_DAYS * DAY_MS;
}

/** `Due in 12 days`, `Due today` or `Overdue`. */
export function formatDueStatus(dueAt: EpochMs, now: EpochMs): string {
  if (dueAt <= now) return 'Overdue';
  const dayCount = Math.round((dueAt - now) / DAY_MS);
  return dayCount === 0 ? 'Due today' : `Due in ${formatCount(dayCount, 'day')}`;
}

/** Phone keyboards replace a typed apostrophe with a curly one. */
function getConfirmationKey(name: string): string {
  return normalizeText(name).toLowerCase().replace(/[‘’]/g, "'");
}

export function checkOrganizationName(
  typedName: string,
  organizationName: string,
): DomainError | null {
  if (getConfirmationKey(typedName) === getConfirmationKey(organizationName)) return null;
  return new DomainError('organizationNameMismatch', 'confirmationName is not the name', {
    organizationName,
  });
}

/** Erasing a restricted guest would let them register again unnoticed. */
export function checkGuestErasure(guest: Guest, venue: Venue, now: EpochMs): DomainError | null {
  const restriction = getActiveRestriction(guest, venue.timeZone, now);
  if (!restriction) return null;
  return new DomainError(
    'restrictedGuestNotErasable',
    `guestId ${guest.id} is ${restriction.type}`,
    {
      restriction: RESTRICTION_LABELS[restriction.type].toLowerCase(),
    },
  );
}
