import { sumVenueCounters } from '@floorcall/domain/venues/summaries';
import type { VenueCounters, VenueSummary } from '@floorcall/domain/venues/types';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { DatabaseQuery } from '../../services/database';
import type { ListenerRegistry } from '../../services/ListenerRegistry';
import { useServices } from '../../services/services';

/** One listener per venue, since the rules limit the document reads of a single query. */
function getSummaryQuery(venueId: string): DatabaseQuery<'venueSummaries'> {
  return { collection: 'venueSummaries', documentId: venueId };
}

/** Undefined while it loads, and for a null `venueId`. */
export function useVenueSummary(venueId: string | null): VenueSummary | undefined {
  const { documents } = useLiveQuery(venueId ? getSummaryQuery(venueId) : null);
  return venueId ? documents.get(venueId) : undefined;
}

/** The sum over the venues, or null until every summary has loaded. `venueIds` must not be empty. */
export function useTotalCounters(venueIds: readonly string[]): VenueCounters | null {
  const { listeners } = useServices();
  // The joined ids are the dependency, so that callers need not memoize the array.
  const joinedIds = venueIds.join();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = joinedIds
        .split(',')
        .map((venueId) => listeners.subscribe(getSummaryQuery(venueId), onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [listeners, joinedIds],
  );
  const selectTotals = useShallow((registry: ListenerRegistry) => {
    const summaries = venueIds.flatMap((venueId) => [
      ...registry.getResult(getSummaryQuery(venueId)).documents.values(),
    ]);
    return summaries.length === venueIds.length ? sumVenueCounters(summaries) : null;
  });
  return useSyncExternalStore(subscribe, () => selectTotals(listeners));
}
