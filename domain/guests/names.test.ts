import { parseGuestQuery, splitFullName } from './names';

describe('splitFullName', () => {
  it.each([
    ['Ana Ruiz', 'Ana', 'Ruiz'],
    ['  Ana   María  Ruiz ', 'Ana María', 'Ruiz'],
    ['Ruiz, Ana María', 'Ana María', 'Ruiz'],
    ['Jan van der Berg', 'Jan', 'van der Berg'],
    ['Van Morrison', 'Van', 'Morrison'],
    ['Sam Ortiz Jr.', 'Sam', 'Ortiz Jr.'],
    ['Sam Ortiz, Jr.', 'Sam', 'Ortiz Jr.'],
    ['Ortiz, Sam, Jr.', 'Sam', 'Ortiz Jr.'],
    ['Ana', 'Ana', ''],
    ['', '', ''],
  ])('splits "%s" into "%s" and "%s"', (fullName, firstName, lastName) => {
    expect(splitFullName(fullName)).toEqual({ firstName, lastName });
  });
});

describe('parseGuestQuery', () => {
  it('capitalizes a name', () => {
    expect(parseGuestQuery('jean-luc émile')).toEqual({
      firstName: 'Jean-Luc',
      lastName: 'Émile',
      memberNo: '',
    });
  });

  it('reads text with a digit as a member number', () => {
    expect(parseGuestQuery('0042')).toEqual({ firstName: '', lastName: '', memberNo: '0042' });
  });
});
