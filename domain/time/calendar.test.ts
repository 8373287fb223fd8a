import {
  formatZonedTime,
  getBusinessDate,
  getBusinessDayRange,
  getNextCutoff,
  isCalendarDate,
  isTimeZone,
} from './calendar';
import { HOUR_MS } from './types';

const NEW_YORK = 'America/New_York';

describe('formatZonedTime', () => {
  it('keeps the seconds that a pattern asks for', () => {
    expect(formatZonedTime(Date.parse('2027-01-10T02:41:37Z'), NEW_YORK, 'HH:mm:ss')).toBe(
      '21:41:37',
    );
  });
});

describe('getBusinessDate', () => {
  it.each([
    ['2027-01-10T05:59:59-05:00', '2027-01-09'],
    ['2027-01-10T06:00:00-05:00', '2027-01-10'],
    ['2027-01-01T00:30:00-05:00', '2026-12-31'],
  ])('assigns %s to %s', (time, expectedDate) => {
    expect(getBusinessDate(Date.parse(time), NEW_YORK)).toBe(expectedDate);
  });
});

describe('getBusinessDayRange', () => {
  it.each([
    ['2027-01-10', 24],
    ['2027-03-13', 23],
    ['2027-11-06', 25],
  ])('gives %s a length of %i hours', (businessDate, expectedHours) => {
    const { startAt, endAt } = getBusinessDayRange(businessDate, NEW_YORK);

    expect((endAt - startAt) / HOUR_MS).toBe(expectedHours);
  });
});

describe('getNextCutoff', () => {
  it('is the next day’s for a time exactly at the cutoff', () => {
    expect(getNextCutoff(Date.parse('2027-01-10T06:00:00-05:00'), NEW_YORK)).toBe(
      Date.parse('2027-01-11T06:00:00-05:00'),
    );
  });

  it('follows a zone with a half-hour offset', () => {
    expect(getNextCutoff(Date.parse('2027-01-10T00:00:00Z'), 'Asia/Kolkata')).toBe(
      Date.parse('2027-01-10T00:30:00Z'),
    );
  });
});

describe('isCalendarDate', () => {
  it.each(['2027-02-29', '2027-13-01', '27-01-10', '2027-01-10T00:00'])('rejects %s', (value) => {
    expect(isCalendarDate(value)).toBe(false);
  });
});

describe('isTimeZone', () => {
  it.each(['UTC', 'America/Argentina/Buenos_Aires', 'America/Port-au-Prince'])(
    'accepts %s',
    (value) => {
      expect(isTimeZone(value)).toBe(true);
    },
  );

  it.each(['Mars/Olympus', '+02:00', 'EST', ''])('rejects "%s"', (value) => {
    expect(isTimeZone(value)).toBe(false);
  });
});
