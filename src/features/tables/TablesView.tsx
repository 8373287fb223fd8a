import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenScrollView } from '../../components/Screen';
import { TableDiagram } from '../../components/table/TableDiagram';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';

import { FloorScreen } from './FloorScreen';
import { TableGrid } from './TableGrid';
import { TableGridSkeleton } from './TableGridSkeleton';

export function TablesView({ switcher }: { switcher: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isDisabled = !useIsWritable();
  const hasTables = useFloorStore((floor) => floor.tables.size > 0);
  const openAction = {
    label: 'Open a table',
    icon: 'add',
    isDisabled,
    onPress: () => navigation.navigate('TableForm'),
  } as const;

  return (
    <FloorScreen
      switcher={switcher}
      searchLabel="Table or dealer"
      action={hasTables && <IconButton variant="primary" {...openAction} />}
      skeleton={<TableGridSkeleton />}
    >
      {(query) =>
        hasTables ? (
          <TableGrid query={query} />
        ) : (
          <ScreenScrollView>
            <EmptyState
              picture={<TableDiagram maxSeats={9} width={210} />}
              title="No games running"
              message="Pick a game and stakes, then seat your first guests."
              action={openAction}
            />
          </ScreenScrollView>
        )
      }
    </FloorScreen>
  );
}
