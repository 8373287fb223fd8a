import { MINUTE_MS } from '../time/types';

import {
  findRepeatedRequest,
  formatAcknowledgement,
  isRequestOverdue,
  sortOldestFirst,
} from './rules';
import type { FloorRequest } from './types';

function createRequest(fields: Partial<FloorRequest> = {}) {
  return {
    type: 'callFloor',
    tableId: 'table',
    seatNo: null,
    status: 'open',
    createdAt: 0,
    ...fields,
  } as FloorRequest;
}

describe('isRequestOverdue', () => {
  it('turns true at two minutes without an answer', () => {
    expect(isRequestOverdue(createRequest(), 2 * MINUTE_MS - 1)).toBe(false);
    expect(isRequestOverdue(createRequest(), 2 * MINUTE_MS)).toBe(true);
  });

  it('is false for an acknowledged request', () => {
    expect(isRequestOverdue(createRequest({ status: 'acknowledged' }), 10 * MINUTE_MS)).toBe(false);
  });
});

describe('sortOldestFirst', () => {
  it('orders by createdAt, whatever the status', () => {
    const olderRequest = createRequest({ createdAt: 1, status: 'acknowledged' });
    const newerRequest = createRequest({ createdAt: 2 });

    expect(sortOldestFirst([newerRequest, olderRequest])).toEqual([olderRequest, newerRequest]);
  });
});

describe('findRepeatedRequest', () => {
  it('treats a player change for another seat as a new request', () => {
    const request = createRequest({ type: 'playerChange', seatNo: 3 });

    expect(findRepeatedRequest([request], { ...request, seatNo: 4 })).toBeUndefined();
  });
});

describe('formatAcknowledgement', () => {
  it('uses the given name', () => {
    expect(formatAcknowledgement(createRequest({ acknowledgedByName: 'Maya Singh' }))).toBe(
      'Maya is on the way',
    );
  });

  it('names the floor when the account was deleted', () => {
    expect(formatAcknowledgement(createRequest({ acknowledgedByName: null }))).toBe(
      'Floor is on the way',
    );
  });
});
