import type { ExportedRecord } from './types';

/** Every stored time is an EpochMs in a field whose name ends this way. */
const TIME_FIELD_PATTERN = /^at$|At$/;

/** Copies the named fields of `source` and no others, with times in ISO 8601. */
export function pickExportedFields<Field extends string>(
  source: Record<NoInfer<Field>, ExportedRecord[string]>,
  fields: readonly Field[],
): ExportedRecord {
  const entries = fields.map((field) => {
    const value: ExportedRecord[string] = source[field];
    const isTime = typeof value === 'number' && TIME_FIELD_PATTERN.test(field);
    return [field, isTime ? new Date(value).toISOString() : value] as const;
  });
  return Object.fromEntries(entries);
}
