import type { FloorRequest } from '@floorcall/domain/floorRequests/types';
import type { Table } from '@floorcall/domain/tables/types';

import type { VenueWriteContext } from '../pipeline/context';
import { incrementCounter } from '../venues/summaryWrites';

import { loadTableRequests } from './floorRequestReads';

export function closeFloorRequest(
  context: VenueWriteContext,
  request: FloorRequest,
  resolution: NonNullable<FloorRequest['resolution']>,
): void {
  context.writes.update(context.refs.floorRequests.doc(request.id), {
    status: 'resolved',
    resolvedAt: context.now,
    resolution,
    acknowledgedByName: null,
  });
  incrementCounter(context, 'openRequestCount', -1);
}

export async function endTableRequests(context: VenueWriteContext, tableId: string): Promise<void> {
  const requests = await loadTableRequests(context, tableId);
  for (const request of requests) closeFloorRequest(context, request, 'tableClosed');
}

/** Gives the table's unresolved requests its new label. */
export async function relabelTableRequests(
  context: VenueWriteContext,
  table: Table,
): Promise<void> {
  for (const { id } of await loadTableRequests(context, table.id)) {
    context.writes.update(context.refs.floorRequests.doc(id), { tableLabel: table.label });
  }
}
