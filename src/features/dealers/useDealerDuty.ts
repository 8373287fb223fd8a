import type { DealerShift } from '@floorcall/domain/dealers/types';
import { findVenueMembership } from '@floorcall/domain/memberships/access';
import type { Table } from '@floorcall/domain/tables/types';
import type { Venue } from '@floorcall/domain/venues/types';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useLiveQuery } from '../../hooks/useLiveQuery';
import { createVenueQuery, type DatabaseQuery } from '../../services/database';
import { useServices } from '../../services/services';
import { useAccess, useIdentity, useVenue } from '../../stores/sessionStore';

export type DealerDuty =
  | { status: 'loading' | 'denied' | 'offDuty'; shift?: undefined; table?: undefined }
  | { status: 'waiting' | 'onBreak' | 'loading'; shift: DealerShift; table?: undefined }
  | { status: 'atTable'; shift: DealerShift; table: Table };

function createOpenShiftQuery(venueId: string, userId: string): DatabaseQuery<'dealerShifts'> {
  return createVenueQuery(venueId, 'dealerShifts', {
    filters: [
      ['userId', '==', userId],
      ['clockOffAt', '==', null],
    ],
  });
}

/** The signed-in dealer's state in the current venue. */
export function useDealerDuty(): DealerDuty {
  const { userId } = useIdentity();
  const venue = useVenue();
  const shifts = useLiveQuery(createOpenShiftQuery(venue.id, userId));
  const tables = useLiveQuery(
    createVenueQuery(venue.id, 'tables', { filters: [['dealerUserId', '==', userId]] }),
  );
  const [shift] = shifts.documents.values();

  if (shifts.status === 'loading' || shifts.status === 'denied') return { status: shifts.status };
  if (!shift) return { status: 'offDuty' };
  if (!shift.tableId) return { status: shift.isOnBreak ? 'onBreak' : 'waiting', shift };
  // The table comes from another listener, which may answer later.
  const table = tables.documents.get(shift.tableId);
  return table ? { status: 'atTable', shift, table } : { status: 'loading', shift };
}

/** Another venue in which the signed-in dealer has an open shift. */
export function useOtherShiftVenue(): Venue | undefined {
  const { listeners } = useServices();
  const { userId } = useIdentity();
  const access = useAccess();
  const currentVenueId = useVenue().id;
  const otherVenues = useMemo(
    () =>
      access.venues.filter(
        (venue) =>
          venue.id !== currentVenueId && findVenueMembership(access, venue)?.role === 'dealer',
      ),
    [access, currentVenueId],
  );
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = otherVenues.map((venue) =>
        listeners.subscribe(createOpenShiftQuery(venue.id, userId), onChange),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [listeners, otherVenues, userId],
  );
  return useSyncExternalStore(subscribe, () =>
    otherVenues.find(
      (venue) => listeners.getResult(createOpenShiftQuery(venue.id, userId)).documents.size > 0,
    ),
  );
}
