import { DEFAULT_VENUE_SETTINGS } from '../venues/rules';
import type { Venue } from '../venues/types';

import { parseImportRow } from './parseRow';
import type { ImportRow } from './types';

const VENUE = { timeZone: 'America/New_York', settings: DEFAULT_VENUE_SETTINGS } as Venue;
const NOW = Date.parse('2027-01-10T20:00:00-05:00');

function parseCells(cells: ImportRow['cells'], hasExtraCells = false) {
  const row = { rowNumber: 2, cells: { fullName: 'Ana Ruiz', ...cells }, hasExtraCells };
  return parseImportRow(row, null, VENUE, NOW);
}

describe('parseImportRow', () => {
  it.each(['0042', ' 0042 ', '="0042"', "'0042", '#0042', '0042.0'])(
    'reads the member number %s as 0042',
    (memberNo) => {
      expect(parseCells({ memberNo })).toMatchObject({ fields: { memberNo: '0042' } });
    },
  );

  it.each(['', 'N/A', '-', 'NULL'])('reads "%s" as a missing value', (text) => {
    expect(parseCells({ phone: text, birthDate: text })).toMatchObject({
      fields: { phone: '', birthDate: null },
    });
  });

  it.each(['JOÃO GONÇALVES', 'Åsa Ødegård', 'Sam O´Neill', 'Иван Петров', '明 王', 'Nan Null'])(
    'accepts the name %s',
    (fullName) => {
      expect(parseCells({ fullName })).toHaveProperty('fields');
    },
  );

  it.each(['Zo\uFFFD Kim', 'ZoÃ« Kim', 'Sam Oâ€™Neill', 'Micha³ Nowak', '???? ??????'])(
    'refuses the garbled name %s',
    (fullName) => {
      expect(parseCells({ fullName })).toEqual({ cause: expect.stringContaining('garbled') });
    },
  );

  it.each([
    ['a missing last name', { fullName: '田中恵子' }, 'a space between them'],
    ['a formula error', { memberNo: '#REF!' }, 'spreadsheet error'],
    ['a date saved as a number', { birthDate: '32990' }, 'Format that column as dates'],
    ['a long name', { fullName: `Ana ${'z'.repeat(81)}` }, '80 characters'],
    ['a short phone number', { phone: '555' }, 'Phone: Enter a phone number'],
    ['an impossible date', { birthDate: '1990-02-30' }, 'Birth date'],
    ['an ambiguous date', { birthDate: '03/04/1990' }, 'month first or day first'],
    ['a minor', { birthDate: '2012-05-01' }, '18 or older'],
    ['a rounded number', { memberNo: '1.23E+11' }, 'rounded'],
    ['a total', { fullName: 'Total: 120' }, 'not a guest'],
  ])('refuses %s and names the cause', (_title, cells, cause) => {
    expect(parseCells(cells)).toEqual({ cause: expect.stringContaining(cause) });
  });

  it('refuses a row that is wider than the header', () => {
    expect(parseCells({}, true)).toEqual({ cause: expect.stringContaining('more cells') });
  });
});
