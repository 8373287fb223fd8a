import type { DealerShift } from '@floorcall/domain/dealers/types';
import type { Seat } from '@floorcall/domain/seating/types';
import type { Table } from '@floorcall/domain/tables/types';
import { create } from 'zustand';

import type { SubscriptionState } from './floorStore';

/** What a dealer may read of the floor. */
export interface DealerWorkspace {
  /** The open shift, or null off duty. */
  shift: DealerShift | null;
  /** The shift's table. Null without one, and until it has loaded. */
  table: Table | null;
  /** The table's seats in use. Null without a table, and until they have loaded. */
  seats: Seat[] | null;
}

export const IDLE_DEALER_STATE: DealerWorkspace & SubscriptionState = {
  shift: null,
  table: null,
  seats: null,
  status: 'idle',
  savedAt: null,
};

/** The signed-in dealer's workspace in the current venue. It is idle for every other role. */
export const useDealerStore = create(() => IDLE_DEALER_STATE);
