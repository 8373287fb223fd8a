import type { DealerShift } from '../dealers/types';
import type { Table } from '../tables/types';
import { getSearchWords, matchesWordPrefixes } from '../text/normalize';

/** What a search can find an item by: table labels, and names of people and rotations. */
export type SearchNames = readonly (string | null | undefined)[];

/** Makes each number a word of its own, so that `14` and `t 14` both find `T14`. */
function separateNumbers(text: string): string {
  return text.replace(/\p{N}+/gu, ' $& ');
}

/** True if every word of `query` starts a word of one of `names`. */
export function matchesFloorSearch(names: SearchNames, query: string): boolean {
  if (query.trim() === '') return true;
  return names.some(
    (name) => name && matchesWordPrefixes(separateNumbers(name), separateNumbers(query)),
  );
}

function matchesWholeWords(name: string, query: string): boolean {
  const words = getSearchWords(separateNumbers(name));
  return getSearchWords(separateNumbers(query)).every((term) => words.includes(term));
}

/** The items that `query` finds. Whole words lead, so that `1` lists T1 before T10 to T199. */
export function searchFloorItems<Item>(
  items: readonly Item[],
  getNames: (item: Item) => SearchNames,
  query: string,
): readonly Item[] {
  if (query.trim() === '') return items;
  const matches = items.filter((item) => matchesFloorSearch(getNames(item), query));
  const exactMatches = matches.filter((item) =>
    getNames(item).some((name) => name && matchesWholeWords(name, query)),
  );
  return [...new Set([...exactMatches, ...matches])];
}

/** The tables that `query` finds by their label or by their dealer's name. */
export function searchTables(
  tables: readonly Table[],
  shifts: Iterable<DealerShift>,
  query: string,
): readonly Table[] {
  const namesByTableId = new Map([...shifts].map((shift) => [shift.tableId, shift.displayName]));
  return searchFloorItems(tables, ({ id, label }) => [label, namesByTableId.get(id)], query);
}
