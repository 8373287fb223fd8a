import type { DealerShift } from '@floorcall/domain/dealers/types';
import { getDealerVenueIds } from '@floorcall/domain/memberships/dealerVenues';
import type { Table } from '@floorcall/domain/tables/types';
import type { Venue } from '@floorcall/domain/venues/types';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../../services/services';
import { useDealerStore } from '../../stores/dealerStore';
import { useAccess, useIdentity, useVenue } from '../../stores/sessionStore';
import { getOpenShiftQuery } from '../../stores/sync/dealerQueries';

export type DealerDuty =
  | { status: 'loading' | 'denied' | 'offDuty'; shift?: undefined; table?: undefined }
  | { status: 'waiting' | 'onBreak' | 'loading'; shift: DealerShift; table?: undefined }
  | { status: 'atTable'; shift: DealerShift; table: Table };

/** The signed-in dealer's state in the current venue. */
export function useDealerDuty(): DealerDuty {
  const status = useDealerStore((state) => state.status);
  const shift = useDealerStore((state) => state.shift);
  const table = useDealerStore((state) => state.table);

  if (status === 'denied') return { status };
  if (status === 'idle' || status === 'loading') return { status: 'loading' };
  if (!shift) return { status: 'offDuty' };
  if (!shift.tableId) return { status: shift.isOnBreak ? 'onBreak' : 'waiting', shift };
  // The table comes from another listener, which may answer later.
  return table ? { status: 'atTable', shift, table } : { status: 'loading', shift };
}

/** Another venue in which the signed-in dealer has an open shift. */
export function useOtherShiftVenue(): Venue | undefined {
  const { listeners } = useServices();
  const { userId } = useIdentity();
  const access = useAccess();
  const currentVenueId = useVenue().id;
  const otherVenueIds = useMemo(
    () => getDealerVenueIds(access).filter((venueId) => venueId !== currentVenueId),
    [access, currentVenueId],
  );
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = otherVenueIds.map((venueId) =>
        listeners.subscribe(getOpenShiftQuery(venueId, userId), onChange),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [listeners, otherVenueIds, userId],
  );
  const shiftVenueId = useSyncExternalStore(subscribe, () =>
    otherVenueIds.find(
      (venueId) => listeners.getResult(getOpenShiftQuery(venueId, userId)).documents.size > 0,
    ),
  );
  return access.venues.find((venue) => venue.id === shiftVenueId);
}
