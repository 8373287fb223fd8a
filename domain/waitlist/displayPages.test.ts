import { paginateDisplay } from './displayPages';

function createList(key: string, entryCount: number, calledIds: string[] = []) {
  const entries = Array.from({ length: entryCount }, (_value, index) => {
    const id = `${key}${index + 1}`;
    return { id, status: calledIds.includes(id) ? 'called' : 'waiting' };
  });
  return { key, entries };
}

/** Each page as its entry ids, with `|` between columns. */
function formatPages(...args: Parameters<typeof paginateDisplay>) {
  return paginateDisplay(...args).map((panels) =>
    panels
      .flatMap((panel) => panel.columns)
      .map((rows) => rows.map((row) => row.entry.id).join(' '))
      .join('|'),
  );
}

describe('paginateDisplay', () => {
  it('has one page when everything fits', () => {
    expect(formatPages([createList('a', 2), createList('b', 0)], 4, 10)).toEqual(['a1 a2|']);
  });

  it('pages through lists that do not fit side by side', () => {
    const lists = ['a', 'b', 'c'].map((key) => createList(key, 1));

    expect(formatPages(lists, 2, 10)).toEqual(['a1|b1', 'c1']);
  });

  it('divides the lists evenly between pages', () => {
    const lists = ['a', 'b', 'c', 'd'].map((key) => createList(key, 1));

    expect(formatPages(lists, 3, 10)).toEqual(['a1|b1', 'c1|d1']);
  });

  it('shows the other lists between the pages of a long one', () => {
    expect(formatPages([createList('a', 3), createList('b', 1)], 1, 2)).toEqual([
      'a1 a2',
      'b1',
      'a1 a3',
      'b1',
    ]);
  });

  it('has no page without a list', () => {
    expect(formatPages([], 4, 10)).toEqual([]);
  });

  it('gives a spare column to the list that overflows', () => {
    expect(formatPages([createList('a', 1), createList('b', 3)], 3, 2)).toEqual(['a1|b1 b2|b3']);
  });

  it('keeps the head of a long list on every page', () => {
    expect(formatPages([createList('a', 5)], 1, 4)).toEqual(['a1 a2 a3 a4', 'a1 a2 a5']);
  });

  it('keeps a called guest on every page', () => {
    expect(formatPages([createList('a', 6, ['a6'])], 1, 4)).toEqual(['a1 a2 a3 a6', 'a1 a4 a5 a6']);
  });

  it('repeats a short list beside a long one', () => {
    expect(formatPages([createList('a', 3), createList('b', 1)], 2, 2)).toEqual([
      'a1 a2|b1',
      'a1 a3|b1',
    ]);
  });

  it('shows every name when only one row fits', () => {
    expect(formatPages([createList('a', 2)], 1, 1)).toEqual(['a1', 'a2']);
  });
});
