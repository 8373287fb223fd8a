import { MINUTE_MS } from '../time/types';
import { DEFAULT_VENUE_SETTINGS } from '../venues/rules';

import { isBreakOverdue } from './rules';
import type { Seat } from './types';

describe('isBreakOverdue', () => {
  const settings = { ...DEFAULT_VENUE_SETTINGS, breakWarningMinutes: 20 };

  it.each([
    [19, false],
    [20, true],
  ])('after %d minutes of a 20-minute setting is %s', (minutes, expected) => {
    const seat = { state: 'onBreak', since: 0 } as Seat;

    expect(isBreakOverdue(seat, settings, minutes * MINUTE_MS)).toBe(expected);
  });

  it('is false for a player who is not on break', () => {
    const seat = { state: 'occupied', since: 0 } as Seat;

    expect(isBreakOverdue(seat, settings, 90 * MINUTE_MS)).toBe(false);
  });
});
