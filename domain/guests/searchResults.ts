import { compareNaturally } from '../text/format';

import { normalizeMemberNo } from './api';
import { getSearchKeys, matchesGuestSearch } from './search';
import type { Guest } from './types';

/** The fields of a guest who is not checked in, seated or listed. */
const OFF_FLOOR_FIELDS: Partial<Guest> = {
  isOnFloor: false,
  needsCutoffReview: false,
  openAttendance: null,
  seat: null,
  activeEntries: [],
};

/** Brings a fetched guest up to date. One whom the live floor lacks has left since the fetch. */
export function overlayFloorGuest(guest: Guest, floorGuest: Guest | undefined): Guest {
  return floorGuest ?? (guest.isOnFloor ? { ...guest, ...OFF_FLOOR_FIELDS } : guest);
}

export function sortGuests(guests: Iterable<Guest>): Guest[] {
  return [...guests].sort(
    (first, second) =>
      compareNaturally(first.nameKey, second.nameKey) ||
      compareNaturally(first.memberNo, second.memberNo),
  );
}

/**
 * The stored prefixes rule out most of a large floor without normalizing its names on each keystroke.
 * The guests of a FloorSnapshot have none.
 */
function filterGuests(guests: Guest[], query: string): Guest[] {
  const searchKeys = getSearchKeys(query);
  return guests
    .filter(
      ({ searchPrefixes }) =>
        searchPrefixes.length === 0 || searchKeys.some((key) => searchPrefixes.includes(key)),
    )
    .filter((guest) => matchesGuestSearch(guest, query));
}

/** The fetched and the live guests that match `query`: an exact member number first, then by name. */
export function mergeSearchResults(
  fetchedGuests: readonly Guest[],
  floorGuests: ReadonlyMap<string, Guest>,
  query: string,
): Guest[] {
  const guestsById = new Map(floorGuests);
  for (const guest of fetchedGuests)
    guestsById.set(guest.id, overlayFloorGuest(guest, floorGuests.get(guest.id)));

  const matches = sortGuests(filterGuests([...guestsById.values()], query));
  const memberNo = normalizeMemberNo(query).toLowerCase();
  const exactMatch = matches.find((guest) => guest.memberNo.toLowerCase() === memberNo);
  return exactMatch ? [exactMatch, ...matches.filter((guest) => guest !== exactMatch)] : matches;
}
