import { createCorrectionForm, getCorrectedTimes } from './correctionForm';

const TIME_ZONE = 'America/New_York';
/** The check-out is in the second 01:30 of the autumn change. */
const VISIT = {
  checkInAt: Date.parse('2026-10-31T20:15:42-04:00'),
  checkOutAt: Date.parse('2026-11-01T01:30:00-05:00'),
};

describe('getCorrectedTimes', () => {
  it('keeps untouched times to the millisecond', () => {
    expect(getCorrectedTimes(createCorrectionForm(VISIT, TIME_ZONE), VISIT, TIME_ZONE)).toEqual(
      VISIT,
    );
  });

  it('reads a changed time on the venue’s clock', () => {
    const form = { ...createCorrectionForm(VISIT, TIME_ZONE), checkInTime: '19:05' };

    expect(getCorrectedTimes(form, VISIT, TIME_ZONE).checkInAt).toBe(
      Date.parse('2026-10-31T19:05:00-04:00'),
    );
  });
});
