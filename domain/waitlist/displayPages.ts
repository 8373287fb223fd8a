import { splitIntoChunks } from '../arrays/splitIntoChunks';

import type { Waitlist } from './lists';
import type { WaitlistEntry } from './types';

export interface DisplayRow {
  entry: WaitlistEntry;
  /** The entry's index in its list. */
  index: number;
}

/** The part of a list that one page of the lobby board shows. */
export interface DisplayPanel {
  list: Waitlist;
  /** A list has the same number of columns on every page, so the last ones can be empty. */
  columns: DisplayRow[][];
}

/** Gives each list one column, and each spare column to the list that overflows the most. */
function allocateColumns(
  lists: readonly Waitlist[],
  totalColumnCount: number,
  rowCount: number,
): { list: Waitlist; columnCount: number }[] {
  const allocations = lists.map((list) => ({ list, columnCount: 1 }));
  for (let usedCount = lists.length; usedCount < totalColumnCount; usedCount += 1) {
    const loads = allocations.map(({ list, columnCount }) => list.entries.length / columnCount);
    const maxLoad = Math.max(...loads);
    const allocation = allocations[loads.indexOf(maxLoad)];
    if (allocation && maxLoad > rowCount) allocation.columnCount += 1;
  }
  return allocations;
}

/** Called guests and the head of the list are on every page, since a call lasts only minutes. */
function paginateRows(list: Waitlist, columnCount: number, rowCount: number): DisplayRow[][] {
  const rows = list.entries.map((entry, index) => ({ entry, index }));
  const capacity = columnCount * rowCount;
  if (rows.length <= capacity) return [rows];

  const rowsByPriority = [
    ...rows.filter(({ entry }) => entry.status === 'called'),
    ...rows.filter(({ entry }) => entry.status !== 'called'),
  ];
  const pinnedCount = Math.min(rowCount, Math.floor(capacity / 2));
  const pinnedRows = rowsByPriority.slice(0, pinnedCount);
  return splitIntoChunks(rowsByPriority.slice(pinnedCount), capacity - pinnedCount).map((chunk) =>
    [...pinnedRows, ...chunk].sort((first, second) => first.index - second.index),
  );
}

function getListPanels(list: Waitlist, columnCount: number, rowCount: number): DisplayPanel[] {
  return paginateRows(list, columnCount, rowCount).map((rows) => ({
    list,
    columns: Array.from({ length: columnCount }, (_value, columnIndex) =>
      rows.slice(columnIndex * rowCount, (columnIndex + 1) * rowCount),
    ),
  }));
}

/** Groups of lists that fit side by side, as even in size as they can be. */
function groupLists(lists: readonly Waitlist[], totalColumnCount: number): Waitlist[][] {
  const groupCount = Math.ceil(lists.length / totalColumnCount);
  return groupCount === 0 ? [] : splitIntoChunks(lists, Math.ceil(lists.length / groupCount));
}

/**
 * Splits the lists into pages of `totalColumnCount` columns of `rowCount` names. Every list shows
 * once in each round of pages, so a short list repeats while a long one pages on.
 */
export function paginateDisplay(
  lists: readonly Waitlist[],
  totalColumnCount: number,
  rowCount: number,
): DisplayPanel[][] {
  const groups = groupLists(lists, totalColumnCount).map((adjacentLists) =>
    allocateColumns(adjacentLists, totalColumnCount, rowCount).map(({ list, columnCount }) =>
      getListPanels(list, columnCount, rowCount),
    ),
  );
  const roundCount = Math.max(0, ...groups.flat().map((panels) => panels.length));
  return Array.from({ length: roundCount }).flatMap((_value, roundIndex) =>
    groups.map((group) => group.flatMap((panels) => panels[roundIndex % panels.length] ?? [])),
  );
}
