import { computeDailyStats } from '@floorcall/domain/insights/dailyStats';
import type { BusinessDay, DailyStats, HistoryRecords } from '@floorcall/domain/insights/types';
import type { TimeRange } from '@floorcall/domain/time/types';
import type { Query } from 'firebase-admin/firestore';

import type { DocumentReader } from '../database/DocumentReader';
import type { VenueContext } from '../pipeline/context';

export function whereInRange<Data>(
  query: Query<Data>,
  field: keyof Data & string,
  range: TimeRange,
): Query<Data> {
  return query.where(field, '>=', range.startAt).where(field, '<', range.endAt);
}

/** A record that changes between two queries can match both. The later result is kept. */
function removeDuplicates<Data extends { id: string }>(documents: Data[]): Data[] {
  return [...new Map(documents.map((document) => [document.id, document])).values()];
}

/** Intervals that are open, or that ended since the range began. */
async function loadIntervals<Data extends { id: string }>(
  reader: DocumentReader,
  query: Query<Data>,
  endField: keyof Data & string,
  range: TimeRange,
): Promise<Data[]> {
  // In this order, an interval that ends between the two queries is found by both, not by neither.
  const openIntervals = await reader.query(query.where(endField, '==', null));
  const endedIntervals = await reader.query(query.where(endField, '>=', range.startAt));
  return removeDuplicates([...openIntervals, ...endedIntervals]);
}

async function loadHistoryRecords(
  { reader, refs }: VenueContext,
  range: TimeRange,
  floorReader: DocumentReader,
): Promise<HistoryRecords> {
  const [
    attendance,
    tableSessions,
    seatSessions,
    waitlistEntries,
    dealerShifts,
    dealerAssignments,
    acknowledgedRequests,
    resolvedRequests,
  ] = await Promise.all([
    reader.query(whereInRange(refs.attendance, 'checkInAt', range)),
    loadIntervals(floorReader, refs.tableSessions, 'endedAt', range),
    loadIntervals(floorReader, refs.seatSessions, 'endedAt', range),
    floorReader.query(whereInRange(refs.waitlist, 'closedAt', range)),
    loadIntervals(floorReader, refs.dealerShifts, 'clockOffAt', range),
    loadIntervals(floorReader, refs.dealerAssignments, 'endedAt', range),
    floorReader.query(whereInRange(refs.floorRequests, 'acknowledgedAt', range)),
    floorReader.query(whereInRange(refs.floorRequests, 'resolvedAt', range)),
  ]);
  return {
    attendance,
    tableSessions,
    seatSessions,
    waitlistEntries,
    dealerShifts,
    dealerAssignments,
    floorRequests: removeDuplicates([...acknowledgedRequests, ...resolvedRequests]),
  };
}

/**
 * Computes consecutive `days` from their records. Attendance is read through the context, since
 * a manager can still amend it; a transaction passes a lock-free `floorReader` for the rest.
 */
export async function computeDays(
  context: VenueContext,
  days: readonly BusinessDay[],
  floorReader: DocumentReader = context.reader,
): Promise<DailyStats[]> {
  const [firstDay] = days;
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) return [];
  const range = { startAt: firstDay.startAt, endAt: lastDay.endAt };
  const records = await loadHistoryRecords(context, range, floorReader);
  return days.map((day) => computeDailyStats(context.venue.id, day, records, context.now));
}
