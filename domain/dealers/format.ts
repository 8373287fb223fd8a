import type { Table } from '../tables/types';
import { formatDuration } from '../time/format';
import type { EpochMs } from '../time/types';

import type { DealerShift } from './types';

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

/** `2nd down` */
export function formatAssignmentCount(count: number): string {
  const isTeen = Math.floor((count % 100) / 10) === 1;
  return `${count}${isTeen ? 'th' : (ORDINAL_SUFFIXES[count % 10] ?? 'th')} down`;
}

/** `Dealing T2 · 24 min`, `On break · 9 min` or `Waiting · 3 min`. */
export function formatShiftStatus(
  shift: DealerShift,
  table: Table | undefined,
  now: EpochMs,
): string {
  const duration = formatDuration(now - shift.since);
  if (table) return `Dealing ${table.label} · ${duration}`;
  return `${shift.isOnBreak ? 'On break' : 'Waiting'} · ${duration}`;
}

/** `T2` or `Break`; null outside a rotation. */
export function formatNextStep(shift: DealerShift): string | null {
  return shift.isBreakNext ? 'Break' : shift.nextTableLabel;
}
