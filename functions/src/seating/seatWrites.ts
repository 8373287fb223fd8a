import type { Guest } from '@floorcall/domain/guests/types';
import {
  createSeatOccupiedError,
  getRequiredSeat,
  getSeatId,
} from '@floorcall/domain/seating/rules';
import type { GuestSeat, PreviousSeat, Seat } from '@floorcall/domain/seating/types';
import { isSameGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';

import type { VenueWriteContext } from '../pipeline/context';
import { incrementCounter } from '../venues/summaryWrites';
import { markEntriesSeated } from '../waitlist/entryWrites';

// Each exported function returns the updated guest, which the caller saves.

function startSeatSession(
  context: VenueWriteContext,
  guestId: string,
  table: Table,
  seatNo: number,
): string {
  const sessionRef = context.refs.seatSessions.doc();
  context.writes.set(sessionRef, {
    id: sessionRef.id,
    venueId: context.venue.id,
    guestId,
    tableId: table.id,
    seatNo,
    game: table.game,
    stakesLabel: table.stakesLabel,
    startedAt: context.now,
    endedAt: null,
  });
  return sessionRef.id;
}

function endSeatSession({ now, refs, writes }: VenueWriteContext, seat: GuestSeat): void {
  writes.update(refs.seatSessions.doc(seat.sessionId), { endedAt: now });
}

function vacateSeat(context: VenueWriteContext, seat: GuestSeat): void {
  context.writes.delete(context.refs.getSeatRef(seat));
  endSeatSession(context, seat);
  incrementCounter(context, 'seatedCount', -1);
}

function endTransferRequest({ refs, writes }: VenueWriteContext, guest: Guest): void {
  writes.delete(refs.transferRequests.doc(guest.id));
}

type SeatTimes = Pick<PreviousSeat, 'seatedAt' | 'breakStartedAt'>;

/** Claims an empty seat. If it is taken, the whole transaction fails with `seatOccupied`. */
export function allocateSeat(
  context: VenueWriteContext,
  guest: Guest,
  table: Table,
  seatNo: number,
  { seatedAt, breakStartedAt }: SeatTimes = { seatedAt: context.now },
): Guest {
  const location = { tableId: table.id, seatNo };
  const seat: Seat = {
    id: getSeatId(location),
    venueId: context.venue.id,
    ...location,
    guestId: guest.id,
    firstName: guest.firstName,
    state: breakStartedAt ? 'onBreak' : 'occupied',
    since: breakStartedAt ?? context.now,
  };
  context.writes.claim(context.refs.getSeatRef(location), seat, createSeatOccupiedError(location));
  incrementCounter(context, 'seatedCount', 1);
  const sessionId = startSeatSession(context, guest.id, table, seatNo);
  return {
    ...guest,
    seat: { ...location, tableLabel: table.label, seatedAt, sessionId },
    previousSeat: null,
  };
}

/** Frees the guest's seat, if any, and ends their transfer request. */
export function releaseSeat(context: VenueWriteContext, guest: Guest): Guest {
  if (!guest.seat) return guest;
  vacateSeat(context, guest.seat);
  endTransferRequest(context, guest);
  return { ...guest, seat: null };
}

export interface SeatMove {
  guest: Guest;
  table: Table;
  seatNo: number;
}

function completeMove(context: VenueWriteContext, { guest, table, seatNo }: SeatMove): Guest {
  const seat = getRequiredSeat(guest);
  if (seat.tableId === table.id) return allocateSeat(context, guest, table, seatNo, seat);
  endTransferRequest(context, guest);
  const entries = guest.activeEntries.filter((entry) => isSameGame(entry, table));
  return markEntriesSeated(context, allocateSeat(context, guest, table, seatNo), entries, table);
}

/**
 * Moves seated guests. Every old seat is freed first, so that guests can exchange seats. Joining
 * another table ends the guest's transfer request and their entry for that table's game.
 */
export function reallocateSeats(context: VenueWriteContext, moves: readonly SeatMove[]): Guest[] {
  for (const { guest } of moves) vacateSeat(context, getRequiredSeat(guest));
  return moves.map((move) => completeMove(context, move));
}

export function reallocateSeat(context: VenueWriteContext, move: SeatMove): Guest {
  vacateSeat(context, getRequiredSeat(move.guest));
  return completeMove(context, move);
}

/** Follows an edit of the guest's table. */
export function restartSeatSession(context: VenueWriteContext, guest: Guest, table: Table): Guest {
  const seat = getRequiredSeat(guest);
  endSeatSession(context, seat);
  const sessionId = startSeatSession(context, guest.id, table, seat.seatNo);
  return { ...guest, seat: { ...seat, tableLabel: table.label, sessionId } };
}
