import Papa from 'papaparse';

import { splitIntoChunks } from '../arrays/splitIntoChunks';
import { getFullName } from '../guests/rules';
import { getIdentitySortKey, getNameKey, getPhoneKey } from '../guests/search';
import { compareText } from '../text/format';

import { hasGarbledText, readOptionalCell } from './cells';
import { OUTCOME_LABELS } from './labels';
import { MAX_ROWS_PER_CHUNK, MAX_ROWS_PER_QUERY } from './limits';
import { getRowName } from './parseRow';
import type { ImportReport, ImportRow, RowIssue } from './types';

const PREVIEW_ROWS_PER_KIND = 2;

function hasNonAsciiName({ cells }: ImportRow): boolean {
  return /[^ -~]/.test([cells.firstName, cells.lastName, cells.fullName].join(''));
}

/** The first rows, and the rows in which a wrong encoding would show. */
export function selectPreviewRows(rows: readonly ImportRow[]): ImportRow[] {
  const previewRows = [rows, rows.filter(hasNonAsciiName), rows.filter(hasGarbledText)].flatMap(
    (candidates) => candidates.slice(0, PREVIEW_ROWS_PER_KIND),
  );
  return [...new Set(previewRows)].sort((first, second) => first.rowNumber - second.rowNumber);
}

function getRowSortKey(row: ImportRow): string {
  return getIdentitySortKey({
    nameKey: getNameKey(getRowName(row)),
    phoneKey: getPhoneKey(readOptionalCell(row.cells.phone)),
  });
}

/** Keeps the file's order among equal rows. */
function sortByIdentity(rows: readonly ImportRow[]): ImportRow[] {
  return rows
    .map((row) => ({ row, sortKey: getRowSortKey(row) }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ row }) => row);
}

/**
 * Rows with a member number go first, so that no generated number takes one that the file uses.
 * The others are sorted, so that the server finds a chunk's duplicates in one range of its index.
 */
export function planChunks(rows: readonly ImportRow[]): ImportRow[][] {
  const hasMemberNo = (row: ImportRow): boolean => readOptionalCell(row.cells.memberNo) !== '';
  const unnumberedRows = sortByIdentity(rows.filter((row) => !hasMemberNo(row)));
  return [
    ...splitIntoChunks(rows.filter(hasMemberNo), MAX_ROWS_PER_CHUNK),
    ...splitIntoChunks(unnumberedRows, MAX_ROWS_PER_QUERY),
  ];
}

export interface NamedIssue extends RowIssue {
  name: string;
}

/** The issues of all chunks in the file's order, each with the name in its row. */
export function listIssues(
  reports: readonly ImportReport[],
  rows: readonly ImportRow[],
): NamedIssue[] {
  const issuesByRowNumber = new Map(
    reports.flatMap((report) => report.issues).map((issue) => [issue.rowNumber, issue]),
  );
  return rows.flatMap((row) => {
    const issue = issuesByRowNumber.get(row.rowNumber);
    return issue ? { ...issue, name: getFullName(getRowName(row)).trim() } : [];
  });
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatIssuesCsv(issues: readonly NamedIssue[]): string {
  const data = issues.map(({ rowNumber, name, outcome, cause }) => [
    rowNumber,
    name,
    OUTCOME_LABELS[outcome],
    cause,
  ]);
  const fields = ['Row', 'Name', 'Outcome', 'Cause'];
  return `\uFEFF${Papa.unparse({ fields, data }, { escapeFormulae: true })}`;
}
