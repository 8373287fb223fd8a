import { ZERO_VENUE_COUNTERS } from './rules';
import { getOccupancyRatio, sumVenueCounters } from './summaries';

describe('sumVenueCounters', () => {
  it('adds each counter over the venues', () => {
    const totals = sumVenueCounters([
      { ...ZERO_VENUE_COUNTERS, seatedCount: 69, dealerCount: 11 },
      { ...ZERO_VENUE_COUNTERS, seatedCount: 32, waitingCount: 2 },
    ]);

    expect(totals).toMatchObject({ seatedCount: 101, dealerCount: 11, waitingCount: 2 });
  });
});

describe('getOccupancyRatio', () => {
  it('divides the seated guests by the seats of open tables', () => {
    expect(getOccupancyRatio({ ...ZERO_VENUE_COUNTERS, seatedCount: 9, seatCapacity: 18 })).toBe(
      0.5,
    );
  });

  it('is zero without an open table', () => {
    expect(getOccupancyRatio(ZERO_VENUE_COUNTERS)).toBe(0);
  });
});
