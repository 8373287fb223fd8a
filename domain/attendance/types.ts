import type { EpochMs } from '../time/types';

export interface Attendance {
  id: string;
  venueId: string;
  guestId: string;
  checkInAt: EpochMs;
  checkOutAt: EpochMs | null;
  recordedBy: string;
  /** The cutoff closed this record, since nobody checked the guest out. */
  isFlagged: boolean;
  /** The guest had no earlier visit. */
  isFirstVisit: boolean;
  /** A voided record counts nowhere. */
  isVoided: boolean;
  /** The latest correction or void by a manager. */
  amendment: { reason: string; amendedBy: string; amendedAt: EpochMs } | null;
}
