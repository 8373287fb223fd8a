import type { Guest } from '../guests/types';
import { formatGame } from '../tables/games';
import { formatDuration, formatStopwatch } from '../time/format';
import { MINUTE_MS, type EpochMs } from '../time/types';

import { getCallDeadline, hasArrived, isArrivalOverdue } from './rules';
import type { WaitlistEntry } from './types';

export interface EntryNote {
  kind: 'called' | 'notArrived' | 'overdue' | 'detail';
  text: string;
}

/** `26 min`, or `Just added` in the first minute. */
export function formatWait(entry: WaitlistEntry, now: EpochMs): string {
  const waitMs = now - entry.createdAt;
  return waitMs < MINUTE_MS ? 'Just added' : formatDuration(waitMs);
}

/** `Called, 7:12 left`, or `Call timed out` until the server returns the entry to the list. */
export function formatCallStatus(callDeadline: EpochMs, now: EpochMs): string {
  return now < callDeadline
    ? `Called, ${formatStopwatch(callDeadline - now)} left`
    : 'Call timed out';
}

function getEntryDetail(entry: WaitlistEntry, guest: Guest | undefined): string | null {
  if (guest?.seat) return `playing at ${guest.seat.tableLabel}`;
  const [otherEntry, ...furtherEntries] =
    guest?.activeEntries.filter(({ entryId }) => entryId !== entry.id) ?? [];
  if (furtherEntries.length > 0) return `also on ${furtherEntries.length + 1} other lists`;
  if (otherEntry) return `also on ${formatGame(otherEntry)}`;
  return entry.source === 'playerApp' ? 'player app' : null;
}

/** The one thing about an entry that staff most need to know. */
export function getEntryNote(
  entry: WaitlistEntry,
  guest: Guest | undefined,
  now: EpochMs,
): EntryNote | null {
  const callDeadline = getCallDeadline(entry);
  if (callDeadline !== null) return { kind: 'called', text: formatCallStatus(callDeadline, now) };
  if (isArrivalOverdue(entry, now)) return { kind: 'overdue', text: 'Overdue' };
  if (!hasArrived(entry)) return { kind: 'notArrived', text: 'Not here yet' };
  const detail = getEntryDetail(entry, guest);
  return detail === null ? null : { kind: 'detail', text: detail };
}
