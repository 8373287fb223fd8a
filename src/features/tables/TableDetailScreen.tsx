import { getTableSeats } from '@floorcall/domain/floor/selectors';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { BackHeader } from '../../components/Headers';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SeatMap } from '../../components/table/SeatMap';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';

export function TableDetailScreen({ route }: RouteProps<'TableDetail'>): ReactNode {
  const table = useFloorStore((floor) => floor.tables.get(route.params.tableId));
  const seats = useFloorStore(useShallow((floor) => (table ? getTableSeats(floor, table) : [])));
  if (!table) return null;
  return (
    <Screen header={<BackHeader title={`Table ${table.label}`} />}>
      <ScreenScrollView>
        <SeatMap table={table} seats={seats} dealerName={null} />
      </ScreenScrollView>
    </Screen>
  );
}
