import type { GuestProfile } from '../guests/types';
import { getInitials } from '../text/format';

import { formatEstimatedWait } from './estimates';
import { formatTableCount, type Waitlist } from './lists';
import type { WaitlistEntry } from './types';

/** The part of a list that one page of the lobby board shows. */
export interface DisplayColumn {
  list: Waitlist;
  /** The index in the list of the first of `entries`. */
  firstIndex: number;
  entries: WaitlistEntry[];
}

/** `Marcus L.` */
export function formatPublicName(guest: Pick<GuestProfile, 'firstName' | 'lastName'>): string {
  const [initial] = getInitials(guest.lastName);
  return initial ? `${guest.firstName} ${initial}.` : guest.firstName;
}

/** `4 tables · about 25 min` */
export function formatListOutlook(list: Waitlist, estimatedMinutes: number | null): string {
  const tables = formatTableCount(list);
  if (list.emptySeatCount > list.entries.length) return `${tables} · no wait`;
  if (list.tableCount === 0 || estimatedMinutes === null) return tables;
  return `${tables} · ${formatEstimatedWait(estimatedMinutes)}`;
}

function countListPages(list: Waitlist, rowCount: number): number {
  return Math.max(1, Math.ceil(list.entries.length / rowCount));
}

/**
 * Splits the lists into pages of `columnCount` lists and `rowCount` names. While a long list pages
 * on, the shorter ones beside it repeat.
 */
export function getDisplayPages(
  lists: readonly Waitlist[],
  columnCount: number,
  rowCount: number,
): DisplayColumn[][] {
  const pages: DisplayColumn[][] = [];
  for (let listIndex = 0; listIndex < lists.length; listIndex += columnCount) {
    const adjacentLists = lists.slice(listIndex, listIndex + columnCount);
    const pageCount = Math.max(...adjacentLists.map((list) => countListPages(list, rowCount)));
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      pages.push(
        adjacentLists.map((list) => {
          const firstIndex = (pageIndex % countListPages(list, rowCount)) * rowCount;
          const entries = list.entries.slice(firstIndex, firstIndex + rowCount);
          return { list, firstIndex, entries };
        }),
      );
    }
  }
  return pages;
}
