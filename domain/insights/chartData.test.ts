import fc from 'fast-check';

import { getAttendanceChart, getAxisValues, getHeatRows } from './chartData';
import { getRangeDates, getRangeEndingOn } from './periods';
import { mapHours } from './sums';

function createChart(dayCount: number) {
  const days = getRangeDates(getRangeEndingOn('2027-01-09', dayCount)).map((businessDate) => ({
    businessDate,
    checkInCount: 10,
    guestCount: 8,
  }));
  return getAttendanceChart({ days, checkInCountsByHour: mapHours((hour) => hour) });
}

describe('getAttendanceChart', () => {
  it('shows one day by the hour, from 06:00', () => {
    expect(createChart(1).bars[0]).toEqual({
      value: 6,
      axisLabel: '6 AM',
      description: '6 AM to 7 AM · 6 check-ins',
    });
  });

  it('labels a week by weekday', () => {
    expect(createChart(7).bars.at(-1)).toEqual({
      value: 10,
      axisLabel: 'Sat',
      description: 'Sat, Jan 9 · 10 check-ins · 8 guests',
    });
  });

  it('groups 366 days into weeks, of which only the first is short', () => {
    expect(createChart(366).bars.map((bar) => bar.value)).toEqual([20, ...Array(52).fill(70)]);
  });
});

describe('getAxisValues', () => {
  it.each([
    [0, [0, 1]],
    [3, [0, 1, 2, 3]],
    [87, [0, 20, 40, 60, 80]],
    [260, [0, 100, 200]],
  ])('gives round values up to %d', (maxValue, expectedValues) => {
    expect(getAxisValues(maxValue)).toEqual(expectedValues);
  });

  it('gives two to five whole values within any maximum', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1_000_000 }), (maxValue) => {
        const values = getAxisValues(maxValue);
        return (
          values.length >= 2 &&
          values.length <= 5 &&
          values.every((value) => Number.isInteger(value) && value <= maxValue)
        );
      }),
    );
  });
});

describe('getHeatRows', () => {
  it('leaves out the weekdays that the range lacks', () => {
    const averages = Array.from({ length: 7 }, (_value, weekday) =>
      mapHours(() => (weekday === 2 ? 0 : null)),
    );

    expect(getHeatRows(averages).map((row) => row.label)).toEqual(['Tue']);
  });
});
