import { getDealerName, getGivenName } from '@floorcall/domain/dealers/rules';
import { findDealerShift } from '@floorcall/domain/floor/selectors';
import { MIN_TABLES_FOR_FILTERS } from '@floorcall/domain/tables/filters';
import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';

import { useSheetSubject } from '../../hooks/useSheetSubject';
import { useFloorStore } from '../../stores/floorStore';

/** Undefined without `tableId`, and once the table has been removed. */
export function useTable(tableId: string | null | undefined): Table | undefined {
  return useFloorStore((floor) => (tableId ? floor.tables.get(tableId) : undefined));
}

/** True if the room has enough tables to need filters and a search. */
export function useIsLargeRoom(): boolean {
  return useFloorStore((floor) => floor.tables.size >= MIN_TABLES_FOR_FILTERS);
}

export function useMainTable(table: Table): Table | undefined {
  return useTable(table.mainTableId);
}

/** The given name of the table's dealer, or null without one. */
export function useDealerName(table: Table): string | null {
  const shift = useFloorStore((floor) => findDealerShift(floor, table.dealerUserId));
  return shift ? getGivenName(getDealerName(shift)) : null;
}

/** For a sheet about a running table. It closes when the table does. */
export function useRunningTableSubject(tableId: string): Table | undefined {
  const table = useTable(tableId);
  return useSheetSubject(table && isTableRunning(table) ? table : undefined);
}
