import { DomainError } from '../errors/DomainError';

import { analyzeDateOrder } from './birthDates';
import { hasGarbledText } from './cells';
import { checkColumnMapping, suggestColumnMapping } from './columns';
import { checkRowCount } from './limits';
import { getHeaders, getImportRows, summarizeColumns, type ColumnSummary } from './spreadsheet';
import type { ColumnMapping, DateOrder, ImportRow, Spreadsheet } from './types';

/** What the user has set on the preview, in place of what the file suggests. */
export interface ImportChoices {
  headerRowNumber?: number;
  mapping?: ColumnMapping;
  dateOrder?: DateOrder;
}

export interface ImportAnalysis {
  headerRowNumber: number;
  columns: ColumnSummary[];
  mapping: ColumnMapping;
  rows: ImportRow[];
  dateOrder: DateOrder | null;
  /** A date that depends on `dateOrder`, if the file has one. */
  ambiguousDate: string | null;
  garbledRowCount: number;
  /** Why the import cannot start yet. */
  refusal: DomainError | null;
}

export function analyzeSpreadsheet(file: Spreadsheet, choices: ImportChoices): ImportAnalysis {
  const headerRowNumber = choices.headerRowNumber ?? file.headerRowNumber;
  const spreadsheet = { ...file, headerRowNumber };
  const mapping = choices.mapping ?? suggestColumnMapping(getHeaders(spreadsheet));
  const rows = getImportRows(spreadsheet, mapping);
  const { provenOrder, ambiguousDate } = analyzeDateOrder(rows);
  const dateOrder = choices.dateOrder ?? provenOrder;
  const dateRefusal =
    ambiguousDate !== null && dateOrder === null
      ? new DomainError('importDateOrderMissing', 'dateOrder is required for ambiguous dates')
      : null;
  return {
    headerRowNumber,
    columns: summarizeColumns(spreadsheet),
    mapping,
    rows,
    dateOrder,
    ambiguousDate,
    garbledRowCount: rows.filter(hasGarbledText).length,
    refusal: checkRowCount(rows.length) ?? checkColumnMapping(mapping) ?? dateRefusal,
  };
}
