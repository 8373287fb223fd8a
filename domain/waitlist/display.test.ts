import { formatListOutlook, formatPublicName, getDisplayPages } from './display';

function createList(key: string, entryCount: number, fields = {}) {
  const entries = Array.from({ length: entryCount }, (_value, index) => `${key}${index + 1}`);
  return { key, entries, tableCount: 1, emptySeatCount: 0, ...fields };
}

function getPageEntries(...args: Parameters<typeof getDisplayPages>) {
  return getDisplayPages(...args).map((page) => page.flatMap((column) => column.entries).join(' '));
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

describe('getDisplayPages', () => {
  it('has one page when everything fits', () => {
    expect(getPageEntries([createList('a', 2), createList('b', 0)], 4, 10)).toEqual(['a1 a2']);
  });

  it('pages through a long list while a short one stays', () => {
    expect(getPageEntries([createList('a', 3), createList('b', 1)], 2, 2)).toEqual([
      'a1 a2 b1',
      'a3 b1',
    ]);
  });

  it('pages through lists that do not fit side by side', () => {
    const lists = ['a', 'b', 'c'].map((key) => createList(key, 1));

    expect(getPageEntries(lists, 2, 10)).toEqual(['a1 b1', 'c1']);
  });
});
