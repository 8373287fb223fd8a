import type { Attendance } from '../attendance/types';
import { compareText } from '../text/format';
import { DAY_MS, type EpochMs } from '../time/types';

import type { CampaignRule, GuestVisitCount } from './types';

export const ELIGIBLE_GUEST_PAGE_SIZE = 50;

export type CheckIn = Pick<Attendance, 'guestId' | 'checkInAt' | 'isVoided'>;

/** The window is the last `windowDays` periods of 24 hours. A check-in at this instant counts. */
export function getWindowStart(windowDays: number, now: EpochMs): EpochMs {
  return now - windowDays * DAY_MS;
}

/** Most visits first. The id breaks ties, so that pages neither overlap nor skip a guest. */
export function compareVisitCounts(first: GuestVisitCount, second: GuestVisitCount): number {
  return second.visitCount - first.visitCount || compareText(first.guestId, second.guestId);
}

/** The guests whose check-ins meet `rule`, in the order of `compareVisitCounts`. */
export function getQualifyingVisitCounts(
  checkIns: readonly CheckIn[],
  rule: CampaignRule,
  now: EpochMs,
): GuestVisitCount[] {
  const windowStart = getWindowStart(rule.windowDays, now);
  const countsByGuestId = new Map<string, number>();
  for (const { guestId, checkInAt, isVoided } of checkIns) {
    if (isVoided || checkInAt < windowStart) continue;
    countsByGuestId.set(guestId, (countsByGuestId.get(guestId) ?? 0) + 1);
  }
  return [...countsByGuestId]
    .map(([guestId, visitCount]) => ({ guestId, visitCount }))
    .filter(({ visitCount }) => visitCount >= rule.minVisits)
    .sort(compareVisitCounts);
}
