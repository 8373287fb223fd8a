import type { Seat } from '@floorcall/domain/seating/types';
import type { Table } from '@floorcall/domain/tables/types';

import { useDealerStore } from '../../stores/dealerStore';

/** The seats in use at the signed-in dealer's table. Null until they have loaded. */
export function useDealerSeats(table: Table): Seat[] | null {
  return useDealerStore((state) => (state.table?.id === table.id ? state.seats : null));
}
