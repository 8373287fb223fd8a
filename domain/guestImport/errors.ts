import type { ErrorMessages } from '../errors/types';
import { formatNumber } from '../text/format';

import { MAX_FILE_MEGABYTES, MAX_IMPORT_ROWS } from './limits';

export const guestImportErrorMessages = {
  importFileTooLarge: `This file is over the limit of ${MAX_FILE_MEGABYTES} MB. Split it and import each part.`,
  importTooManyRows: `This file is over the limit of ${formatNumber(MAX_IMPORT_ROWS)} rows. Split it and import each part.`,
  importFileEmpty: 'This file has no guests in it. Choose another.',
  importFileUnreadable: 'That file couldn’t be opened. Save it to this device and choose it again.',
  importFileNotText:
    'This doesn’t read as a CSV file. Save a workbook as CSV first. If it is one, choose another text encoding, such as UTF-16.',
  importQuoteUnclosed: ({ rowNumber }) =>
    `Row ${rowNumber} has a quotation mark out of place. Fix it and choose the file again.`,
  importNameColumnMissing: 'Choose the columns for first and last name, or one for the full name.',
  importDateOrderMissing: 'Choose whether birth dates start with the month or the day.',
} satisfies ErrorMessages;
