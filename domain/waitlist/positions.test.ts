import { findPositionBetween, getEndPosition, getHeadPositions, moveEntry } from './positions';

const NOW = Date.parse('2027-03-02T01:00:00Z');

describe('getEndPosition', () => {
  it('grows with each append of one millisecond', () => {
    expect(getEndPosition(NOW, 1)).toBeGreaterThan(getEndPosition(NOW, 0));
  });

  it('stays a safe integer in the year 2200', () => {
    expect(Number.isSafeInteger(getEndPosition(Date.parse('2200-01-01'), 1e9))).toBe(true);
  });
});

describe('getHeadPositions', () => {
  it('gives ascending positions before the first entry', () => {
    const [first, second] = getHeadPositions([{ position: 9 }, { position: 5 }], 2, NOW);

    expect(first).toBeLessThan(second);
    expect(second).toBeLessThan(5);
  });

  it('precedes a later append to an empty list', () => {
    expect(Math.max(...getHeadPositions([], 3, NOW))).toBeLessThan(getEndPosition(NOW, 0));
  });
});

describe('findPositionBetween', () => {
  it('gives the middle of a gap', () => {
    expect(findPositionBetween(10, 15)).toBe(12);
  });

  it.each([10, 11])('gives null between 10 and %d', (upperPosition) => {
    expect(findPositionBetween(10, upperPosition)).toBeNull();
  });
});

describe('moveEntry', () => {
  const entries = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

  it.each([
    ['c', null, 'cab'],
    ['c', 'a', 'acb'],
    ['a', 'c', 'bca'],
  ])('moves %s behind %s', (id, previousEntryId, expectedOrder) => {
    const order = moveEntry(entries, { id }, previousEntryId).map((entry) => entry.id);

    expect(order.join('')).toBe(expectedOrder);
  });
});
