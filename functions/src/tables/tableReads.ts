import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { Seat } from '@floorcall/domain/seating/types';
import { getLabelKey, getSeatNumbers } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';

import type { VenueContext } from '../pipeline/context';

export async function loadTable({ reader, refs }: VenueContext, tableId: string): Promise<Table> {
  const table = await reader.get(refs.tables.doc(tableId));
  if (!table) throw new DomainError('tableNotFound', `tableId ${tableId} does not exist`);
  return table;
}

export async function findTableByLabel(
  { reader, refs }: VenueContext,
  label: string,
): Promise<Table | undefined> {
  const [table] = await reader.query(refs.tables.where('labelKey', '==', getLabelKey(label)));
  return table;
}

/** The seats in use. In a transaction this locks the empty ones too. */
export function loadSeats({ reader, refs }: VenueContext, table: Table): Promise<Seat[]> {
  return reader.getAll(
    getSeatNumbers(table).map((seatNo) => refs.getSeatRef({ tableId: table.id, seatNo })),
  );
}
