import type { Seat } from '@floorcall/domain/seating/types';
import type { Table } from '@floorcall/domain/tables/types';

import { useLiveQuery } from '../../hooks/useLiveQuery';

/** The seats in use at the signed-in dealer's table. Null until they have loaded. */
export function useDealerSeats(table: Table): Seat[] | null {
  const { status, documents } = useLiveQuery({
    collection: 'seats',
    parentPath: `venues/${table.venueId}/tables/${table.id}`,
  });
  // A reassignment denies this listener just before the table leaves the screen.
  return status === 'loading' || status === 'denied' ? null : [...documents.values()];
}
