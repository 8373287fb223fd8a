import { formatTableTitle } from './tableTitle';

describe('formatTableTitle', () => {
  it.each([
    ['T240', 'Table T240'],
    ['Table 5', 'Table 5'],
    ['High Limit 1', 'High Limit 1'],
  ])('titles the label %j as %j', (label, expectedTitle) => {
    expect(formatTableTitle({ label })).toBe(expectedTitle);
  });
});
