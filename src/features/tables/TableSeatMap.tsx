import { getTableGuests, getTableSeats } from '@floorcall/domain/floor/selectors';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Table } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { SeatMap, type GetSeatProps } from '../../components/table/SeatMap';
import { useFloorStore } from '../../stores/floorStore';

import { useDealerName } from './useTable';

/** The live SeatMap of a table, with the full names that floor staff may see. */
export function TableSeatMap({
  table,
  getSeatProps,
}: {
  table: Table;
  getSeatProps: GetSeatProps;
}): ReactNode {
  const seats = useFloorStore(useShallow((floor) => getTableSeats(floor, table)));
  const guests = useFloorStore(useShallow((floor) => getTableGuests(floor, table)));
  return (
    <SeatMap
      table={table}
      seats={seats}
      dealerName={useDealerName(table)}
      getSeatProps={(seatNo, seat) => {
        const guest = guests.find((candidate) => candidate.id === seat?.guestId);
        return { guestName: guest && getFullName(guest), ...getSeatProps(seatNo, seat) };
      }}
    />
  );
}
