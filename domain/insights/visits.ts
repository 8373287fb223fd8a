import type { AttendanceStats } from './types';

type DayVisits = Pick<AttendanceStats, 'visitGuestIds' | 'visitCountsByGuestId'>;

/** No id contains it. */
const ID_SEPARATOR = ' ';

export function serializeVisitGuestIds(guestIds: readonly string[]): string {
  return [...guestIds].sort().join(ID_SEPARATOR);
}

/** The guest of each of the day's check-ins, in whichever form the day stores them. */
export function getVisitGuestIds({
  visitGuestIds,
  visitCountsByGuestId = {},
}: DayVisits): string[] {
  if (visitGuestIds !== undefined)
    return visitGuestIds === '' ? [] : visitGuestIds.split(ID_SEPARATOR);
  return Object.entries(visitCountsByGuestId).flatMap(([guestId, visitCount]) =>
    Array<string>(visitCount).fill(guestId),
  );
}

export function countDistinctGuests(days: readonly DayVisits[]): number {
  const guestIds = new Set<string>();
  for (const day of days) {
    for (const guestId of getVisitGuestIds(day)) guestIds.add(guestId);
  }
  return guestIds.size;
}

/** The guests' visit counts over `days`, by guest id. */
export function countVisits(days: readonly DayVisits[]): Map<string, number> {
  const visitCounts = new Map<string, number>();
  for (const day of days) {
    for (const guestId of getVisitGuestIds(day)) {
      visitCounts.set(guestId, (visitCounts.get(guestId) ?? 0) + 1);
    }
  }
  return visitCounts;
}
