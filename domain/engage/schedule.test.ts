import { HOUR_MS } from '../time/types';

import {
  formatSchedule,
  getInstant,
  getLocalDateTime,
  getRepeatedSchedule,
  moveScheduleStart,
  parseSchedule,
} from './schedule';

const TIME_ZONE = 'America/New_York';
const EVENING = parseSchedule({
  startsAt: '2027-03-11T19:00:00-05:00',
  endsAt: '2027-03-11T23:00:00-05:00',
});

describe('local times', () => {
  it('reads an instant on the clock of the time zone', () => {
    expect(getLocalDateTime(EVENING.endsAt, TIME_ZONE)).toEqual({
      date: '2027-03-11',
      time: '23:00',
    });
  });

  it('moves a time that daylight saving skips forward by an hour', () => {
    expect(getInstant({ date: '2027-03-14', time: '02:30' }, TIME_ZONE)).toBe(
      Date.parse('2027-03-14T03:30:00-04:00'),
    );
  });
});

describe('moveScheduleStart', () => {
  it('keeps the end while it is after the new start', () => {
    expect(moveScheduleStart(EVENING, EVENING.startsAt + HOUR_MS).endsAt).toBe(EVENING.endsAt);
  });

  it('keeps the duration when the start reaches the end', () => {
    expect(moveScheduleStart(EVENING, EVENING.endsAt).endsAt).toBe(EVENING.endsAt + 4 * HOUR_MS);
  });
});

describe('getRepeatedSchedule', () => {
  it('keeps the local times a week later, across a daylight-saving change', () => {
    expect(getRepeatedSchedule(EVENING, TIME_ZONE, Date.parse('2027-03-01T12:00:00Z'))).toEqual(
      parseSchedule({ startsAt: '2027-03-18T19:00:00-04:00', endsAt: '2027-03-18T23:00:00-04:00' }),
    );
  });

  it('moves a past schedule to the same weekday after today', () => {
    const { startsAt } = getRepeatedSchedule(
      EVENING,
      TIME_ZONE,
      Date.parse('2027-04-01T12:00:00Z'),
    );

    expect(startsAt).toBe(Date.parse('2027-04-08T19:00:00-04:00'));
  });
});

describe('formatSchedule', () => {
  it('gives the times of a schedule that is shorter than a day', () => {
    expect(formatSchedule(EVENING, TIME_ZONE)).toBe('Thu, Mar 11 · 7:00 PM – 11:00 PM');
  });

  it('gives both dates of a longer schedule', () => {
    expect(formatSchedule({ ...EVENING, endsAt: EVENING.endsAt + 48 * HOUR_MS }, TIME_ZONE)).toBe(
      'Mar 11, 7:00 PM – Mar 13, 11:00 PM',
    );
  });
});
