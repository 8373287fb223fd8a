import { mergeSearchResults } from '@floorcall/domain/guests/searchResults';
import type { Guest } from '@floorcall/domain/guests/types';
import { useMemo } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFetch } from '../../hooks/useFetch';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../stores/connectionStore';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

import { fetchGuestMatches, MAX_SEARCH_READS } from './fetchGuestMatches';

export interface GuestSearch {
  /** Matches on the live floor are here at once, whatever `status` is. Empty for an empty query. */
  guests: Guest[];
  /** The state of the search among all the venue's guests. */
  status: 'loading' | 'complete' | 'truncated' | 'offline' | 'failed';
  error: unknown;
  retry: () => unknown;
}

/** Finds guests by the start of a name or member number. */
export function useGuestSearch(query: string): GuestSearch {
  const { database } = useServices();
  const venueId = useVenue().id;
  const isOffline = useIsOffline();
  const floorGuests = useFloorStore((floor) => floor.guests);
  const currentQuery = query.trim();
  const debouncedQuery = useDebouncedValue(currentQuery);
  const { data, error, isPlaceholderData, isFetching, refetch } = useFetch(
    ['guestSearch', venueId, debouncedQuery],
    () => fetchGuestMatches(database, venueId, debouncedQuery),
    { isEnabled: debouncedQuery !== '', keepsPreviousData: true },
  );
  const matches = useMemo(
    () =>
      currentQuery === '' ? [] : mergeSearchResults(data?.guests ?? [], floorGuests, currentQuery),
    [data, floorGuests, currentQuery],
  );

  function getStatus(): GuestSearch['status'] {
    if (currentQuery === '') return 'complete';
    if (isOffline) return 'offline';
    if (currentQuery !== debouncedQuery) return 'loading';
    if (error && !isFetching) return 'failed';
    if (!data || isPlaceholderData) return 'loading';
    return data.isTruncated || matches.length > MAX_SEARCH_READS ? 'truncated' : 'complete';
  }

  return { guests: matches.slice(0, MAX_SEARCH_READS), status: getStatus(), error, retry: refetch };
}
