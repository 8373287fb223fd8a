import { DAY_MS, HOUR_MS } from '../time/types';

import { pickExportedFields } from './exportRecords';
import { checkOrganizationName, formatDueStatus } from './rules';

describe('checkOrganizationName', () => {
  it('accepts the name in any case and spacing, with either apostrophe', () => {
    expect(checkOrganizationName('  o’neill’s  rooms ', "O'Neill's Rooms")).toBeNull();
  });

  it('rejects a part of the name', () => {
    expect(checkOrganizationName('Harbor', 'Harbor Rooms')?.code).toBe('organizationNameMismatch');
  });
});

describe('formatDueStatus', () => {
  it.each([
    [30 * DAY_MS - HOUR_MS, 'Due in 30 days'],
    [DAY_MS, 'Due in 1 day'],
    [HOUR_MS, 'Due today'],
    [0, 'Overdue'],
  ])('describes %d ms left as "%s"', (remainingMs, expectedText) => {
    expect(formatDueStatus(remainingMs, 0)).toBe(expectedText);
  });
});

describe('pickExportedFields', () => {
  it('leaves out a field that is not named', () => {
    const seat = { seatNo: 4, guestId: 'g1' };

    expect(pickExportedFields(seat, ['seatNo'])).toEqual({ seatNo: 4 });
  });

  it('writes times in ISO 8601', () => {
    const visit = { checkInAt: DAY_MS, checkOutAt: null };

    expect(pickExportedFields(visit, ['checkInAt', 'checkOutAt'])).toEqual({
      checkInAt: '1970-01-02T00:00:00.000Z',
      checkOutAt: null,
    });
  });
});
