import type { GuestProfile } from '../guests/types';
import { getInitials } from '../text/format';

import { formatEstimatedWait } from './estimates';
import { formatTableCount, type Waitlist } from './lists';

/** `Marcus L.` */
export function formatPublicName(guest: Pick<GuestProfile, 'firstName' | 'lastName'>): string {
  const [initial] = getInitials(guest.lastName);
  return initial ? `${guest.firstName} ${initial}.` : guest.firstName;
}

/** `4 tables · about 25 min` */
export function formatListOutlook(list: Waitlist, estimatedMinutes: number | null): string {
  const tables = formatTableCount(list);
  if (list.emptySeatCount > list.entries.length) return `${tables} · no wait`;
  if (list.tableCount === 0 || estimatedMinutes === null) return tables;
  return `${tables} · ${formatEstimatedWait(estimatedMinutes)}`;
}
