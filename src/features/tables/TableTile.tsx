import { getTableSeats } from '@floorcall/domain/floor/selectors';
import { formatGame } from '@floorcall/domain/tables/games';
import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '../../components/Card';
import { TableDiagram } from '../../components/table/TableDiagram';
import { Text } from '../../components/Text';
import { useFloorStore } from '../../stores/floorStore';

export const TableTile = memo(function TableTile({ table }: { table: Table }): ReactNode {
  const navigation = useNavigation();
  const seats = useFloorStore(useShallow((floor) => getTableSeats(floor, table)));
  return (
    <Card
      accessibilityLabel={`Table ${table.label}, ${formatGame(table)}, ${seats.length} of ${table.maxSeats} seated`}
      onPress={() => navigation.navigate('TableDetail', { tableId: table.id })}
    >
      <TableDiagram
        label={table.label}
        maxSeats={table.maxSeats}
        seats={seats}
        isClosed={!isTableRunning(table)}
      />
      <Text variant="bodyStrong">{formatGame(table)}</Text>
    </Card>
  );
});
