import { MINUTE_MS } from '../time/types';

import { formatAssignmentCount } from './format';
import { getAssignmentProgress } from './rules';

const SETTINGS = { assignmentDurationMinutes: 30 };

describe('getAssignmentProgress', () => {
  it('rounds the remaining time up to a whole minute', () => {
    expect(getAssignmentProgress(0, 29.5 * MINUTE_MS, SETTINGS)).toMatchObject({
      isOverdue: false,
      remainingMs: MINUTE_MS,
    });
  });

  it('is overdue from the end of the venue’s duration', () => {
    expect(getAssignmentProgress(0, 20 * MINUTE_MS, { assignmentDurationMinutes: 20 })).toEqual({
      elapsedFraction: 1,
      isOverdue: true,
      remainingMs: 0,
    });
  });

  it('counts the time past the end as negative', () => {
    expect(getAssignmentProgress(0, 34 * MINUTE_MS, SETTINGS)).toMatchObject({
      elapsedFraction: 1,
      remainingMs: -4 * MINUTE_MS,
    });
  });

  it('treats a start in the future as just begun', () => {
    expect(getAssignmentProgress(MINUTE_MS, 0, SETTINGS).remainingMs).toBe(30 * MINUTE_MS);
  });
});

describe('formatAssignmentCount', () => {
  it.each([
    [1, '1st down'],
    [2, '2nd down'],
    [3, '3rd down'],
    [4, '4th down'],
    [12, '12th down'],
    [21, '21st down'],
  ])('formats %d as %s', (count, expectedText) => {
    expect(formatAssignmentCount(count)).toBe(expectedText);
  });
});
