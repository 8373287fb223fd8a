import { GAME_LABELS } from '../tables/games';
import { GAMES } from '../tables/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type CalendarDate } from '../time/types';

import { formatCsv, formatCsvTime } from './csv';
import { getRangeDates } from './periods';
import { sumBy } from './sums';
import {
  computeTotals,
  countReturningGuests,
  getAverageResponseMs,
  getAverageWaitMs,
  getOccupancy,
} from './totals';
import type { DailyStats, DateRange, DealerStats, RegisterRecord, Totals } from './types';

const PERCENT = 0.01;

/** `value` in multiples of `unit`, to two decimals. */
function convertToUnit(value: number | null, unit: number): number | null {
  return value === null ? null : Math.round((value / unit) * 100) / 100;
}

export function formatDailyFiguresCsv(days: readonly DailyStats[], range: DateRange): string {
  const rows = getRangeDates(range).map((businessDate) => {
    const stats = days.filter((day) => day.businessDate === businessDate);
    return { businessDate, games: stats.flatMap((day) => day.games), ...computeTotals(stats) };
  });
  type Row = Totals & Pick<DailyStats, 'businessDate' | 'games'>;
  return formatCsv<Row>(
    [
      { header: 'Day', getCell: (row) => row.businessDate },
      { header: 'Check-ins', getCell: (row) => row.checkInCount },
      { header: 'Guests', getCell: (row) => row.guestCount },
      { header: 'New guests', getCell: (row) => row.newGuestCount },
      { header: 'Returning guests', getCell: countReturningGuests },
      { header: 'Table hours', getCell: (row) => convertToUnit(row.openMs, HOUR_MS) },
      ...GAMES.map((game) => ({
        header: `${GAME_LABELS[game]} hours`,
        getCell: (row: Row) =>
          convertToUnit(
            sumBy(row.games, (stats) => (stats.game === game ? stats.openMs : 0)),
            HOUR_MS,
          ),
      })),
      { header: 'Seat hours offered', getCell: (row) => convertToUnit(row.offeredSeatMs, HOUR_MS) },
      {
        header: 'Seat hours occupied',
        getCell: (row) => convertToUnit(row.occupiedSeatMs, HOUR_MS),
      },
      { header: 'Occupancy (%)', getCell: (row) => convertToUnit(getOccupancy(row), PERCENT) },
      { header: 'Seated from a list', getCell: (row) => row.seatedEntryCount },
      {
        header: 'Average wait (min)',
        getCell: (row) => convertToUnit(getAverageWaitMs(row), MINUTE_MS),
      },
      { header: 'Walk-aways', getCell: (row) => row.abandonedEntryCount },
      { header: 'Requests answered', getCell: (row) => row.answeredRequestCount },
      {
        header: 'Average response (s)',
        getCell: (row) => convertToUnit(getAverageResponseMs(row), SECOND_MS),
      },
      { header: 'Dealer hours', getCell: (row) => convertToUnit(row.shiftMs, HOUR_MS) },
    ],
    rows,
  );
}

/** One row per dealer and day. */
export function formatDealerHoursCsv(
  days: readonly DailyStats[],
  getStaffName: (userId: string) => string,
): string {
  const rows = days.flatMap(({ businessDate, dealers }) =>
    dealers
      .map((dealer) => ({ businessDate, name: getStaffName(dealer.userId), ...dealer }))
      .sort((first, second) => first.name.localeCompare(second.name)),
  );
  return formatCsv<DealerStats & { businessDate: CalendarDate; name: string }>(
    [
      { header: 'Day', getCell: (row) => row.businessDate },
      { header: 'Dealer', getCell: (row) => row.name },
      { header: 'Hours on duty', getCell: (row) => convertToUnit(row.shiftMs, HOUR_MS) },
      { header: 'Hours dealing', getCell: (row) => convertToUnit(row.assignmentMs, HOUR_MS) },
      { header: 'Downs', getCell: (row) => row.assignmentCount },
    ],
    rows,
  );
}

function getRecordStatus(record: RegisterRecord): string {
  if (record.isVoided) return 'Voided';
  if (record.amendment) return 'Corrected';
  if (record.isFlagged) return 'Closed at cutoff';
  return record.checkOutAt === null ? 'Checked in' : 'Checked out';
}

export function formatAttendanceCsv(records: readonly RegisterRecord[], timeZone: string): string {
  return formatCsv<RegisterRecord>(
    [
      { header: 'Guest', getCell: (record) => record.guestName },
      { header: 'Member number', getCell: (record) => ({ identifier: record.memberNo }) },
      { header: 'Check-in', getCell: (record) => formatCsvTime(record.checkInAt, timeZone) },
      { header: 'Check-out', getCell: (record) => formatCsvTime(record.checkOutAt, timeZone) },
      { header: 'Status', getCell: getRecordStatus },
      { header: 'First visit', getCell: (record) => (record.isFirstVisit ? 'Yes' : 'No') },
      { header: 'Recorded by', getCell: (record) => record.recordedByName },
      { header: 'Amended by', getCell: (record) => record.amendedByName },
      { header: 'Reason', getCell: (record) => record.amendment?.reason ?? null },
    ],
    records,
  );
}
