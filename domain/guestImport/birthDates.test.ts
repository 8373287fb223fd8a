import { analyzeDateOrder, parseBirthDate } from './birthDates';

const TODAY = '2027-01-10';

function createRows(dates: string[]) {
  return dates.map((birthDate, index) => ({ rowNumber: index + 2, cells: { birthDate } }));
}

describe('parseBirthDate', () => {
  it.each([
    '1990-04-27',
    '1990/4/27',
    '19900427',
    '1990-04-27 00:00:00',
    '1990-04-27T00:00:00Z',
    '4/27/1990',
    '27.04.1990',
    '4/27/90',
    '27-Apr-90',
    'April 27th, 1990',
    'Friday, 27 April 1990',
  ])('reads %s', (text) => {
    expect(parseBirthDate(text, null, TODAY)).toBe('1990-04-27');
  });

  it.each([
    ['monthFirst', '1990-03-04'],
    ['dayFirst', '1990-04-03'],
  ] as const)('reads an ambiguous date as %s', (dateOrder, expectedDate) => {
    expect(parseBirthDate('03/04/1990', dateOrder, TODAY)).toBe(expectedDate);
  });

  it('does not guess the order of an ambiguous date', () => {
    expect(parseBirthDate('03/04/1990', null, TODAY)).toBeNull();
  });

  it('reads a two-digit year as the latest that is not in the future', () => {
    expect(parseBirthDate('4/27/05', null, TODAY)).toBe('2005-04-27');
  });

  it.each(['1990-02-30', '31/31/1990', 'April 1990', '32990', 'soon'])('refuses %s', (text) => {
    expect(parseBirthDate(text, 'monthFirst', TODAY)).toBeNull();
  });
});

describe('analyzeDateOrder', () => {
  it('takes the order that another date proves', () => {
    expect(analyzeDateOrder(createRows(['03/04/1990', '27/04/1990'])).provenOrder).toBe('dayFirst');
  });

  it('proves no order when dates contradict each other', () => {
    expect(analyzeDateOrder(createRows(['04/27/1990', '27/04/1990'])).provenOrder).toBeNull();
  });

  it('finds nothing ambiguous where day and month are equal or the year is first', () => {
    expect(analyzeDateOrder(createRows(['04/04/1990', '1990-03-04', ''])).ambiguousDate).toBeNull();
  });
});
