import { DomainError } from '../errors/DomainError';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

/** The rows of one `importGuests` command, which must finish well inside the request timeout. */
export const MAX_ROWS_PER_CHUNK = 200;

/** A row without a member number is looked up by a query, and one query takes 30 alternatives. */
export const MAX_ROWS_PER_QUERY = 30;

/** Above every field's own limit, so a cell cut to this length is still refused as too long. */
export const MAX_CELL_LENGTH = 4000;

export function checkFileSize(byteCount: number): DomainError | null {
  if (byteCount <= MAX_FILE_BYTES) return null;
  return new DomainError('importFileTooLarge', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}`);
}

export function checkRowCount(rowCount: number): DomainError | null {
  if (rowCount === 0) return new DomainError('importFileEmpty', 'rowCount is 0');
  if (rowCount <= MAX_IMPORT_ROWS) return null;
  return new DomainError('importTooManyRows', `rowCount ${rowCount} exceeds ${MAX_IMPORT_ROWS}`);
}
