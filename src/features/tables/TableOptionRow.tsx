import { getTableSeats } from '@floorcall/domain/floor/selectors';
import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ListRow, type ListRowProps } from '../../components/ListRow';
import { TableDiagram } from '../../components/table/TableDiagram';
import { useFloorStore } from '../../stores/floorStore';

import { describeTableStatus } from './tableStatus';

export const OPTION_DIAGRAM_WIDTH = 64;

interface TableOptionRowProps extends Pick<
  ListRowProps,
  'isSelected' | 'isLoading' | 'isDisabled' | 'onPress'
> {
  table: Table;
  /** For a list that mixes games. */
  showsGame?: boolean;
}

/** A table to choose from a list, with its live occupancy. */
export function TableOptionRow({ table, showsGame, ...rowProps }: TableOptionRowProps): ReactNode {
  const seats = useFloorStore(useShallow((floor) => getTableSeats(floor, table)));
  return (
    <ListRow
      leading={
        <TableDiagram maxSeats={table.maxSeats} seats={seats} width={OPTION_DIAGRAM_WIDTH} />
      }
      title={showsGame ? `${table.label} · ${formatGame(table)}` : table.label}
      subtitle={`${seats.length}/${table.maxSeats} · ${describeTableStatus(table, seats.length).label}`}
      {...rowProps}
    />
  );
}
