import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenScrollView } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { TableDiagram } from '../../components/table/TableDiagram';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';
import { radii } from '../../theme/layout';

import { FloorScreen } from './FloorScreen';
import { TableGrid } from './TableGrid';

const SKELETON_TILE_HEIGHT = 160;

function FloorSkeleton(): ReactNode {
  return (
    <ScreenScrollView>
      <Skeleton>
        <ButtonRow>
          {[0, 1, 2, 3].map((index) => (
            <SkeletonBlock key={index} width="70%" height={44} radius={radii.icon} />
          ))}
        </ButtonRow>
        {[0, 1, 2].map((rowIndex) => (
          <ButtonRow key={rowIndex}>
            <SkeletonBlock height={SKELETON_TILE_HEIGHT} />
            <SkeletonBlock height={SKELETON_TILE_HEIGHT} />
          </ButtonRow>
        ))}
      </Skeleton>
    </ScreenScrollView>
  );
}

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
      isWide
      switcher={switcher}
      searchLabel="Table or dealer"
      action={hasTables && <IconButton variant="primary" {...openAction} />}
      skeleton={<FloorSkeleton />}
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
