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
  nextTableLabel: string | null;
}

/** Points to a dealer's one open shift across all venues. Its id is the user's id. */
export interface OpenShift {
  id: string;
  venueId: string;
  shiftId: string;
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

export interface Rotation {
  id: string;
  venueId: string;
  name: string;
}
