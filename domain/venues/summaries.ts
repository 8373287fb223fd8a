import { formatCount } from '../text/format';

import { ZERO_VENUE_COUNTERS } from './rules';
import type { VenueCounters } from './types';

const COUNTER_NAMES = Object.keys(ZERO_VENUE_COUNTERS) as (keyof VenueCounters)[];

export function sumVenueCounters(summaries: readonly VenueCounters[]): VenueCounters {
  const totals = { ...ZERO_VENUE_COUNTERS };
  for (const summary of summaries) {
    for (const counterName of COUNTER_NAMES) totals[counterName] += summary[counterName];
  }
  return totals;
}

/** The share of the open tables' seats that are in use, from 0 to 1. */
export function getOccupancyRatio({ seatedCount, seatCapacity }: VenueCounters): number {
  return seatCapacity === 0 ? 0 : seatedCount / seatCapacity;
}

/** The counters as a screen reader speaks them. */
export function formatVenueCounters(counters: VenueCounters): string {
  return [
    `${counters.openTableCount} of ${formatCount(counters.tableCount, 'table')} open`,
    `${counters.seatedCount} seated`,
    `${counters.waitingCount} waiting`,
    `${formatCount(counters.dealerCount, 'dealer')} on duty`,
    ...(counters.openRequestCount > 0 ? [formatCount(counters.openRequestCount, 'request')] : []),
  ].join(', ');
}
