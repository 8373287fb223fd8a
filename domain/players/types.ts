import type { SeatRequest } from '../seatRequests/types';
import type { GameStakes } from '../tables/types';
import type { EpochMs } from '../time/types';

// What the companion player app receives. Nothing here names or identifies a guest.

export interface PlayerVenue {
  venueId: string;
  name: string;
  addressText: string;
  timeZone: string;
}

export interface PlayerGame extends GameStakes {
  tableCount: number;
  waitingCount: number;
  estimatedWaitMinutes: number | null;
}

export interface PlayerRequest extends GameStakes {
  requestId: string;
  status: SeatRequest['status'];
  createdAt: EpochMs;
}

export interface PlayerEntry extends GameStakes {
  /** 1 at the head of the list. */
  position: number;
  createdAt: EpochMs;
  /** Set while the player is called: when the call times out. */
  callDeadlineAt: EpochMs | null;
  /** Set until the player checks in. */
  arrivalDeadlineAt: EpochMs | null;
}
