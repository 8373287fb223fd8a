import type { Table } from '@floorcall/domain/tables/types';

const MAX_CODE_LENGTH = 4;

/** `Table T4` for a short code. A longer label, such as `High Limit 1`, is a title by itself. */
export function formatTableTitle({ label }: Pick<Table, 'label'>): string {
  return label.length <= MAX_CODE_LENGTH ? `Table ${label}` : label;
}
