import type { Attendance } from '../attendance/types';
import type { DealerAssignment, DealerShift } from '../dealers/types';
import type { FloorRequest, FloorRequestType } from '../floorRequests/types';
import type { SeatSession } from '../seating/types';
import type { GameStakes, TableSession } from '../tables/types';
import type { CalendarDate, TimeRange } from '../time/types';
import type { WaitlistEntry } from '../waitlist/types';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Either the last `dayCount` business days, today included, or both dates. */
export interface Period extends Partial<DateRange> {
  dayCount?: number;
}

/** Starts where the previous day ended, also when the venue's time zone changed in between. */
export interface BusinessDay extends TimeRange {
  businessDate: CalendarDate;
  timeZone: string;
}

/** The records that figures come from. Records outside the day in question are ignored. */
export interface HistoryRecords {
  attendance: Attendance[];
  tableSessions: TableSession[];
  seatSessions: SeatSession[];
  waitlistEntries: WaitlistEntry[];
  dealerShifts: DealerShift[];
  dealerAssignments: DealerAssignment[];
  floorRequests: FloorRequest[];
}

// Every figure is a sum, so that days and venues can be added before an average is taken.

export interface TableSums {
  openMs: number;
  offeredSeatMs: number;
  occupiedSeatMs: number;
}

export interface WaitSums {
  waitMs: number;
  seatedEntryCount: number;
  abandonedEntryCount: number;
}

export interface ResponseSums {
  responseMs: number;
  answeredRequestCount: number;
}

export interface GameStats extends GameStakes, TableSums, WaitSums {}

export interface TableStats extends TableSums {
  tableId: string;
  tableLabel: string;
}

export interface DealerStats {
  userId: string;
  shiftMs: number;
  assignmentMs: number;
  assignmentCount: number;
}

export interface RequestStats extends ResponseSums {
  type: FloorRequestType;
}

export interface AttendanceStats {
  checkInCount: number;
  newGuestCount: number;
  /**
   * The guest of each check-in, since distinct guests cannot be summed over days. It is one string
   * because Firestore decodes a map or an array many times slower. `getVisitGuestIds` reads it.
   */
  visitGuestIds?: string;
  /** The earlier form of `visitGuestIds`, read only from a stored day that lacks that field. */
  visitCountsByGuestId?: Record<string, number>;
  /** By the hour on the venue's clock, 0 to 23. */
  checkInCountsByHour: number[];
}

/** One business day. A finished one is stored with `businessDate` as its id. */
export interface DailyStats extends BusinessDay, AttendanceStats {
  id: string;
  venueId: string;
  games: GameStats[];
  tables: TableStats[];
  dealers: DealerStats[];
  requests: RequestStats[];
  occupiedSeatMsByHour: number[];
  /** One hour each, except on a daylight-saving day and in the part of today still to come. */
  elapsedMsByHour: number[];
}

export interface Totals extends TableSums, WaitSums, ResponseSums {
  checkInCount: number;
  guestCount: number;
  newGuestCount: number;
  shiftMs: number;
}

export interface DayAttendance {
  businessDate: CalendarDate;
  checkInCount: number;
  guestCount: number;
}

/** What the Insights of one venue and of an organization have in common. */
export interface InsightsSummary {
  range: DateRange;
  totals: Totals;
  /** For the same number of days, ending the day before the range starts. */
  previousTotals: Totals;
  /** Without today, whose sums are still growing. */
  finishedTotals: Totals;
  /** For as many days as `finishedTotals`, from the start of the previous range. */
  previousFinishedTotals: Totals;
  /** False if a venue was created during the previous range, which makes counts incomparable. */
  isPreviousRangeComplete: boolean;
  /** One item for every date of `range`. */
  days: DayAttendance[];
  checkInCountsByHour: number[];
  games: GameStats[];
}

export interface FrequentGuest {
  guestId: string;
  name: string;
  visitCount: number;
}

export interface Insights extends InsightsSummary {
  /** The venue's current business date. */
  today: CalendarDate;
  tables: TableStats[];
  dealers: (DealerStats & { name: string })[];
  requests: RequestStats[];
  frequentGuests: FrequentGuest[];
  /** Average seated players by weekday (0 is Sunday), then hour. Null where the range has no such hour. */
  seatedAverages: (number | null)[][];
}

export interface VenueTotals {
  venueId: string;
  name: string;
  totals: Totals;
}

export interface OrganizationInsights extends InsightsSummary {
  venues: VenueTotals[];
}

/** An attendance record with its names resolved. */
export interface RegisterRecord extends Attendance {
  guestName: string;
  /** Empty for an erased guest. */
  memberNo: string;
  recordedByName: string;
  amendedByName: string | null;
}

export interface AttendanceRegister {
  businessDate: CalendarDate;
  today: CalendarDate;
  /** The latest check-in first. */
  records: RegisterRecord[];
}

export const REPORTS = ['dailyFigures', 'attendance', 'dealerHours'] as const;
export type Report = (typeof REPORTS)[number];

export interface CsvFile {
  name: string;
  content: string;
}
