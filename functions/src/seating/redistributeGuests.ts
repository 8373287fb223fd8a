import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import type { Guest } from '@floorcall/domain/guests/types';
import {
  checkDrawComplete,
  getDrawnGuestIds,
  type SeatAssignment,
} from '@floorcall/domain/seating/draw';
import { checkSeatOffered } from '@floorcall/domain/seating/rules';
import { checkSameGame, checkTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { getHeadPositions } from '@floorcall/domain/waitlist/positions';
import { findGuestEntry } from '@floorcall/domain/waitlist/rules';

import { loadGuest, loadGuests } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueContext, VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';
import { createTableActivity } from '../tables/tableActivity';
import { loadSeats, loadTable } from '../tables/tableReads';
import { stopTable } from '../tables/tableWrites';
import { getListQuery } from '../waitlist/entryReads';
import { addEntry } from '../waitlist/entryWrites';

import { reallocateSeats, releaseSeat, type SeatMove } from './seatWrites';

async function loadMove(
  context: VenueContext,
  fromTable: Table,
  { guestId, tableId, seatNo }: SeatAssignment,
): Promise<SeatMove> {
  const table = await loadTable(context, tableId);
  throwIfRefused(checkSeatOffered(table, seatNo, fromTable.id) ?? checkSameGame(fromTable, table));
  return { guest: await loadGuest(context, guestId), table, seatNo };
}

/** A guest who is already on the list keeps their entry, which moves to `position`. */
function listGuest(
  context: VenueWriteContext,
  guest: Guest,
  table: Table,
  position: number,
): Guest {
  const entry = findGuestEntry(guest, table);
  if (!entry) {
    const { game, stakesLabel } = table;
    return addEntry(context, guest, {
      game,
      stakesLabel,
      position,
      source: 'floor',
      arrivalDeadlineAt: null,
    });
  }
  context.writes.update(context.refs.waitlist.doc(entry.entryId), { position });
  return guest;
}

/** Unseats the guests and puts them at the head of the list for the table's game, in the order given. */
async function moveGuestsToWaitlist(
  context: VenueWriteContext,
  guestIds: readonly string[],
  table: Table,
): Promise<void> {
  if (guestIds.length === 0) return;
  const headEntries = await context.reader.query(getListQuery(context.refs, table).limit(1));
  const positions = getHeadPositions(headEntries, guestIds.length, context.now);
  const guests = await loadGuests(context, guestIds);
  for (const [index, guest] of guests.entries())
    saveGuest(
      context,
      listGuest(context, releaseSeat(context, guest), table, Number(positions[index])),
    );
}

/** Applies a draw and closes the table. If any seat of the draw is taken, nothing changes. */
export const redistributeGuests: VenueCommand<'redistributeGuests'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId, ...draw }) => [
    ...[tableId, ...draw.assignments.map((assignment) => assignment.tableId)].map((id) =>
      refs.tables.doc(id),
    ),
    ...getDrawnGuestIds(draw).map((guestId) => refs.guests.doc(guestId)),
  ],
  async execute(context, { tableId, ...draw }) {
    const table = await loadTable(context, tableId);
    throwIfRefused(checkTableRunning(table));
    throwIfRefused(checkDrawComplete(draw, table, await loadSeats(context, table)));
    const moves = await Promise.all(
      draw.assignments.map((assignment) => loadMove(context, table, assignment)),
    );

    for (const movedGuest of reallocateSeats(context, moves)) saveGuest(context, movedGuest);
    await moveGuestsToWaitlist(context, draw.waitlistedGuestIds, table);
    await stopTable(context, table);
    const guestIds = getDrawnGuestIds(draw);
    return {
      activity: {
        ...createTableActivity('guestsRedistributed', table, { itemCount: guestIds.length }),
        guestIds,
        tableIds: [tableId, ...moves.map((move) => move.table.id)],
      },
    };
  },
};
