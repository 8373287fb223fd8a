import type { FloorRequestType } from '@floorcall/domain/floorRequests/types';
import type { BusinessDay, HistoryRecords } from '@floorcall/domain/insights/types';
import type { SeatSession } from '@floorcall/domain/seating/types';
import type { TableSession } from '@floorcall/domain/tables/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@floorcall/domain/time/types';
import { parseISO } from 'date-fns';

import type { Random } from './random';

/** Attendance against the week's average, from Sunday to Saturday. */
const WEEKDAY_FACTORS = [1.05, 0.7, 0.68, 0.8, 0.92, 1.35, 1.5];
const VISITS_PER_TABLE = 12;
const ASSIGNMENT_MS = 30 * MINUTE_MS;
const REQUEST_TYPES: FloorRequestType[] = [
  'callFloor',
  'chips',
  'playerChange',
  'callFloor',
  'break',
];

export type SyntheticTable = Pick<
  TableSession,
  'tableId' | 'tableLabel' | 'game' | 'stakesLabel' | 'maxSeats'
>;

export interface SyntheticVenue {
  venueId: string;
  /** Check-ins on an average day. A guest comes at most once a day, so `guestIds` caps it. */
  attendanceLevel: number;
  /** The earlier in the list, the more often a guest comes. */
  guestIds: string[];
  /** In the order in which they open as the room fills. */
  tables: SyntheticTable[];
  dealerUserIds: string[];
  recordedBy: string;
}

type Closed<Session> = Session & { endedAt: number };

interface DayContext {
  venueId: string;
  recordedBy: string;
  day: BusinessDay;
  random: Random;
  records: HistoryRecords;
}

function getDuration(random: Random, min: number, max: number, unitMs: number): number {
  return Math.round(random.getNumber(min, max) * unitMs);
}

function drawGuests(guestIds: string[], guestCount: number, random: Random): string[] {
  return guestIds
    .map((guestId, index) => ({
      guestId,
      rank: random.getNumber(0, 0.9 + (2 * index) / guestIds.length),
    }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, guestCount)
    .map(({ guestId }) => guestId);
}

function addVisit(
  { venueId, recordedBy, day, random, records }: DayContext,
  session: Closed<SeatSession>,
): void {
  const { id, guestId, game, stakesLabel, startedAt, endedAt } = session;
  const hasWaited = random.getBoolean(0.5);
  const checkInAt =
    startedAt -
    (hasWaited ? getDuration(random, 3, 18 + (game === 'holdem' ? 6 : 14), MINUTE_MS) : 0);
  const isFlagged = random.getBoolean(0.035);
  records.seatSessions.push(session);
  records.attendance.push({
    id,
    venueId,
    guestId,
    checkInAt,
    checkOutAt: isFlagged ? day.endAt : endedAt,
    recordedBy,
    isFlagged,
    isFirstVisit: false,
    isVoided: false,
    amendment: null,
  });
  if (!hasWaited) return;
  const isAbandoned = random.getBoolean(0.09);
  records.waitlistEntries.push({
    id,
    venueId,
    guestId,
    game,
    stakesLabel,
    position: checkInAt,
    status: isAbandoned ? 'removed' : 'seated',
    source: 'floor',
    createdAt: checkInAt,
    calledAt: null,
    arrivalDeadlineAt: null,
    seatedAt: isAbandoned ? null : startedAt,
    removalReason: isAbandoned ? 'removed' : null,
    closedAt: startedAt,
  });
}

/** Each seat's guests take turns in equal shares of the table's time, with gaps between them. */
function addPlayers(context: DayContext, table: Closed<TableSession>, guestIds: string[]): void {
  const { venueId, tableId, game, stakesLabel, maxSeats } = table;
  for (const [index, guestId] of guestIds.entries()) {
    const seatIndex = index % maxSeats;
    const shareMs =
      (table.endedAt - table.startedAt) / Math.ceil((guestIds.length - seatIndex) / maxSeats);
    const shareStart = table.startedAt + Math.round(shareMs * Math.floor(index / maxSeats));
    addVisit(context, {
      id: `${table.id}-${index}`,
      venueId,
      guestId,
      tableId,
      seatNo: seatIndex + 1,
      game,
      stakesLabel,
      startedAt: shareStart + getDuration(context.random, 0, 0.17, shareMs),
      endedAt: shareStart + getDuration(context.random, 0.8, 0.99, shareMs),
    });
  }
}

/** One dealer stays with the table, and has a break after every three assignments. */
function addDealer(
  { venueId, random, records }: DayContext,
  table: Closed<TableSession>,
  userId: string,
): void {
  const { id, tableId, tableLabel, startedAt, endedAt } = table;
  records.dealerShifts.push({
    id,
    venueId,
    userId,
    displayName: null,
    clockOnAt: startedAt,
    clockOffAt: endedAt,
    tableId: null,
    assignmentId: null,
    isOnBreak: false,
    isBreakNext: false,
    breakStep: null,
    since: endedAt,
    consecutiveAssignmentCount: 0,
    nextTableLabel: null,
  });
  for (let index = 0; startedAt + (index + 1) * ASSIGNMENT_MS <= endedAt; index += 1) {
    if (index % 4 === 3) continue;
    const time = startedAt + index * ASSIGNMENT_MS;
    const assignment = { id: `${id}-${index}`, venueId, tableId };
    records.dealerAssignments.push({
      ...assignment,
      userId,
      shiftId: id,
      startedAt: time,
      endedAt: time + ASSIGNMENT_MS,
    });
    if (!random.getBoolean(0.25)) continue;
    const acknowledgedAt = time + getDuration(random, 12, 95, SECOND_MS);
    records.floorRequests.push({
      ...assignment,
      tableLabel,
      raisedBy: userId,
      type: REQUEST_TYPES[index % REQUEST_TYPES.length] ?? 'other',
      note: '',
      seatNo: null,
      guestId: null,
      status: 'resolved',
      createdAt: time,
      acknowledgedAt,
      acknowledgedBy: null,
      acknowledgedByName: null,
      resolvedAt: acknowledgedAt + MINUTE_MS,
      resolution: 'handled',
    });
  }
}

export function createEmptyRecords(): HistoryRecords {
  return {
    attendance: [],
    tableSessions: [],
    seatSessions: [],
    waitlistEntries: [],
    dealerShifts: [],
    dealerAssignments: [],
    floorRequests: [],
  };
}

/** The records of a finished day. `isFirstVisit` is false throughout, since it depends on other days. */
export function createSyntheticDay(
  venue: SyntheticVenue,
  day: BusinessDay,
  random: Random,
): HistoryRecords {
  const { venueId, recordedBy, dealerUserIds } = venue;
  const date = parseISO(day.businessDate);
  const weekdayFactor = WEEKDAY_FACTORS[date.getDay()] ?? 1;
  const visitCount = Math.round(venue.attendanceLevel * weekdayFactor * random.getNumber(0.9, 1.1));
  const guestIds = drawGuests(venue.guestIds, visitCount, random);
  const tables = venue.tables.slice(0, Math.ceil(guestIds.length / VISITS_PER_TABLE));
  const context = { venueId, recordedBy, day, random, records: createEmptyRecords() };

  for (const [index, table] of tables.entries()) {
    // In hours since 06:00: the first table runs from about 13:00 to 01:00, the last through the peak.
    const lateness = index / tables.length;
    const openHour = 8.2 - weekdayFactor + lateness * 6;
    const closeHour = 16.4 + weekdayFactor * 2.6 - lateness * 2.2;
    const session = {
      id: `${day.businessDate}-${index}`,
      venueId,
      ...table,
      startedAt: day.startAt + getDuration(random, openHour - 0.6, openHour + 0.6, HOUR_MS),
      endedAt: day.startAt + getDuration(random, closeHour - 0.6, closeHour + 0.6, HOUR_MS),
    };
    context.records.tableSessions.push(session);
    addPlayers(
      context,
      session,
      guestIds.filter((_guestId, guestIndex) => guestIndex % tables.length === index),
    );
    const dealerUserId = dealerUserIds[(index + date.getDate() * 2) % dealerUserIds.length];
    if (dealerUserId && index < dealerUserIds.length) addDealer(context, session, dealerUserId);
  }
  return context.records;
}
