import { DomainError } from '../errors/DomainError';
import type { Guest } from '../guests/types';
import { checkTableOpen, checkTableRunning } from '../tables/rules';
import type { Table } from '../tables/types';
import { MINUTE_MS, type EpochMs } from '../time/types';
import type { VenueSettings } from '../venues/types';

import type { GuestSeat, Seat, SeatLocation } from './types';

export function getSeatId({ tableId, seatNo }: SeatLocation): string {
  return `${tableId}_${seatNo}`;
}

/** `T1 seat 4` */
export function formatSeat({
  tableLabel,
  seatNo,
}: Pick<GuestSeat, 'tableLabel' | 'seatNo'>): string {
  return `${tableLabel} seat ${seatNo}`;
}

export function isBreakOverdue(seat: Seat, settings: VenueSettings, now: EpochMs): boolean {
  return seat.state === 'onBreak' && now - seat.since >= settings.breakWarningMinutes * MINUTE_MS;
}

export function createSeatOccupiedError({ tableId, seatNo }: SeatLocation): DomainError {
  return new DomainError('seatOccupied', `seatNo ${seatNo} of tableId ${tableId} is occupied`);
}

export function getRequiredSeat(guest: Guest): GuestSeat {
  if (!guest.seat) throw new DomainError('guestNotSeated', `guestId ${guest.id} has no seat`);
  return guest.seat;
}

export function checkSeatInRange({ label, maxSeats }: Table, seatNo: number): DomainError | null {
  if (seatNo <= maxSeats) return null;
  return new DomainError('seatOutOfRange', `seatNo ${seatNo} exceeds maxSeats ${maxSeats}`, {
    label,
    maxSeats,
  });
}

/**
 * Checks that `table` offers `seatNo` to a guest who comes from `fromTableId` (null for a new
 * player). Whether the seat is empty is decided by the write that claims it.
 */
export function checkSeatOffered(
  table: Table,
  seatNo: number,
  fromTableId: string | null,
): DomainError | null {
  return (
    checkSeatInRange(table, seatNo) ??
    (fromTableId === table.id ? checkTableRunning(table) : checkTableOpen(table))
  );
}

/** A seated guest is seated again only from a waitlist for the table's game, which is a move. */
export function checkGuestUnseated(guest: Guest): DomainError | null {
  if (!guest.seat) return null;
  return new DomainError(
    'guestAlreadySeated',
    `guestId ${guest.id} holds seatNo ${guest.seat.seatNo} of tableId ${guest.seat.tableId}`,
    { firstName: guest.firstName, seat: formatSeat(guest.seat) },
  );
}
