/** Longer prefixes add index entries without narrowing a search. */
const MAX_PREFIX_LENGTH = 24;

/** Shortens a search term to the longest prefix that `getPrefixes` stores. */
export function truncatePrefix(term: string): string {
  return [...term].slice(0, MAX_PREFIX_LENGTH).join('');
}

/** The distinct prefixes of `terms`, for an `array-contains` search. */
export function getPrefixes(terms: string[]): string[] {
  const prefixes = terms.flatMap((term) => {
    const characters = [...truncatePrefix(term)];
    return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)];
}
