import { toPlayerVenue } from '@floorcall/domain/players/rules';
import { compareNaturally } from '@floorcall/domain/text/format';
import { getSearchWords } from '@floorcall/domain/text/normalize';
import { truncatePrefix } from '@floorcall/domain/text/prefixes';

import type { AccountQuery } from '../pipeline/definitions';

const MAX_VENUES_READ = 100;

export const searchPlayerVenues: AccountQuery<'searchPlayerVenues'> = {
  permission: 'player',
  async execute({ reader, rootRefs }, { query }) {
    const terms = getSearchWords(query).map(truncatePrefix);
    // Firestore matches one term per query, and the longest narrows it most.
    const [longestTerm] = [...terms].sort((first, second) => second.length - first.length);
    if (!longestTerm) return { venues: [] };

    const venues = await reader.query(
      rootRefs.venues
        .where('settings.isListed', '==', true)
        .where('active', '==', true)
        .where('searchPrefixes', 'array-contains', longestTerm)
        .limit(MAX_VENUES_READ),
    );
    return {
      venues: venues
        .filter((venue) => terms.every((term) => venue.searchPrefixes.includes(term)))
        .sort((first, second) => compareNaturally(first.name, second.name))
        .map(toPlayerVenue),
    };
  },
};
