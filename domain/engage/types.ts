import type { EpochMs } from '../time/types';

export interface Schedule {
  startsAt: EpochMs;
  /** Exclusive. */
  endsAt: EpochMs;
}

/** A Schedule as commands take it, in ISO 8601 with an offset. */
export interface ScheduleInput {
  startsAt: string;
  endsAt: string;
}

/** What events and campaigns have in common. */
export interface Publication extends Schedule {
  id: string;
  venueId: string;
  title: string;
  status: 'draft' | 'published' | 'cancelled' | 'ended';
  /** The latest publish or republish. */
  publishedAt: EpochMs | null;
}

/** A Publication's `status` combined with the current time. */
export type PublicationPhase = 'draft' | 'scheduled' | 'running' | 'ended' | 'cancelled';
