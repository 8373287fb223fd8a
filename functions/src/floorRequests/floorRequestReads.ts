import {
  UNRESOLVED_REQUEST_STATUSES,
  type FloorRequest,
} from '@floorcall/domain/floorRequests/types';
import type { Query } from 'firebase-admin/firestore';

import type { VenueRefs } from '../database/refs';
import type { VenueContext } from '../pipeline/context';

export function getUnresolvedRequestsQuery(refs: VenueRefs): Query<FloorRequest> {
  return refs.floorRequests.where('status', 'in', UNRESOLVED_REQUEST_STATUSES);
}

/** The unresolved ones. */
export function loadTableRequests(
  { reader, refs }: VenueContext,
  tableId: string,
): Promise<FloorRequest[]> {
  return reader.query(getUnresolvedRequestsQuery(refs).where('tableId', '==', tableId));
}
