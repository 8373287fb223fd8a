import { getGuestName, getStaffName } from '@floorcall/domain/activity/names';
import type { Attendance } from '@floorcall/domain/attendance/types';
import { closeIfOverdue } from '@floorcall/domain/insights/amendments';
import type { RegisterRecord } from '@floorcall/domain/insights/types';
import type { TimeRange } from '@floorcall/domain/time/types';
import type { Query } from 'firebase-admin/firestore';

import { loadDirectory } from '../activity/activityReads';
import type { VenueContext } from '../pipeline/context';

import { whereInRange } from './historyReads';

/** The earliest check-in first. */
export function createAttendanceQuery({ refs }: VenueContext, range: TimeRange): Query<Attendance> {
  return whereInRange(refs.attendance, 'checkInAt', range).orderBy('checkInAt');
}

export async function loadRegisterRecords(
  context: VenueContext,
  range: TimeRange,
): Promise<RegisterRecord[]> {
  const records = await context.reader.query(createAttendanceQuery(context, range));
  const directory = await loadDirectory(context, {
    userIds: records.flatMap(({ recordedBy, amendment }) => [
      recordedBy,
      amendment?.amendedBy ?? recordedBy,
    ]),
    guestIds: records.map((record) => record.guestId),
  });
  return records.map((record) => ({
    ...closeIfOverdue(record, context.venue.timeZone, context.now),
    guestName: getGuestName(directory, record.guestId),
    memberNo: directory.guests.get(record.guestId)?.memberNo ?? '',
    recordedByName: getStaffName(directory, record.recordedBy),
    amendedByName: record.amendment && getStaffName(directory, record.amendment.amendedBy),
  }));
}
