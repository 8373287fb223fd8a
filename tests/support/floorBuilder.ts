import { EMPTY_FLOOR, type Floor } from '@floorcall/domain/floor/types';
import { buildGuest } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { getSeatId } from '@floorcall/domain/seating/rules';
import type { Seat, TransferRequest } from '@floorcall/domain/seating/types';
import { getLabelKey } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';

const venueId = 'venue';
const HOLDEM = { game: 'holdem', stakesLabel: '1/2' } as const;

/** Builds a Floor in memory. A table's id is its label, and its players' ids are like `T1-4`. */
export function createFloorBuilder() {
  const tables = new Map<string, Table>();
  const seats = new Map<string, Seat>();
  const guests = new Map<string, Guest>();
  const entries = new Map<string, WaitlistEntry>();
  const transferRequests = new Map<string, TransferRequest>();
  const floor: Floor = { ...EMPTY_FLOOR, tables, seats, guests, entries, transferRequests };

  function addGuest(guestId: string, fields: Partial<Guest> = {}) {
    const profile = {
      firstName: guestId,
      lastName: 'Test',
      memberNo: guestId,
      phone: null,
      birthDate: null,
    };
    const guest = { ...buildGuest(guestId, venueId, profile, 0), ...fields };
    guests.set(guestId, guest);
    return guest;
  }

  function addPlayer(tableId: string, seatNo: number, seatedAt = seatNo) {
    const guestId = `${tableId}-${seatNo}`;
    const location = { tableId, seatNo };
    const id = getSeatId(location);
    seats.set(id, {
      id,
      venueId,
      ...location,
      guestId,
      firstName: guestId,
      state: 'occupied',
      since: seatedAt,
    });
    return addGuest(guestId, {
      seat: { ...location, tableLabel: tableId, seatedAt, sessionId: id },
    });
  }

  /** Adds a nine-seat Hold'em 1/2 table whose first `playerCount` seats are in use. */
  function addTable(label: string, playerCount: number, fields: Partial<Table> = {}) {
    const table: Table = {
      id: label,
      venueId,
      label,
      labelKey: getLabelKey(label),
      ...HOLDEM,
      maxSeats: 9,
      status: 'open',
      dealerUserId: null,
      mainTableId: null,
      openedAt: 0,
      gameStartedAt: 0,
      sessionId: label,
      ...fields,
    };
    tables.set(label, table);
    for (let seatNo = 1; seatNo <= playerCount; seatNo += 1) addPlayer(label, seatNo);
    return table;
  }

  /** Appends the guest to the Hold'em 1/2 list. */
  function addEntry(guestId: string, fields: Partial<WaitlistEntry> = {}) {
    if (!guests.has(guestId)) addGuest(guestId);
    const id = `entry-${entries.size}`;
    entries.set(id, {
      id,
      venueId,
      guestId,
      ...HOLDEM,
      position: entries.size,
      status: 'waiting',
      source: 'floor',
      createdAt: 0,
      calledAt: null,
      arrivalDeadlineAt: null,
      seatedAt: null,
      removalReason: null,
      closedAt: null,
      ...fields,
    });
  }

  function addTransferRequest(guestId: string, fields: Partial<TransferRequest> = {}) {
    const fromTableId = String(guests.get(guestId)?.seat?.tableId);
    transferRequests.set(guestId, {
      id: guestId,
      venueId,
      guestId,
      fromTableId,
      toTableId: null,
      createdAt: 0,
      ...fields,
    });
  }

  return { floor, addGuest, addPlayer, addTable, addEntry, addTransferRequest };
}
