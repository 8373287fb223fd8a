import { getActiveRestriction, getAge } from './rules';

describe('getAge', () => {
  it.each([
    ['the day before the birthday', '2009-01-11', '2027-01-10', 17],
    ['the birthday', '2009-01-10', '2027-01-10', 18],
    ['28 February for a leap-day birth', '2008-02-29', '2026-02-28', 17],
    ['1 March for a leap-day birth', '2008-02-29', '2026-03-01', 18],
  ])('counts whole years on %s', (_title, birthDate, today, expectedAge) => {
    expect(getAge(birthDate, today)).toBe(expectedAge);
  });
});

describe('getActiveRestriction', () => {
  const guest = { restriction: { type: 'barred', endDate: '2027-01-10', createdAt: 0 } } as const;

  it('lasts to the end of endDate in the venue’s time zone', () => {
    const now = Date.parse('2027-01-10T23:59:00-05:00');

    expect(getActiveRestriction(guest, 'America/New_York', now)).toBe(guest.restriction);
  });

  it('has ended on the day after endDate', () => {
    const now = Date.parse('2027-01-11T00:00:00-05:00');

    expect(getActiveRestriction(guest, 'America/New_York', now)).toBeNull();
  });
});
