import { matchesFloorSearch, searchFloorItems } from './search';

describe('searchFloorItems', () => {
  it('lists a whole-word match before the matches by prefix', () => {
    const labels = ['T10', 'T2', 'T11', 'T1'];

    expect(searchFloorItems(labels, (label) => [label], 't1')).toEqual(['T1', 'T10', 'T11']);
  });
});

describe('matchesFloorSearch', () => {
  it.each(['14', 't14', 'T 14', 't1'])('finds the label T14 by %j', (query) => {
    expect(matchesFloorSearch(['T14'], query)).toBe(true);
  });

  it('does not match the middle of a number', () => {
    expect(matchesFloorSearch(['T214'], '14')).toBe(false);
  });

  it('finds a name without its accents', () => {
    expect(matchesFloorSearch(['T2', 'Tomás Vega'], 'tomas')).toBe(true);
  });

  it('does not combine the words of two names', () => {
    expect(matchesFloorSearch(['B14', 'Tomás Vega'], 't14')).toBe(false);
  });

  it('matches an item without a name while the query is blank', () => {
    expect(matchesFloorSearch([null], ' ')).toBe(true);
  });
});
