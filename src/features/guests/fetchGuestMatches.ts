import { normalizeMemberNo } from '@floorcall/domain/guests/api';
import { getSearchKeys } from '@floorcall/domain/guests/search';
import type { Guest } from '@floorcall/domain/guests/types';

import { createVenueQuery, type Database, type DatabaseQuery } from '../../services/database';

export const MAX_SEARCH_READS = 50;

export interface GuestMatches {
  /** Candidates, which `mergeSearchResults` filters. */
  guests: Guest[];
  /** `MAX_SEARCH_READS` was reached, so more guests may match. */
  isTruncated: boolean;
}

/** The most selective first. The exact member number keeps `10` from being lost among `10xx`. */
function getSearchFilters(query: string): DatabaseQuery<'guests'>['filters'][] {
  const prefixFilters = getSearchKeys(query).map(
    (key) => [['searchPrefixes', 'array-contains', key]] as const,
  );
  return /\d/.test(query)
    ? [[['memberNo', '==', normalizeMemberNo(query)]], ...prefixFilters]
    : prefixFilters;
}

export async function fetchGuestMatches(
  database: Pick<Database, 'fetch'>,
  venueId: string,
  query: string,
): Promise<GuestMatches> {
  const guests: Guest[] = [];
  for (const filters of getSearchFilters(query)) {
    const limit = MAX_SEARCH_READS - guests.length;
    guests.push(...(await database.fetch(createVenueQuery(venueId, 'guests', { filters, limit }))));
    if (guests.length === MAX_SEARCH_READS) return { guests, isTruncated: true };
  }
  return { guests, isTruncated: false };
}
