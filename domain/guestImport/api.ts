import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
  createStringSchema,
  createTextSchema,
  venueInputSchema,
} from '../validation/fields';

import { MAX_CELL_LENGTH, MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MAX_ROWS_PER_CHUNK } from './limits';
import { DATE_ORDERS, FILE_ENCODINGS, type ImportReport } from './types';

const MAX_BASE64_LENGTH = Math.ceil(MAX_FILE_BYTES / 3) * 4;

/** Not normalized, since that would remove the characters that reveal garbled text. */
const cellSchema = createTextSchema(MAX_CELL_LENGTH, (text) => text);

const importRowSchema = createObjectSchema({
  rowNumber: createIntegerSchema(1, MAX_FILE_BYTES),
  cells: createObjectSchema({
    firstName: cellSchema,
    lastName: cellSchema,
    fullName: cellSchema,
    memberNo: cellSchema,
    phone: cellSchema,
    birthDate: cellSchema,
    privateNote: cellSchema,
  }),
  hasExtraCells: booleanSchema,
}).required();

export const guestImportCommandSchemas = {
  importGuests: venueInputSchema.shape({
    rows: createListSchema(importRowSchema, MAX_ROWS_PER_CHUNK),
    dateOrder: createEnumSchema(DATE_ORDERS, 'Choose month first or day first.').notRequired(),
  }),
};

export interface GuestImportCommandResults {
  importGuests: ImportReport;
}

export const guestImportQuerySchemas = {
  decodeGuestFile: venueInputSchema.shape({
    contentBase64: createStringSchema((text) => text)
      .max(MAX_BASE64_LENGTH, `Choose a file of ${MAX_FILE_MEGABYTES} MB or less.`)
      .required('This file is empty. Choose another.'),
    encoding: createEnumSchema(FILE_ENCODINGS, 'Choose a text encoding.'),
  }),
};

export interface GuestImportQueryResults {
  decodeGuestFile: { text: string };
}
