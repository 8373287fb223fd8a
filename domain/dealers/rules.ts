import { DomainError } from '../errors/DomainError';
import type { Table } from '../tables/types';
import { countMinutes } from '../time/format';
import { MINUTE_MS, type EpochMs } from '../time/types';
import type { VenueSettings } from '../venues/types';

import type { DealerAssignment, DealerShift, NextStepFields } from './types';

export const NO_NEXT_STEP: NextStepFields = { nextTableLabel: null, isBreakNext: false };

/** From this many assignments in a row, floor staff see that the dealer needs a break. */
export const ASSIGNMENT_COUNT_WARNING = 4;

export function getDealerName(shift: Pick<DealerShift, 'displayName'>): string {
  return shift.displayName ?? 'Dealer';
}

export function getGivenName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function isAwaitingAssignment(shift: DealerShift): boolean {
  return shift.tableId === null && !shift.isOnBreak;
}

/** Refuses to take a dealer from `currentTable` until that is confirmed. */
export function checkReassignment(
  shift: DealerShift,
  currentTable: Table | undefined,
): DomainError | null {
  if (!currentTable) return null;
  return new DomainError(
    'dealerAtAnotherTable',
    `dealerUserId ${shift.userId} is assigned to tableId ${currentTable.id}`,
    { name: getDealerName(shift), label: currentTable.label },
  );
}

/** The time since the end counts as dealt once the assignment is restored, so it must be short. */
const RESTORE_TIMEOUT_MS = MINUTE_MS;

export function isAssignmentRestorable(
  { tableId, endedAt }: DealerAssignment,
  table: Table,
  now: EpochMs,
): boolean {
  const isRecent = endedAt !== null && now - endedAt <= RESTORE_TIMEOUT_MS;
  return isRecent && tableId === table.id && table.dealerUserId === null;
}

export interface AssignmentProgress {
  /** From 0 to 1. */
  elapsedFraction: number;
  isOverdue: boolean;
  /** Negative once the assignment has run over. */
  remainingMs: number;
}

/** Counts in whole minutes. */
export function getAssignmentProgress(
  startedAt: EpochMs,
  now: EpochMs,
  { assignmentDurationMinutes }: Pick<VenueSettings, 'assignmentDurationMinutes'>,
): AssignmentProgress {
  const elapsedMinutes = countMinutes(now - startedAt);
  return {
    elapsedFraction: Math.min(1, elapsedMinutes / assignmentDurationMinutes),
    isOverdue: elapsedMinutes >= assignmentDurationMinutes,
    remainingMs: (assignmentDurationMinutes - elapsedMinutes) * MINUTE_MS,
  };
}
