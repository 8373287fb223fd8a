import { DomainError } from '../errors/DomainError';
import { getSearchWords } from '../text/normalize';

import { IMPORT_FIELDS, type ColumnMapping, type ImportField } from './types';

/** Matched against a header without its case, spaces or punctuation. An earlier pattern wins. */
const HEADER_PATTERNS: Record<ImportField, RegExp[]> = {
  firstName: [/^(guest|player|member|customer|patron)?(first|given|fore|christian|f)(names?)?$/],
  lastName: [/^(guest|player|member|customer|patron)?(last|family|sur|l)(names?)?$/],
  fullName: [/^(guest|player|member|customer|patron)?(full)?name$/, /^(guest|player|patron)$/],
  memberNo: [
    /^(member|membership|player|players|guest|customer|patron|loyalty|club|account)?(card)?(no|nr|num|number|id)$/,
    /^(member|membership|player|players|loyalty|club)?card$/,
  ],
  phone: [
    /^(mobile|cell)(phone)?(no|nr|num|number)?$/,
    /^(home|primary|contact)?(phone|telephone|tel)(no|nr|num|number|1)?$/,
    /^contact(no|number)$/,
  ],
  birthDate: [/^(dob|birth(date|day)|dateofbirth|born)(mmddyyyy|ddmmyyyy|yyyymmdd)?$/],
  privateNote: [/^(private|staff)?(notes?|comments?|remarks?|memo)$/],
};

/** Headers that as often number the rows as the members. */
const GENERIC_NUMBER_HEADER = /^(no|nr|num|number|id)$/;

function normalizeHeader(header: string): string {
  return getSearchWords(header.replace(/\(.*\)/, '').replace(/(\w)\s*#/, '$1 no')).join('');
}

function findColumnIndex(keys: string[], patterns: RegExp[]): number | undefined {
  const indexes = patterns.flatMap((pattern) =>
    keys.flatMap((key, index) => (pattern.test(key) ? [index] : [])),
  );
  return indexes.find((index) => !GENERIC_NUMBER_HEADER.test(keys[index] ?? '')) ?? indexes[0];
}

/** Maps the headers that it recognizes. The user confirms or changes the result. */
export function suggestColumnMapping(headers: readonly string[]): ColumnMapping {
  const keys = headers.map(normalizeHeader);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const columnIndex = findColumnIndex(keys, HEADER_PATTERNS[field]);
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  const { fullName, ...splitMapping } = mapping;
  if (fullName === undefined || mapping.lastName === undefined) return mapping;
  // Beside a surname column, "Name" is the first name.
  return { firstName: fullName, ...splitMapping };
}

export function findColumnField(mapping: ColumnMapping, columnIndex: number): ImportField | null {
  return IMPORT_FIELDS.find((field) => mapping[field] === columnIndex) ?? null;
}

/** Makes the column the source of `field` alone. A null `field` leaves the column out. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherColumns: ColumnMapping = Object.fromEntries(
    Object.entries(mapping).filter(([, index]) => index !== columnIndex),
  );
  return field ? { ...otherColumns, [field]: columnIndex } : otherColumns;
}

export function checkColumnMapping(mapping: ColumnMapping): DomainError | null {
  const hasBothNames = mapping.firstName !== undefined && mapping.lastName !== undefined;
  if (hasBothNames || mapping.fullName !== undefined) return null;
  return new DomainError(
    'importNameColumnMissing',
    'mapping has neither fullName nor both of firstName and lastName',
  );
}

/** The number of columns up to the last one that has text. */
export function countColumns(cells: readonly string[]): number {
  return cells.map((cell) => cell.trim() !== '').lastIndexOf(true) + 1;
}
