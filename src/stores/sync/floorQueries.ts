import type { Floor } from '@floorcall/domain/floor/types';
import { UNRESOLVED_REQUEST_STATUSES } from '@floorcall/domain/floorRequests/types';
import { ACTIVE_ENTRY_STATUSES } from '@floorcall/domain/waitlist/types';

import { createVenueQuery, type DatabaseQuery } from '../../services/database';

/** The venue subscription. No query matches history, so its size follows the room alone. */
export function getFloorQueries(venueId: string): Record<keyof Floor, DatabaseQuery> {
  const seats: DatabaseQuery<'seats'> = {
    collection: 'seats',
    isCollectionGroup: true,
    filters: [['venueId', '==', venueId]],
  };
  return {
    tables: createVenueQuery(venueId, 'tables'),
    seats,
    guests: createVenueQuery(venueId, 'guests', { filters: [['isOnFloor', '==', true]] }),
    entries: createVenueQuery(venueId, 'waitlist', {
      filters: [['status', 'in', ACTIVE_ENTRY_STATUSES]],
    }),
    seatRequests: createVenueQuery(venueId, 'seatRequests', {
      filters: [['status', '==', 'pending']],
    }),
    transferRequests: createVenueQuery(venueId, 'transferRequests'),
    shifts: createVenueQuery(venueId, 'dealerShifts', { filters: [['clockOffAt', '==', null]] }),
    rotations: createVenueQuery(venueId, 'rotations'),
    floorRequests: createVenueQuery(venueId, 'floorRequests', {
      filters: [['status', 'in', UNRESOLVED_REQUEST_STATUSES]],
    }),
  };
}
