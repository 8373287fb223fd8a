import type { Table } from '@floorcall/domain/tables/types';

import { createVenueQuery, type DatabaseQuery } from '../../services/database';

export function getOpenShiftQuery(venueId: string, userId: string): DatabaseQuery<'dealerShifts'> {
  return createVenueQuery(venueId, 'dealerShifts', {
    filters: [
      ['userId', '==', userId],
      ['clockOffAt', '==', null],
    ],
  });
}

export function getAssignedTableQuery(venueId: string, userId: string): DatabaseQuery<'tables'> {
  return createVenueQuery(venueId, 'tables', { filters: [['dealerUserId', '==', userId]] });
}

export function getTableSeatsQuery(table: Table): DatabaseQuery<'seats'> {
  return { collection: 'seats', parentPath: `venues/${table.venueId}/tables/${table.id}` };
}
