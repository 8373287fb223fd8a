import {
  UNRESOLVED_REQUEST_STATUSES,
  type FloorRequest,
} from '@floorcall/domain/floorRequests/types';

import { useLiveQuery } from '../../hooks/useLiveQuery';
import { createVenueQuery } from '../../services/database';
import { useIdentity, useVenue } from '../../stores/sessionStore';

/** The signed-in dealer's unresolved requests in the current venue, by id. */
export function useOwnRequests(): ReadonlyMap<string, FloorRequest> {
  const { userId } = useIdentity();
  return useLiveQuery(
    createVenueQuery(useVenue().id, 'floorRequests', {
      filters: [
        ['raisedBy', '==', userId],
        ['status', 'in', UNRESOLVED_REQUEST_STATUSES],
      ],
    }),
  ).documents;
}
