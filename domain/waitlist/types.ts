import type { GameStakes } from '../tables/types';
import type { EpochMs } from '../time/types';

export const MAX_ENTRIES_PER_GUEST = 20;
export const ACTIVE_ENTRY_STATUSES = ['waiting', 'called'] as const;

/** `removed` is a removal by staff; `noShow` is an overdue arrival that the cutoff removed. */
export type RemovalReason = 'removed' | 'checkedOut' | 'noShow';

export interface WaitlistEntry extends GameStakes {
  id: string;
  venueId: string;
  guestId: string;
  /** A sparse sort key, not an index. */
  position: number;
  status: 'waiting' | 'called' | 'seated' | 'removed';
  source: 'floor' | 'playerApp';
  createdAt: EpochMs;
  calledAt: EpochMs | null;
  /** Set while the guest has not arrived: the time after which they are overdue. */
  arrivalDeadlineAt: EpochMs | null;
  /** Set only on the entry for the game that the guest was seated in. */
  seatedAt: EpochMs | null;
  removalReason: RemovalReason | null;
  /** When `status` became `seated` or `removed`. */
  closedAt: EpochMs | null;
}

/** The waitlists' part of a VenueSummary. */
export interface WaitlistCounters {
  entryCounts: Record<string, number>;
  /** How many positions `getEndPosition` has given out. Absent before the first. */
  appendCount?: number;
}

export interface WaitEstimate extends GameStakes {
  minutes: number;
}
