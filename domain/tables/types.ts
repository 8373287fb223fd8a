import type { EpochMs } from '../time/types';

export const GAMES = ['holdem', 'omaha', 'stud', 'mixed', 'other'] as const;
export type Game = (typeof GAMES)[number];

/** Identifies both a kind of table and a waitlist. `stakesLabel` is normalized. */
export interface GameStakes {
  game: Game;
  stakesLabel: string;
}

/** Dealers read this document, so it holds nothing about guests. */
export interface Table extends GameStakes {
  id: string;
  venueId: string;
  label: string;
  /** `getLabelKey(label)`, unique in the venue. */
  labelKey: string;
  maxSeats: number;
  status: 'closed' | 'open' | 'breaking';
  dealerUserId: string | null;
  /** Set on a must-move table: the table that its players move to. */
  mainTableId: string | null;
  openedAt: EpochMs | null;
  /** When the table last opened or changed its game; orders the venue's recent games. */
  gameStartedAt: EpochMs;
  /** The open TableSession. */
  sessionId: string | null;
}

/** A period in which a table was open with one game and seat count. */
export interface TableSession extends GameStakes {
  id: string;
  venueId: string;
  tableId: string;
  tableLabel: string;
  maxSeats: number;
  startedAt: EpochMs;
  endedAt: EpochMs | null;
}
