import { TZDate } from '@date-fns/tz';

import type { Attendance } from '../attendance/types';
import type { FloorRequest } from '../floorRequests/types';
import type { SeatSession } from '../seating/types';
import { getGameKey } from '../tables/games';
import type { GameStakes, TableSession } from '../tables/types';
import { MINUTE_MS, type EpochMs, type TimeRange } from '../time/types';
import type { WaitlistEntry } from '../waitlist/types';

import { mapHours, mergeRows, sumBy } from './sums';
import type {
  AttendanceStats,
  BusinessDay,
  DailyStats,
  DealerStats,
  GameStats,
  HistoryRecords,
  RequestStats,
  TableStats,
  TableSums,
  WaitSums,
} from './types';
import { serializeVisitGuestIds } from './visits';

/** Every UTC offset and daylight-saving shift is a multiple of this, so a slice lies in one hour. */
const SLICE_MS = 15 * MINUTE_MS;

const ZERO_TABLE_SUMS: TableSums = { openMs: 0, offeredSeatMs: 0, occupiedSeatMs: 0 };
const ZERO_WAIT_SUMS: WaitSums = { waitMs: 0, seatedEntryCount: 0, abandonedEntryCount: 0 };

interface Interval {
  startedAt: EpochMs;
  endedAt: EpochMs | null;
}

export function isTimeInRange(time: EpochMs | null, range: TimeRange): time is EpochMs {
  return time !== null && range.startAt <= time && time < range.endAt;
}

/** An interval that is still open runs to the end of `range`. */
function getOverlapMs({ startedAt, endedAt }: Interval, range: TimeRange): number {
  const overlapEnd = Math.min(endedAt ?? range.endAt, range.endAt);
  return Math.max(0, overlapEnd - Math.max(startedAt, range.startAt));
}

function selectOverlapping<Item extends Interval>(items: Item[], range: TimeRange): Item[] {
  return items
    .filter((item) => getOverlapMs(item, range) > 0)
    .sort((first, second) => first.startedAt - second.startedAt);
}

function getClockHour(time: EpochMs, timeZone: string): number {
  return new TZDate(time, timeZone).getHours();
}

export function computeAttendanceStats(
  day: BusinessDay,
  attendance: readonly Attendance[],
): AttendanceStats {
  const visits = attendance.filter(
    (visit) => !visit.isVoided && isTimeInRange(visit.checkInAt, day),
  );
  const checkInHours = visits.map((visit) => getClockHour(visit.checkInAt, day.timeZone));
  return {
    checkInCount: visits.length,
    newGuestCount: visits.filter((visit) => visit.isFirstVisit).length,
    visitGuestIds: serializeVisitGuestIds(visits.map((visit) => visit.guestId)),
    checkInCountsByHour: mapHours((hour) => checkInHours.filter((value) => value === hour).length),
  };
}

function getOpenSums(session: TableSession, range: TimeRange): TableSums {
  const openMs = getOverlapMs(session, range);
  return { ...ZERO_TABLE_SUMS, openMs, offeredSeatMs: openMs * session.maxSeats };
}

function getOccupiedSums(session: SeatSession, range: TimeRange): TableSums {
  return { ...ZERO_TABLE_SUMS, occupiedSeatMs: getOverlapMs(session, range) };
}

/** Null for an entry that ended in neither way: the guest took another game, or never arrived. */
function getWaitSums(entry: WaitlistEntry): WaitSums | null {
  if (entry.seatedAt !== null)
    return { ...ZERO_WAIT_SUMS, waitMs: entry.seatedAt - entry.createdAt, seatedEntryCount: 1 };
  const isAbandoned = entry.status === 'removed' && entry.arrivalDeadlineAt === null;
  return isAbandoned ? { ...ZERO_WAIT_SUMS, abandonedEntryCount: 1 } : null;
}

function createGameRow({ game, stakesLabel }: GameStakes, sums: TableSums | WaitSums): GameStats {
  return { game, stakesLabel, ...ZERO_TABLE_SUMS, ...ZERO_WAIT_SUMS, ...sums };
}

function computeGameStats(records: HistoryRecords, elapsed: TimeRange): GameStats[] {
  const rows = [
    ...records.tableSessions.map((session) =>
      createGameRow(session, getOpenSums(session, elapsed)),
    ),
    ...records.seatSessions.map((session) =>
      createGameRow(session, getOccupiedSums(session, elapsed)),
    ),
    ...records.waitlistEntries.flatMap((entry) => {
      const sums = getWaitSums(entry);
      return sums ? createGameRow(entry, sums) : [];
    }),
  ];
  return mergeRows(rows, getGameKey);
}

function computeTableStats(records: HistoryRecords, elapsed: TimeRange): TableStats[] {
  // Table sessions come last, so that a table takes the label of its latest session.
  const rows = [
    ...records.seatSessions.map((session) => ({
      tableId: session.tableId,
      tableLabel: '',
      ...getOccupiedSums(session, elapsed),
    })),
    ...records.tableSessions.map((session) => ({
      tableId: session.tableId,
      tableLabel: session.tableLabel,
      ...getOpenSums(session, elapsed),
    })),
  ];
  return mergeRows(rows, (row) => row.tableId);
}

function computeDealerStats(
  records: HistoryRecords,
  day: TimeRange,
  elapsed: TimeRange,
): DealerStats[] {
  const rows = [
    ...records.dealerShifts.map(({ userId, clockOnAt, clockOffAt }) => ({
      userId,
      shiftMs: getOverlapMs({ startedAt: clockOnAt, endedAt: clockOffAt }, elapsed),
      assignmentMs: 0,
      assignmentCount: 0,
    })),
    ...records.dealerAssignments.map((assignment) => ({
      userId: assignment.userId,
      shiftMs: 0,
      assignmentMs: getOverlapMs(assignment, elapsed),
      assignmentCount: isTimeInRange(assignment.startedAt, day) ? 1 : 0,
    })),
  ];
  return mergeRows(rows, (row) => row.userId).filter(
    (row) => row.shiftMs + row.assignmentCount > 0,
  );
}

function getResponseTime(request: FloorRequest): EpochMs | null {
  return request.acknowledgedAt ?? (request.resolution === 'handled' ? request.resolvedAt : null);
}

function computeRequestStats(requests: FloorRequest[], day: TimeRange): RequestStats[] {
  const rows = requests.flatMap((request) => {
    const respondedAt = getResponseTime(request);
    if (!isTimeInRange(respondedAt, day)) return [];
    return {
      type: request.type,
      responseMs: respondedAt - request.createdAt,
      answeredRequestCount: 1,
    };
  });
  return mergeRows(rows, (row) => row.type);
}

function getSlicesByHour(range: TimeRange, timeZone: string): TimeRange[][] {
  const slicesByHour = mapHours((): TimeRange[] => []);
  for (let startAt = range.startAt; startAt < range.endAt; startAt += SLICE_MS) {
    const endAt = Math.min(startAt + SLICE_MS, range.endAt);
    slicesByHour[getClockHour(startAt, timeZone)]?.push({ startAt, endAt });
  }
  return slicesByHour;
}

/** Intervals are cut to the day, and to `now` in the current day. Events count on the day they happen. */
export function computeDailyStats(
  venueId: string,
  day: BusinessDay,
  history: HistoryRecords,
  now: EpochMs,
): DailyStats {
  const elapsed = { startAt: day.startAt, endAt: Math.min(day.endAt, now) };
  const records = {
    ...history,
    tableSessions: selectOverlapping(history.tableSessions, elapsed),
    seatSessions: selectOverlapping(history.seatSessions, elapsed),
    waitlistEntries: history.waitlistEntries.filter((entry) => isTimeInRange(entry.closedAt, day)),
  };
  const slicesByHour = getSlicesByHour(elapsed, day.timeZone);
  return {
    id: day.businessDate,
    venueId,
    ...day,
    ...computeAttendanceStats(day, records.attendance),
    games: computeGameStats(records, elapsed),
    tables: computeTableStats(records, elapsed),
    dealers: computeDealerStats(records, day, elapsed),
    requests: computeRequestStats(records.floorRequests, day),
    occupiedSeatMsByHour: slicesByHour.map((slices) =>
      sumBy(slices, (slice) =>
        sumBy(records.seatSessions, (session) => getOverlapMs(session, slice)),
      ),
    ),
    elapsedMsByHour: slicesByHour.map((slices) =>
      sumBy(slices, (slice) => slice.endAt - slice.startAt),
    ),
  };
}
