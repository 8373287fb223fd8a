import type { GameStakes } from '../tables/types';
import type { EpochMs } from '../time/types';

export interface SeatRequest extends GameStakes {
  id: string;
  venueId: string;
  playerAppUserId: string;
  /** The name that the player gave; null once the request is no longer pending. */
  playerName: string | null;
  status: 'pending' | 'accepted' | 'declined' | 'cancelled';
  /** The waitlist entry that acceptance created; null again once its guest is erased. */
  entryId: string | null;
  createdAt: EpochMs;
}
