import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { isSameGame } from '@floorcall/domain/tables/games';
import {
  checkMaxSeats,
  checkTableRunning,
  createLabelConflictError,
  getLabelKey,
} from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';

import { refreshNextSteps } from '../dealers/rotationWrites';
import { relabelTableRequests } from '../floorRequests/floorRequestWrites';
import { loadGuests } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';
import { restartSeatSession } from '../seating/seatWrites';

import { createTableActivity } from './tableActivity';
import { findTableByLabel, loadSeats, loadTable } from './tableReads';
import { endTableLinks, endTableSession, startTableSession } from './tableWrites';

export const updateTable: VenueCommand<'updateTable'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId }) => [refs.tables.doc(tableId)],
  async execute(context, { tableId, ...changes }) {
    const table = await loadTable(context, tableId);
    const updatedTable: Table = { ...table, ...changes };
    const { label, game, stakesLabel, maxSeats } = updatedTable;
    const hasGameChanged = !isSameGame(table, updatedTable);
    throwIfRefused(checkTableRunning(table));
    if (!hasGameChanged && label === table.label && maxSeats === table.maxSeats)
      return { activity: null };

    const seats = await loadSeats(context, table);
    throwIfRefused(checkMaxSeats(maxSeats, seats));
    const labelOwner = await findTableByLabel(context, label);
    if (labelOwner && labelOwner.id !== tableId) throw createLabelConflictError(labelOwner);
    const guests = await loadGuests(
      context,
      seats.map((seat) => seat.guestId),
    );

    endTableSession(context, table);
    context.writes.set(context.refs.tables.doc(tableId), {
      ...updatedTable,
      labelKey: getLabelKey(label),
      gameStartedAt: hasGameChanged ? context.now : table.gameStartedAt,
      sessionId: startTableSession(context, tableId, updatedTable),
    });
    for (const guest of guests)
      saveGuest(context, restartSeatSession(context, guest, updatedTable));
    if (hasGameChanged) await endTableLinks(context, tableId);
    if (label !== table.label) {
      await refreshNextSteps(context, updatedTable);
      await relabelTableRequests(context, updatedTable);
    }
    return {
      activity: createTableActivity('tableUpdated', updatedTable, {
        fromTableLabel: table.label,
        game,
        stakesLabel,
        maxSeats,
      }),
    };
  },
};
