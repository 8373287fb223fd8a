import Papa from 'papaparse';

import { DomainError } from '../errors/DomainError';

import { countColumns, suggestColumnMapping } from './columns';
import { MAX_CELL_LENGTH } from './limits';
import type { ColumnMapping, ImportRow, Spreadsheet } from './types';

const DELIMITERS = [',', ';', '\t', '|'];

/** Title rows above the header are looked through up to this row. */
export const MAX_HEADER_ROW_NUMBER = 30;

interface Layout {
  delimiter: string;
  headerRowNumber: number;
  /** The fields that the header names. */
  fieldCount: number;
  /** The sampled rows that are as wide as the header, or without one, that have several cells. */
  regularRowCount: number;
}

function analyzeLayout(text: string, delimiter: string): Layout {
  const rows = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data;
  const fieldCounts = rows.map((cells) => Object.keys(suggestColumnMapping(cells)).length);
  const fieldCount = Math.max(0, ...fieldCounts);
  const headerRowNumber = fieldCount === 0 ? 0 : fieldCounts.indexOf(fieldCount) + 1;
  const header = rows[headerRowNumber - 1];
  const regularRows = rows.filter(({ length }) => (header ? length === header.length : length > 1));
  return { delimiter, headerRowNumber, fieldCount, regularRowCount: regularRows.length };
}

function isBetterLayout(layout: Layout, other: Layout): boolean {
  return layout.fieldCount === other.fieldCount
    ? layout.regularRowCount > other.regularRowCount
    : layout.fieldCount > other.fieldCount;
}

/**
 * Splits decoded text into cells, with the delimiter under which a header names the most fields.
 * Papa Parse's own guess is misled by title rows, and by commas in a full name.
 */
export function parseSpreadsheet(fileText: string): Spreadsheet {
  if (fileText.includes('\0')) throw new DomainError('importFileNotText', 'text contains U+0000');
  const text = fileText.replace(/\r{0,2}\n|\r/g, '\n');
  const { delimiter, headerRowNumber } = DELIMITERS.map((candidate) =>
    analyzeLayout(text, candidate),
  ).reduce((best, layout) => (isBetterLayout(layout, best) ? layout : best));

  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  // A stray quotation mark joins the rows after it into one cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new DomainError('importQuoteUnclosed', `rowNumber ${rowNumber}: ${quoteError.code}`, {
      rowNumber,
    });
  }
  return { rows, headerRowNumber };
}

export function getHeaders({ rows, headerRowNumber }: Spreadsheet): string[] {
  return rows[headerRowNumber - 1] ?? [];
}

/** The mapped cells of each row under the header, without empty rows and repeated headers. */
export function getImportRows(spreadsheet: Spreadsheet, mapping: ColumnMapping): ImportRow[] {
  const headers = getHeaders(spreadsheet);
  const headerText = headers.join();
  return spreadsheet.rows.flatMap((cells, index) => {
    const rowNumber = index + 1;
    const columnCount = countColumns(cells);
    if (rowNumber <= spreadsheet.headerRowNumber) return [];
    if (columnCount === 0 || cells.join() === headerText) return [];
    const mappedCells = Object.entries(mapping).map(
      ([field, columnIndex]) =>
        [field, (cells[columnIndex] ?? '').slice(0, MAX_CELL_LENGTH)] as const,
    );
    return {
      rowNumber,
      cells: Object.fromEntries(mappedCells),
      hasExtraCells: headers.length > 0 && columnCount > headers.length,
    };
  });
}

export interface ColumnSummary {
  header: string;
  /** The first value under the header. */
  example: string;
}

export function summarizeColumns(spreadsheet: Spreadsheet): ColumnSummary[] {
  const { rows, headerRowNumber } = spreadsheet;
  const headers = getHeaders(spreadsheet);
  const sampleRows = rows.slice(headerRowNumber, headerRowNumber + MAX_HEADER_ROW_NUMBER);
  const columnCount = Math.max(...[headers, ...sampleRows].map(countColumns));
  return Array.from({ length: columnCount }, (_value, index) => ({
    header: headers[index]?.trim() || `Column ${index + 1}`,
    example: sampleRows.map((cells) => cells[index]?.trim()).find(Boolean) ?? '',
  }));
}
