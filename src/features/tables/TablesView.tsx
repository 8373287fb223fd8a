import { countFloor } from '@floorcall/domain/floor/selectors';
import { sortTables } from '@floorcall/domain/tables/rules';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { TableTile } from './TableTile';
import { EmptyState } from '../../components/EmptyState';
import { VenueHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { FloorContent } from '../../components/LoadStates';
import { Screen, scrollStyles } from '../../components/Screen';
import { TableDiagram } from '../../components/table/TableDiagram';
import { VenueCountersRow } from '../../components/VenueCountersRow';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';
import { spacing } from '../../theme/layout';

const MIN_TILE_WIDTH = 190;
const TILE_MARGIN = 5;

function FloorTotals(): ReactNode {
  return (
    <View style={styles.totals}>
      <VenueCountersRow counters={useFloorStore(useShallow(countFloor))} showsCapacity />
    </View>
  );
}

export function TablesView({ switcher }: { switcher: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isDisabled = !useIsWritable();
  const tablesById = useFloorStore((floor) => floor.tables);
  const tables = useMemo(() => sortTables(tablesById.values()), [tablesById]);
  const columnCount = Math.max(2, Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH));
  const openAction = {
    label: 'Open a table',
    icon: 'add',
    isDisabled,
    onPress: () => navigation.navigate('TableForm'),
  } as const;

  return (
    <Screen
      isWide
      header={
        <VenueHeader
          title="Floor"
          actions={tables.length > 0 && <IconButton variant="primary" {...openAction} />}
        />
      }
    >
      {switcher}
      <FloorContent>
        {tables.length === 0 ? (
          <EmptyState
            picture={<TableDiagram maxSeats={9} width={210} />}
            title="No games running"
            message="Pick a game and stakes, then seat your first guests."
            action={openAction}
          />
        ) : (
          <View style={scrollStyles.view}>
            <FlashList
              data={tables}
              numColumns={columnCount}
              keyExtractor={(table) => table.id}
              renderItem={({ item }) => (
                <View style={styles.cell}>
                  <TableTile table={item} />
                </View>
              )}
              ListHeaderComponent={FloorTotals}
              contentContainerStyle={styles.grid}
            />
          </View>
        )}
      </FloorContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - TILE_MARGIN, paddingBottom: spacing.md },
  cell: { flex: 1, padding: TILE_MARGIN },
  totals: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
