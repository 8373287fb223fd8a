import fc from 'fast-check';

import { DAY_MS } from '../time/types';

import { checkDateRange, getPreviousRange, getUnstoredDays } from './periods';

const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

describe('date ranges', () => {
  it('accepts 366 days', () => {
    expect(checkDateRange({ startDate: '2028-01-01', endDate: '2028-12-31' })).toBeNull();
  });

  it('refuses 367 days', () => {
    expect(checkDateRange({ startDate: '2028-01-01', endDate: '2029-01-01' })).toMatchObject({
      code: 'rangeTooLong',
    });
  });

  it('ends the previous range the day before, with as many days', () => {
    expect(getPreviousRange({ startDate: '2027-01-03', endDate: '2027-01-09' })).toEqual({
      startDate: '2026-12-27',
      endDate: '2027-01-02',
    });
  });
});

describe('getUnstoredDays', () => {
  it('leaves no gap or overlap between days, whatever the old and the new time zone', () => {
    const timeZone = fc.constantFrom(...TIME_ZONES);
    const time = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) });
    fc.assert(
      fc.property(timeZone, timeZone, time, (oldZone, newZone, createdAt) => {
        const storedDay = getUnstoredDays(
          { createdAt, timeZone: oldZone },
          undefined,
          createdAt,
        ).currentDay;
        const { finishedDays, currentDay } = getUnstoredDays(
          { createdAt, timeZone: newZone },
          storedDay,
          createdAt + 4 * DAY_MS,
        );
        const days = [storedDay, ...finishedDays, currentDay];
        return days
          .slice(1)
          .every((day, index) => day.startAt === days[index].endAt && day.endAt >= day.startAt);
      }),
    );
  });
});
