import { formatClockTime, formatDuration, formatRelativeDay, formatStopwatch } from './format';
import { MINUTE_MS } from './types';

it('formats a clock time in the given zone', () => {
  expect(formatClockTime(Date.parse('2027-01-10T02:41:00Z'), 'America/New_York')).toBe('9:41 PM');
});

it.each([
  [-1, '0 min'],
  [26.9, '26 min'],
  [180, '3 h'],
  [216, '3 h 36 min'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expectedText);
});

it('pads a stopwatch’s seconds', () => {
  expect(formatStopwatch(245_000)).toBe('4:05');
});

it.each([
  ['2027-01-10T01:00:00Z', 'today'],
  ['2027-01-09T23:00:00Z', 'yesterday'],
  ['2027-01-05T12:00:00Z', 'Tuesday'],
  ['2027-01-02T12:00:00Z', 'Jan 2'],
  ['2025-12-19T12:00:00Z', 'Dec 19, 2025'],
])('describes %s as %s on 10 January 2027', (time, expectedText) => {
  expect(formatRelativeDay(Date.parse(time), Date.parse('2027-01-10T12:00:00Z'), 'UTC')).toBe(
    expectedText,
  );
});
