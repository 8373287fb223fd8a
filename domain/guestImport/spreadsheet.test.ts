import { analyzeSpreadsheet, type ImportChoices } from './analyzeSpreadsheet';
import { assignColumn, suggestColumnMapping } from './columns';
import { checkFileSize, MAX_FILE_BYTES, MAX_IMPORT_ROWS } from './limits';
import { formatIssuesCsv, planChunks, selectPreviewRows } from './plan';
import { parseSpreadsheet } from './spreadsheet';

function analyzeText(text: string, choices: ImportChoices = {}) {
  return analyzeSpreadsheet(parseSpreadsheet(text), choices);
}

describe('reading a file', () => {
  it.each([
    ['commas', 'First name,Last name\nAna,Ruiz'],
    ['semicolons', 'First name;Last name\nAna;Ruiz'],
    ['tabs', 'First name\tLast name\nAna\tRuiz'],
    ['Windows line endings', 'First name,Last name\r\nAna,Ruiz\r\n'],
    ['classic Mac line endings', 'First name,Last name\rAna,Ruiz\r'],
    ['title rows', 'Members, North Room, 2027\n\nFirst name;Last name\nAna;Ruiz'],
    ['empty rows', 'First name,Last name\n\n,\nAna,Ruiz\n , \n'],
    ['a repeated header', 'First name,Last name\nAna,Ruiz\nFirst name,Last name'],
    ['reordered and unknown columns', 'Email,SURNAME,given_name\nana@example.com,Ruiz,Ana'],
  ])('takes %s', (_title, text) => {
    const { rows } = analyzeText(text);

    expect(rows.map((row) => row.cells)).toEqual([{ firstName: 'Ana', lastName: 'Ruiz' }]);
  });

  it('keeps the comma in a lone full-name column', () => {
    expect(analyzeText('Name\nRuiz, Ana').rows[0]?.cells).toEqual({ fullName: 'Ruiz, Ana' });
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = analyzeText('Members\n\nName,Notes\nAna Ruiz,"two\nlines"\n\nKen Ito,');

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('names the row of an unclosed quotation mark', () => {
    expect(() => parseSpreadsheet('Name,Phone\nAna Ruiz,1\n"Ken Ito,2\nBea Novak,3')).toThrow(
      expect.objectContaining({ code: 'importQuoteUnclosed', parameters: { rowNumber: 3 } }),
    );
  });

  it('refuses a workbook', () => {
    expect(() => parseSpreadsheet('PK\u0003\u0004\u0014\u0000')).toThrow(
      expect.objectContaining({ code: 'importFileNotText' }),
    );
  });

  it('asks for the columns of a file without a header', () => {
    expect(analyzeText('Ana,Ruiz').refusal?.code).toBe('importNameColumnMissing');
  });

  it('keeps the first row of a file without a header', () => {
    const { rows } = analyzeText('Ana,Ruiz\nKen,Ito', { mapping: { firstName: 0, lastName: 1 } });

    expect(rows).toHaveLength(2);
  });

  it('asks for the order of ambiguous dates', () => {
    expect(analyzeText('Name,DOB\nAna Ruiz,03/04/1990').refusal?.code).toBe(
      'importDateOrderMissing',
    );
  });

  it('refuses a file without guests', () => {
    expect(analyzeText('Name,Phone\n').refusal?.code).toBe('importFileEmpty');
  });
});

describe('limits', () => {
  it.each([
    [MAX_IMPORT_ROWS, undefined],
    [MAX_IMPORT_ROWS + 1, 'importTooManyRows'],
  ])('gives %d rows the refusal %s', (rowCount, code) => {
    expect(analyzeText(`Name\n${'Ana Ruiz\n'.repeat(rowCount)}`).refusal?.code).toBe(code);
  });

  it.each([
    [MAX_FILE_BYTES, undefined],
    [MAX_FILE_BYTES + 1, 'importFileTooLarge'],
  ])('gives %d bytes the refusal %s', (byteCount, code) => {
    expect(checkFileSize(byteCount)?.code).toBe(code);
  });
});

describe('column mapping', () => {
  it.each([
    ['Member #', 'memberNo'],
    ['Players Card Number', 'memberNo'],
    ['Cell Phone', 'phone'],
    ['D.O.B.', 'birthDate'],
    ['Date of birth (dd/mm/yyyy)', 'birthDate'],
    ['Player Name', 'fullName'],
    ['COMMENTS', 'privateNote'],
  ])('maps the header %s to %s', (header, field) => {
    expect(suggestColumnMapping([header])).toEqual({ [field]: 0 });
  });

  it('prefers a member number to a bare id', () => {
    expect(suggestColumnMapping(['ID', 'Member No'])).toEqual({ memberNo: 1 });
  });

  it('reads Name beside Surname as the first name', () => {
    expect(suggestColumnMapping(['Name', 'Surname'])).toEqual({ firstName: 0, lastName: 1 });
  });

  it('gives a column to one field only', () => {
    expect(assignColumn({ phone: 2, memberNo: 3 }, 2, 'memberNo')).toEqual({ memberNo: 2 });
  });
});

describe('planning', () => {
  it('previews a late row whose name depends on the encoding', () => {
    const { rows } = analyzeText(`Name\n${'Ana Ruiz\n'.repeat(50)}Zoë Kim`);

    expect(selectPreviewRows(rows).map((row) => row.rowNumber)).toEqual([2, 3, 52]);
  });

  it('sends rows with a member number first', () => {
    const { rows } = analyzeText('Name,Member no\nAna Ruiz,\nKen Ito,7');

    expect(
      planChunks(rows)
        .flat()
        .map((row) => row.rowNumber),
    ).toEqual([3, 2]);
  });

  it('sorts the rows without a member number by name, then phone', () => {
    const { rows } = analyzeText(
      'Name,Phone\nKen Ito,\nÁna Ruiz,415 555 0101\nana ruiz,415 555 0100',
    );

    expect(
      planChunks(rows)
        .flat()
        .map((row) => row.rowNumber),
    ).toEqual([4, 3, 2]);
  });

  it('escapes a name that a spreadsheet would run as a formula', () => {
    const csv = formatIssuesCsv([{ rowNumber: 2, name: '=1+1', outcome: 'refused', cause: 'Bad' }]);

    expect(csv).toContain(`2,"'=1+1",Refused,Bad`);
  });
});
