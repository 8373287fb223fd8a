import { MINUTE_MS } from '../time/types';

import { getOccupancyChange, getTotalChange, getWaitChange } from './changes';
import { summarizeRange } from './summaries';

function createSummary(totals, previousTotals, isPreviousRangeComplete = true) {
  const summary = summarizeRange([], { startDate: '2027-01-03', endDate: '2027-01-09' });
  return {
    ...summary,
    isPreviousRangeComplete,
    totals: { ...summary.totals, ...totals },
    previousTotals: { ...summary.totals, ...previousTotals },
    finishedTotals: { ...summary.totals, ...totals },
    previousFinishedTotals: { ...summary.totals, ...previousTotals },
  };
}

describe('changes from the previous range', () => {
  it('gives occupancy in points', () => {
    const summary = createSummary(
      { occupiedSeatMs: 82, offeredSeatMs: 100 },
      { occupiedSeatMs: 39, offeredSeatMs: 50 },
    );

    expect(getOccupancyChange(summary)).toEqual({ amount: 4, unit: 'points', isImprovement: true });
  });

  it('takes a shorter wait as an improvement', () => {
    const summary = createSummary(
      { waitMs: 28 * MINUTE_MS, seatedEntryCount: 2 },
      { waitMs: 17 * MINUTE_MS, seatedEntryCount: 1 },
    );

    expect(getWaitChange(summary)).toEqual({ amount: -3, unit: 'minutes', isImprovement: true });
  });

  it('gives a total in percent', () => {
    const summary = createSummary({ checkInCount: 90 }, { checkInCount: 120 });

    expect(getTotalChange(summary, 'checkInCount')).toEqual({
      amount: -25,
      unit: 'percent',
      isImprovement: false,
    });
  });

  it('compares no average with a range that has none', () => {
    expect(getOccupancyChange(createSummary({ offeredSeatMs: 100 }, {}))).toBeNull();
  });

  it('compares no total with a range during which the venue was created', () => {
    expect(
      getTotalChange(
        createSummary({ checkInCount: 900 }, { checkInCount: 30 }, false),
        'checkInCount',
      ),
    ).toBeNull();
  });
});
