import type { GameStakes } from '../tables/types';
import type { EpochMs } from '../time/types';

export interface SeatLocation {
  tableId: string;
  seatNo: number;
}

/**
 * Exists only while the seat is in use. Dealers read it, so it holds the guest's first name and
 * nothing else about the person.
 */
export interface Seat extends SeatLocation {
  /** `getSeatId(location)`. The document's own id is `seatNo`, which repeats across tables. */
  id: string;
  venueId: string;
  guestId: string;
  firstName: string;
  state: 'occupied' | 'onBreak';
  /** When `state` last changed. */
  since: EpochMs;
}

/** A guest's side of their Seat. */
export interface GuestSeat extends SeatLocation {
  tableLabel: string;
  /** When the guest joined this table; it is kept across moves within the table. */
  seatedAt: EpochMs;
  /** The open SeatSession. */
  sessionId: string;
}

/** What `restoreSeat` gives back. */
export interface PreviousSeat extends GuestSeat {
  /** The request that the unseating ended, if there was one. */
  transferRequest?: TransferRequest;
  /** Set if the guest was on break. */
  breakStartedAt?: EpochMs;
}

/** A period in which a guest held one seat in one game. Breaks count as seated. */
export interface SeatSession extends SeatLocation, GameStakes {
  id: string;
  venueId: string;
  guestId: string;
  startedAt: EpochMs;
  endedAt: EpochMs | null;
}

/** A seated guest's request for another table. Its id is the guest's id; it is deleted when it ends. */
export interface TransferRequest {
  id: string;
  venueId: string;
  guestId: string;
  fromTableId: string;
  /** Null for any other table of the same game. */
  toTableId: string | null;
  createdAt: EpochMs;
}
