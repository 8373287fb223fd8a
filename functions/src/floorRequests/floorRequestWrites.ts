import {
  UNRESOLVED_REQUEST_STATUSES,
  type FloorRequest,
} from '@floorcall/domain/floorRequests/types';

import type { VenueWriteContext } from '../pipeline/context';
import { incrementCounter } from '../venues/summaryWrites';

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
  const requests = await context.reader.query(
    context.refs.floorRequests
      .where('tableId', '==', tableId)
      .where('status', 'in', UNRESOLVED_REQUEST_STATUSES),
  );
  for (const request of requests) closeFloorRequest(context, request, 'tableClosed');
}
