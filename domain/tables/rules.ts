import { DomainError } from '../errors/DomainError';
import type { Seat } from '../seating/types';
import { compareNaturally } from '../text/format';
import { normalizeText } from '../text/normalize';

import { formatGame, isSameGame } from './games';
import type { Table } from './types';

export const MIN_SEATS = 2;
export const MAX_SEATS = 10;
export const MAX_TABLES_PER_VENUE = 300;

export function getLabelKey(label: string): string {
  return normalizeText(label).normalize('NFKC').toLowerCase();
}

export function sortTables(tables: Iterable<Table>): Table[] {
  return [...tables].sort((first, second) => compareNaturally(first.label, second.label));
}

export function getSeatNumbers(table: Pick<Table, 'maxSeats'>): number[] {
  return Array.from({ length: table.maxSeats }, (_value, index) => index + 1);
}

/** The first of `T1`, `T2`, ... that no running table uses. */
export function suggestTableLabel(tables: readonly Table[]): string {
  const usedKeys = new Set(tables.filter(isTableRunning).map((table) => table.labelKey));
  let tableNumber = 1;
  while (usedKeys.has(getLabelKey(`T${tableNumber}`))) tableNumber += 1;
  return `T${tableNumber}`;
}

/** True for an open and for a breaking table. */
export function isTableRunning(table: Table): boolean {
  return table.status !== 'closed';
}

export function checkTableRunning(table: Table): DomainError | null {
  if (isTableRunning(table)) return null;
  return new DomainError('tableClosed', `tableId ${table.id} is closed`, { label: table.label });
}

/** Checks that the table takes new players. */
export function checkTableOpen(table: Table): DomainError | null {
  if (table.status !== 'breaking') return checkTableRunning(table);
  return new DomainError('tableBreaking', `tableId ${table.id} is breaking`, {
    label: table.label,
  });
}

export function checkSameGame(table: Table, otherTable: Table): DomainError | null {
  if (isSameGame(table, otherTable)) return null;
  return new DomainError(
    'tableGameMismatch',
    `tableId ${otherTable.id} and tableId ${table.id} differ in game or stakesLabel`,
    { label: otherTable.label, game: formatGame(table) },
  );
}

export function checkTableClosing(table: Table, seatedCount: number): DomainError | null {
  if (seatedCount === 0) return checkTableRunning(table);
  return new DomainError('tableNotEmpty', `tableId ${table.id} has seatedCount ${seatedCount}`, {
    label: table.label,
    seatedCount,
  });
}

/** Refuses to end a game that has a player whom staff did not confirm. */
export function checkGameEnding(
  table: Table,
  seatedGuestIds: readonly string[],
  confirmedGuestIds: readonly string[],
): DomainError | null {
  const newGuestId = seatedGuestIds.find((guestId) => !confirmedGuestIds.includes(guestId));
  if (!newGuestId) return checkTableRunning(table);
  return new DomainError(
    'tablePlayersChanged',
    `guestIds lacks guestId ${newGuestId} of tableId ${table.id}`,
    { label: table.label },
  );
}

export function checkMaxSeats(maxSeats: number, seats: readonly Seat[]): DomainError | null {
  const seatNo = Math.max(0, ...seats.map((seat) => seat.seatNo));
  if (seatNo <= maxSeats) return null;
  return new DomainError(
    'maxSeatsTooLow',
    `maxSeats ${maxSeats} is below occupied seatNo ${seatNo}`,
    { seatNo },
  );
}

/** `existingTable` is the other table of the venue that has the label in question. */
export function createLabelConflictError(existingTable: Table): DomainError {
  return new DomainError(
    isTableRunning(existingTable) ? 'tableLabelInUse' : 'tableLabelOnClosedTable',
    `label ${existingTable.label} belongs to tableId ${existingTable.id}`,
    { label: existingTable.label },
  );
}
