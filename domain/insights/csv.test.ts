import {
  checkExportSize,
  createCsvFile,
  formatCsv,
  MAX_EXPORT_ROW_COUNT,
  type CsvCell,
} from './csv';

function formatCell(cell: CsvCell) {
  return formatCsv([{ header: 'Value', getCell: () => cell }], [{}]).split('\r\n')[1];
}

describe('formatCsv', () => {
  it('starts with a byte order mark, so that Excel keeps accents', () => {
    expect(formatCsv([{ header: 'Name', getCell: (name) => name }], ['Zoë 李'])).toBe(
      '\uFEFFName\r\nZoë 李\r\n',
    );
  });

  it.each(['=SUM(A1)', '+1', '-2', '@A1'])('keeps %s as text', (text) => {
    expect(formatCell(text)).toBe(`'${text}`);
  });

  it('quotes commas and quotation marks', () => {
    expect(formatCell('Ruiz, "Ana"')).toBe('"Ruiz, ""Ana"""');
  });

  it.each(['0042', '1-2', '1E5', '1234567890123456'])(
    'keeps the identifier %s from conversion',
    (identifier) => {
      expect(formatCell({ identifier })).toBe(`"=""${identifier}"""`);
    },
  );

  it('leaves an ordinary number as an identifier alone', () => {
    expect(formatCell({ identifier: '1001' })).toBe('1001');
  });

  it.each([
    ['=A1', `'=A1`],
    ['1"&A1&"', '"1""&A1&"""'],
  ])('makes no formula of the identifier %s', (identifier, expectedCell) => {
    expect(formatCell({ identifier })).toBe(expectedCell);
  });
});

describe('createCsvFile', () => {
  it('keeps path characters out of the name', () => {
    const range = { startDate: '2027-01-09', endDate: '2027-01-09' };

    expect(createCsvFile('../Café: Nº1', 'activity', range, '').name).toBe(
      'cafe-no1-activity-2027-01-09.csv',
    );
  });
});

describe('checkExportSize', () => {
  it('refuses the first row past the limit', () => {
    expect(checkExportSize(MAX_EXPORT_ROW_COUNT)).toBeNull();
    expect(checkExportSize(MAX_EXPORT_ROW_COUNT + 1)).toMatchObject({ code: 'exportTooLarge' });
  });
});
