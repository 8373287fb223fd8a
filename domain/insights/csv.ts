import Papa from 'papaparse';

import { DomainError } from '../errors/DomainError';
import { getSearchWords } from '../text/normalize';
import { formatZonedTime } from '../time/calendar';
import type { EpochMs } from '../time/types';

import type { CsvFile, DateRange } from './types';

export const MAX_EXPORT_ROW_COUNT = 20_000;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
const MAX_FILE_PREFIX_LENGTH = 40;

/** An `identifier` is text that a spreadsheet must not convert to a number or a date. */
export type CsvCell = string | number | null | { identifier: string };

export interface CsvColumn<Row> {
  header: string;
  getCell: (row: Row) => CsvCell;
}

function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Excel drops the zeros of `0042` even inside quotes, but keeps those of the constant `="0042"`. */
function formatIdentifier(identifier: string): string {
  const isPlainInteger = /^[1-9]\d{0,10}$/.test(identifier);
  const isConvertible = /^\w[\w ./:,-]*$/.test(identifier);
  return isConvertible && !isPlainInteger ? `="${identifier}"` : escapeFormula(identifier);
}

function formatCell(cell: CsvCell): string | number | null {
  if (cell === null || typeof cell === 'number') return cell;
  return typeof cell === 'string' ? escapeFormula(cell) : formatIdentifier(cell.identifier);
}

export function formatCsv<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): string {
  const lines = [
    columns.map((column) => column.header),
    ...rows.map((row) => columns.map((column) => formatCell(column.getCell(row)))),
  ];
  return `${BYTE_ORDER_MARK}${Papa.unparse(lines)}\r\n`;
}

export function formatCsvTime(time: EpochMs | null, timeZone: string): string | null {
  return time === null ? null : formatZonedTime(time, timeZone, 'yyyy-MM-dd HH:mm:ss');
}

/** Names the file like `north-room-attendance-2027-01-03-to-2027-01-09.csv`. */
export function createCsvFile(
  venueName: string,
  subject: string,
  { startDate, endDate }: DateRange,
  content: string,
): CsvFile {
  const prefix = [...getSearchWords(venueName).join('-')].slice(0, MAX_FILE_PREFIX_LENGTH).join('');
  const dates = startDate === endDate ? startDate : `${startDate}-to-${endDate}`;
  return { name: `${prefix || 'venue'}-${subject}-${dates}.csv`, content };
}

export function checkExportSize(rowCount: number): DomainError | null {
  if (rowCount <= MAX_EXPORT_ROW_COUNT) return null;
  return new DomainError('exportTooLarge', `rowCount ${rowCount} exceeds ${MAX_EXPORT_ROW_COUNT}`, {
    limit: MAX_EXPORT_ROW_COUNT,
  });
}
