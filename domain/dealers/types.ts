import type { EpochMs } from '../time/types';

export interface DealerShift {
  id: string;
  venueId: string;
  userId: string;
  /** Null once the shift is closed. */
  displayName: string | null;
  clockOnAt: EpochMs;
  clockOffAt: EpochMs | null;
  tableId: string | null;
  /** The open DealerAssignment; set together with `tableId`. */
  assignmentId: string | null;
  isOnBreak: boolean;
  /** When the current assignment, break or wait began. */
  since: EpochMs;
  /** Assignments since the last break, the current one included. */
  consecutiveAssignmentCount: number;
  /** Where the rotation sends the dealer next. Dealers cannot read rotations or other tables. */
  nextTableLabel: string | null;
  isBreakNext: boolean;
  /** Set while the dealer's break is a step of a rotation. */
  breakStep: BreakStepLocation | null;
  /** What `restoreDealerAssignment` gives back. Absent until an assignment of this shift has ended. */
  previousAssignment?: { id: string; consecutiveAssignmentCount: number };
}

export interface BreakStepLocation {
  rotationId: string;
  stepId: string;
}

export type NextStepFields = Pick<DealerShift, 'nextTableLabel' | 'isBreakNext'>;

/** Points to a dealer's one open shift across all venues. Its id is the user's id. */
export interface OpenShift {
  id: string;
  venueId: string;
  shiftId: string;
  /** A copy of the DealerShift, so that a command reads it by user id in one round trip. */
  shift: DealerShift;
  /** Includes the dealer's unresolved FloorRequests in the venue, so that finding a repeat needs no query. */
  requestIds: string[];
}

/** One dealer's turn at one table. */
export interface DealerAssignment {
  id: string;
  venueId: string;
  userId: string;
  shiftId: string;
  tableId: string;
  startedAt: EpochMs;
  endedAt: EpochMs | null;
}

export const ROTATION_STEP_TYPES = ['table', 'break'] as const;

export interface RotationStep {
  type: (typeof ROTATION_STEP_TYPES)[number];
  /** The table's id, or for a break any id that is unique in the rotation. */
  id: string;
}

/** A cycle of tables and breaks. Tables and shifts record which dealer is at each step. */
export interface Rotation {
  id: string;
  venueId: string;
  name: string;
  steps: RotationStep[];
  /** The ids of the table steps, by which a query finds a table's rotation. */
  tableIds: string[];
  /** Includes every dealer whose `breakStep` is in this rotation. */
  breakDealerUserIds: string[];
  /** Identifies the next advance, so that two confirmations of it apply once. */
  advanceCount: number;
}
