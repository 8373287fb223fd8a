import { formatListOutlook, formatPublicName } from './display';

function createList(key: string, entryCount: number, fields = {}) {
  const entries = Array.from({ length: entryCount }, (_value, index) => `${key}${index + 1}`);
  return { key, entries, tableCount: 1, emptySeatCount: 0, ...fields };
}

describe('formatPublicName', () => {
  it.each([
    ['Lee', 'Ana L.'],
    ['van der Berg', 'Ana V.'],
    ['’t Hart', 'Ana T.'],
    ['Ångström', 'Ana Å.'],
    ['-', 'Ana'],
  ])('shortens the last name %s', (lastName, expectedName) => {
    expect(formatPublicName({ firstName: 'Ana', lastName })).toBe(expectedName);
  });
});

describe('formatListOutlook', () => {
  it('gives the estimate of a list with a wait', () => {
    expect(formatListOutlook(createList('a', 3), 25)).toBe('1 table · about 25 min');
  });

  it('says no wait when a seat is left over', () => {
    expect(formatListOutlook(createList('a', 1, { emptySeatCount: 2 }), 25)).toBe(
      '1 table · no wait',
    );
  });

  it('gives no estimate for a game that is not running', () => {
    expect(formatListOutlook(createList('a', 3, { tableCount: 0 }), 25)).toBe('No table yet');
  });
});
