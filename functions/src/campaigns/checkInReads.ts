import type { CheckIn } from '@floorcall/domain/campaigns/eligibility';
import type { DailyStats } from '@floorcall/domain/insights/types';
import { getVisitGuestIds } from '@floorcall/domain/insights/visits';
import type { EpochMs } from '@floorcall/domain/time/types';

import { whereInRange } from '../insights/historyReads';
import type { VenueContext } from '../pipeline/context';

/** A stored day keeps no times, so its check-ins are dated at its start. */
function getDayCheckIns(day: DailyStats): CheckIn[] {
  return getVisitGuestIds(day).map((guestId) => ({
    guestId,
    checkInAt: day.startAt,
    isVoided: false,
  }));
}

/**
 * The venue's check-ins from `startAt` on. Whole finished days cost one read each, so only the
 * records before the first of them and after the last are read.
 */
export async function loadCheckIns(
  { reader, refs }: VenueContext,
  startAt: EpochMs,
): Promise<CheckIn[]> {
  const days = await reader.query(
    refs.dailyStats.where('startAt', '>=', startAt).orderBy('startAt'),
  );
  const [firstDay] = days;
  const [earlierRecords, laterRecords] = await Promise.all([
    firstDay
      ? reader.query(
          whereInRange(refs.attendance, 'checkInAt', { startAt, endAt: firstDay.startAt }),
        )
      : [],
    reader.query(refs.attendance.where('checkInAt', '>=', days.at(-1)?.endAt ?? startAt)),
  ]);
  return [...earlierRecords, ...days.flatMap(getDayCheckIns), ...laterRecords];
}
