import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/types';

import { formatDateRange, formatHours, formatResponse, formatWait } from './format';

describe('the formats of Insights', () => {
  it.each([
    [0.25, '15 min'],
    [4.54, '4.5 h'],
    [1249.6, '1,250 h'],
  ])('shows %d hours as %s', (hourCount, expectedText) => {
    expect(formatHours(hourCount * HOUR_MS)).toBe(expectedText);
  });

  it('rounds a wait to the nearest minute', () => {
    expect(formatWait(13.6 * MINUTE_MS)).toBe('14 min');
  });

  it.each([
    [48, '48 s'],
    [59.7, '1 min'],
    [72, '1 min 12 s'],
    [725, '12 min'],
  ])('shows a response of %d seconds as %s', (secondCount, expectedText) => {
    expect(formatResponse(secondCount * SECOND_MS)).toBe(expectedText);
  });

  it.each([
    ['2027-01-09', 'Jan 9'],
    ['2027-01-03', 'Jan 3–9'],
    ['2026-12-27', 'Dec 27–Jan 9'],
    ['2026-01-09', 'Jan 9, 2026–Jan 9, 2027'],
  ])('shows the range from %s as %s', (startDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate: '2027-01-09' })).toBe(expectedText);
  });
});
