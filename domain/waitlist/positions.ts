import type { EpochMs } from '../time/types';

import type { WaitlistEntry } from './types';

/** Keeps positions safe integers until the year 2255. */
const POSITIONS_PER_MS = 1000;
/** The distance between renumbered entries. It can be halved 20 times. */
const POSITION_GAP = 2 ** 20;

/**
 * The position of the next entry to be appended. `appendCount` is the number of the venue's earlier
 * appends; it keeps two appends of the same millisecond in order.
 */
export function getEndPosition(now: EpochMs, appendCount: number): number {
  return (now + appendCount) * POSITIONS_PER_MS;
}

/** `count` ascending positions that precede every one of `entries` and every later append. */
export function getHeadPositions(
  entries: readonly Pick<WaitlistEntry, 'position'>[],
  count: number,
  now: EpochMs,
): number[] {
  const headPosition = Math.min(getEndPosition(now, 0), ...entries.map((entry) => entry.position));
  return getPositionsBefore(headPosition, count);
}

/** `count` evenly spaced, ascending positions below `upperPosition`. */
export function getPositionsBefore(upperPosition: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_value, index) => upperPosition - (count - index) * POSITION_GAP,
  );
}

/** `lowerPosition` is null at the head of a list. Returns null if no integer lies between the two. */
export function findPositionBetween(
  lowerPosition: number | null,
  upperPosition: number,
): number | null {
  if (lowerPosition === null) return upperPosition - POSITION_GAP;
  const distance = upperPosition - lowerPosition;
  return distance < 2 ? null : lowerPosition + Math.floor(distance / 2);
}

/** Moves `entry` behind the one with `previousEntryId`, or to the head for null. */
export function moveEntry<Entry extends { id: string }>(
  entries: readonly Entry[],
  entry: Entry,
  previousEntryId: string | null,
): Entry[] {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  const index = otherEntries.findIndex(({ id }) => id === previousEntryId) + 1;
  return [...otherEntries.slice(0, index), entry, ...otherEntries.slice(index)];
}
