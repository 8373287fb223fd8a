import { ValidationError } from 'yup';

import { getErrorMessage } from '../errors/errorMessages';
import { guestFieldsSchema, type GuestFields } from '../guests/api';
import { splitFullName, type GuestName } from '../guests/names';
import { checkBirthDate } from '../guests/rules';
import { getCalendarDate } from '../time/calendar';
import type { EpochMs } from '../time/types';
import type { Venue } from '../venues/types';

import { analyzeDateOrder, parseBirthDate } from './birthDates';
import { hasGarbledText, readOptionalCell, unwrapCell } from './cells';
import { IMPORT_FIELD_LABELS } from './labels';
import type { DateOrder, ImportField, ImportRow } from './types';

/** The row's guest, or the text that tells users why the row is refused. */
export type ParsedRow = { fields: GuestFields } | { cause: string };

const SUMMARY_LABEL = /^((grand |sub)?totals?\b|page \d)|:/i;
const FORMULA_ERROR = /^#(ref!|value!|name\?|div\/0!|num!|#+)$/i;
/** A date that a spreadsheet saved as a count of days, from an epoch that the file does not name. */
const DATE_SERIAL = /^\d{5}$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;

export function getRowName({ cells }: ImportRow): GuestName {
  const firstName = unwrapCell(cells.firstName);
  const lastName = unwrapCell(cells.lastName);
  if (cells.fullName === undefined || (firstName && lastName)) return { firstName, lastName };
  return splitFullName(unwrapCell(cells.fullName));
}

/** Drops the decimal places that a spreadsheet gives to a whole number: `1001.0`. */
function readNumberCell(cell?: string): string {
  return readOptionalCell(cell).replace(/^(\d+)[.,]00?$/, '$1');
}

function findCellProblem(row: ImportRow): string | null {
  if (hasGarbledText(row)) return 'The text is garbled. Import again with another text encoding.';
  if (row.hasExtraCells) {
    return 'It has more cells than there are headings. Put quotation marks around text that has a comma.';
  }
  if (Object.values(row.cells).some((cell) => FORMULA_ERROR.test(unwrapCell(cell)))) {
    return 'A cell shows a spreadsheet error instead of a value. Fix it and save again.';
  }
  if (DATE_SERIAL.test(unwrapCell(row.cells.birthDate))) {
    return 'Birth date: It was saved as a number. Format that column as dates and save again.';
  }
  if (
    [row.cells.memberNo, row.cells.phone].some((cell) => SCIENTIFIC_NOTATION.test(unwrapCell(cell)))
  ) {
    return 'The spreadsheet rounded a long number. Format that column as text and save again.';
  }
  return null;
}

/** One word is not split, since where a name such as `田中恵子` divides cannot be told. */
function findNameProblem(row: ImportRow): string | null {
  const { firstName, lastName } = getRowName(row);
  if (SUMMARY_LABEL.test(firstName)) return 'This is a total or a footer, not a guest.';
  if (row.cells.fullName !== undefined && lastName === '') {
    return 'Full name: Write a first and a last name, with a space between them.';
  }
  return null;
}

function validateFields(fields: GuestFields): ParsedRow {
  try {
    return { fields: guestFieldsSchema.validateSync(fields) };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return { cause: `${IMPORT_FIELD_LABELS[error.path as ImportField]}: ${error.message}` };
  }
}

/** Applies the guest form's validation. The preview and the server both call it. */
export function parseImportRow(
  row: ImportRow,
  dateOrder: DateOrder | null,
  venue: Venue,
  now: EpochMs,
): ParsedRow {
  const problem = findCellProblem(row) ?? findNameProblem(row);
  if (problem) return { cause: problem };

  const dateText = readOptionalCell(row.cells.birthDate);
  const birthDate = parseBirthDate(dateText, dateOrder, getCalendarDate(now, venue.timeZone));
  if (dateOrder === null && analyzeDateOrder([row]).ambiguousDate !== null) {
    return { cause: 'Birth date: Choose month first or day first.' };
  }
  if (dateText !== '' && birthDate === null) {
    return { cause: 'Birth date: Write a real date, like 1990-04-27, or leave it empty.' };
  }
  const ageRefusal = checkBirthDate(birthDate, venue, now);
  if (ageRefusal) return { cause: getErrorMessage(ageRefusal) };

  return validateFields({
    ...getRowName(row),
    memberNo: readNumberCell(row.cells.memberNo),
    phone: readNumberCell(row.cells.phone),
    birthDate,
    privateNote: readOptionalCell(row.cells.privateNote),
  });
}
