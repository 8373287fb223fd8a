import type { DealerShift, NextStepFields } from './types';
import { DomainError } from '../errors/DomainError';
import type { Table } from '../tables/types';
import { MINUTE_MS, type EpochMs } from '../time/types';
import type { VenueSettings } from '../venues/types';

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

export interface AssignmentProgress {
  /** From 0 to 1. */
  elapsedFraction: number;
  isOverdue: boolean;
  /** Whole minutes that remain, rounded up; once overdue, whole minutes past the end. */
  minuteCount: number;
}

export function getAssignmentProgress(
  startedAt: EpochMs,
  now: EpochMs,
  settings: Pick<VenueSettings, 'assignmentDurationMinutes'>,
): AssignmentProgress {
  const durationMs = settings.assignmentDurationMinutes * MINUTE_MS;
  const elapsedMs = Math.max(0, now - startedAt);
  return {
    elapsedFraction: Math.min(1, elapsedMs / durationMs),
    isOverdue: elapsedMs >= durationMs,
    minuteCount: Math.abs(settings.assignmentDurationMinutes - Math.floor(elapsedMs / MINUTE_MS)),
  };
}
