import { DomainError } from '@floorcall/domain/errors/DomainError';
import {
  createLabelConflictError,
  getLabelKey,
  isTableRunning,
  MAX_TABLES_PER_VENUE,
} from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';

import { refreshNextSteps } from '../dealers/rotationWrites';
import { releaseTableDealer } from '../dealers/shiftWrites';
import { endTableRequests } from '../floorRequests/floorRequestWrites';
import type { VenueWriteContext } from '../pipeline/context';
import { incrementCounter } from '../venues/summaryWrites';

import { findTableByLabel } from './tableReads';

type TableFields = Pick<Table, 'label' | 'game' | 'stakesLabel' | 'maxSeats'>;

/** Starts a TableSession for the table's game and seats, and returns its id. */
export function startTableSession(
  context: VenueWriteContext,
  tableId: string,
  fields: TableFields,
): string {
  const { label, game, stakesLabel, maxSeats } = fields;
  const sessionRef = context.refs.tableSessions.doc();
  context.writes.set(sessionRef, {
    id: sessionRef.id,
    venueId: context.venue.id,
    tableId,
    tableLabel: label,
    game,
    stakesLabel,
    maxSeats,
    startedAt: context.now,
    endedAt: null,
  });
  incrementCounter(context, 'openTableCount', 1);
  incrementCounter(context, 'seatCapacity', maxSeats);
  return sessionRef.id;
}

export function endTableSession(context: VenueWriteContext, table: Table): void {
  if (!table.sessionId) return;
  context.writes.update(context.refs.tableSessions.doc(table.sessionId), { endedAt: context.now });
  incrementCounter(context, 'openTableCount', -1);
  incrementCounter(context, 'seatCapacity', -table.maxSeats);
}

async function reserveTableId(context: VenueWriteContext): Promise<string> {
  const tableCount = await context.reader.count(context.refs.tables);
  if (tableCount >= MAX_TABLES_PER_VENUE) {
    throw new DomainError(
      'tableLimitReached',
      `venueId ${context.venue.id} has ${tableCount} tables`,
      {
        limit: MAX_TABLES_PER_VENUE,
      },
    );
  }
  incrementCounter(context, 'tableCount', 1);
  return context.refs.tables.doc().id;
}

/** Opens the closed table that has `fields.label`, or a new one. */
export async function startTable(context: VenueWriteContext, fields: TableFields): Promise<Table> {
  const { label, game, stakesLabel, maxSeats } = fields;
  const existingTable = await findTableByLabel(context, label);
  if (existingTable && isTableRunning(existingTable)) throw createLabelConflictError(existingTable);

  const tableId = existingTable?.id ?? (await reserveTableId(context));
  const table: Table = {
    id: tableId,
    venueId: context.venue.id,
    label,
    labelKey: getLabelKey(label),
    game,
    stakesLabel,
    maxSeats,
    status: 'open',
    dealerUserId: null,
    mainTableId: null,
    openedAt: context.now,
    gameStartedAt: context.now,
    sessionId: startTableSession(context, tableId, fields),
  };
  context.writes.set(context.refs.tables.doc(tableId), table);
  if (existingTable) await refreshNextSteps(context, table);
  return table;
}

/** Closes an empty table: releases its dealer and ends its session, requests and links. */
export async function stopTable(context: VenueWriteContext, table: Table): Promise<void> {
  endTableSession(context, table);
  context.writes.update(context.refs.tables.doc(table.id), {
    status: 'closed',
    openedAt: null,
    sessionId: null,
  });
  await Promise.all([
    releaseTableDealer(context, table),
    endTableRequests(context, table.id),
    endTableLinks(context, table.id),
  ]);
  await refreshNextSteps(context, { ...table, status: 'closed' });
}

/** Ends the transfer requests and must-move links that lead to or from the table. */
export async function endTableLinks(context: VenueWriteContext, tableId: string): Promise<void> {
  const { reader, refs, writes } = context;
  const [incomingRequests, outgoingRequests, mustMoveTables] = await Promise.all([
    reader.query(refs.transferRequests.where('toTableId', '==', tableId)),
    reader.query(refs.transferRequests.where('fromTableId', '==', tableId)),
    reader.query(refs.tables.where('mainTableId', '==', tableId)),
  ]);
  for (const request of [...incomingRequests, ...outgoingRequests]) {
    writes.delete(refs.transferRequests.doc(request.id));
  }
  for (const id of [tableId, ...mustMoveTables.map((table) => table.id)]) {
    writes.update(refs.tables.doc(id), { mainTableId: null });
  }
}
