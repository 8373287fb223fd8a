/** Names that iconv-lite knows. */
export const FILE_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'utf-16',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'gb18030',
  'big5',
  'shift_jis',
  'euc-kr',
] as const;

export type FileEncoding = (typeof FILE_ENCODINGS)[number];

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export const IMPORT_FIELDS = [
  'firstName',
  'lastName',
  'fullName',
  'memberNo',
  'phone',
  'birthDate',
  'privateNote',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The index of the column that holds each field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** A decoded file, split into cells. */
export interface Spreadsheet {
  /** Includes empty rows, so that a row's number is its index plus one. */
  rows: string[][];
  /** The header row's number. Zero if the file has none. */
  headerRowNumber: number;
}

export interface ImportRow {
  /** As a spreadsheet program shows it. */
  rowNumber: number;
  /** As written in the file. */
  cells: Partial<Record<ImportField, string>>;
  /** The row is wider than the header, so its cells may be in the wrong columns. */
  hasExtraCells?: boolean;
}

/** A row that added no guest. It holds no name, since the idempotency record stores it. */
export interface RowIssue {
  rowNumber: number;
  outcome: 'skipped' | 'refused';
  /** Text for users. */
  cause: string;
}

export interface ImportReport {
  addedCount: number;
  issues: RowIssue[];
}
