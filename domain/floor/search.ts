import type { DealerShift } from '../dealers/types';
import type { Table } from '../tables/types';
import { matchesWordPrefixes } from '../text/normalize';

/** Makes each number a word of its own, so that `14` and `t 14` both find `T14`. */
function separateNumbers(text: string): string {
  return text.replace(/\p{N}+/gu, ' $& ');
}

/** True if `query` finds one of `names`: table labels, or names of people and rotations. */
export function matchesFloorSearch(
  names: readonly (string | null | undefined)[],
  query: string,
): boolean {
  if (query.trim() === '') return true;
  return names.some(
    (name) => name && matchesWordPrefixes(separateNumbers(name), separateNumbers(query)),
  );
}

/** The tables that `query` finds by their label or by their dealer's name. */
export function searchTables(
  tables: readonly Table[],
  shifts: Iterable<DealerShift>,
  query: string,
): Table[] {
  const namesByTableId = new Map([...shifts].map((shift) => [shift.tableId, shift.displayName]));
  return tables.filter(({ id, label }) =>
    matchesFloorSearch([label, namesByTableId.get(id)], query),
  );
}
