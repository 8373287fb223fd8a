import { countFloor, getSortedTables } from '@floorcall/domain/floor/selectors';
import {
  filterTables,
  MIN_TABLES_FOR_FILTERS,
  NO_TABLE_FILTER,
} from '@floorcall/domain/tables/filters';
import type { Table } from '@floorcall/domain/tables/types';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '../../components/EmptyState';
import { scrollStyles } from '../../components/Screen';
import { VenueCountersRow } from '../../components/VenueCountersRow';
import { useFloorStore } from '../../stores/floorStore';
import { spacing } from '../../theme/layout';
import { NextUpCard } from '../seating/NextUpCard';

import { TableFilterChips } from './TableFilterChips';
import { TableTile } from './TableTile';

const MIN_TILE_WIDTH = 190;
const TILE_MARGIN = 5;

function FloorTotals(): ReactNode {
  return (
    <View style={styles.totals}>
      <VenueCountersRow counters={useFloorStore(useShallow(countFloor))} showsCapacity />
    </View>
  );
}

function renderTile({ item }: { item: Table }): ReactElement {
  return (
    <View style={styles.cell}>
      <TableTile table={item} />
    </View>
  );
}

/** The totals, the next suggestion and a tile per table. */
export function TableGrid(): ReactNode {
  const columnCount = Math.max(2, Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH));
  const tables = useFloorStore(getSortedTables);
  const [selectedFilter, setSelectedFilter] = useState(NO_TABLE_FILTER);
  const hasFilters = tables.length >= MIN_TABLES_FOR_FILTERS;
  const filter = hasFilters ? selectedFilter : NO_TABLE_FILTER;
  const visibleTables = useFloorStore(useShallow((floor) => filterTables(floor, tables, filter)));

  return (
    <View style={scrollStyles.view}>
      <FlashList
        data={visibleTables}
        numColumns={columnCount}
        keyExtractor={(table) => table.id}
        renderItem={renderTile}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            <FloorTotals />
            <NextUpCard />
            {hasFilters && (
              <TableFilterChips tables={tables} filter={filter} onChange={setSelectedFilter} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            picture="funnel-outline"
            tone="textSecondary"
            title="No tables match"
            message="No running table fits these filters."
            action={{
              label: 'Show all tables',
              variant: 'secondary',
              onPress: () => setSelectedFilter(NO_TABLE_FILTER),
            }}
          />
        }
        contentContainerStyle={styles.grid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - TILE_MARGIN, paddingBottom: spacing.md },
  header: {
    paddingHorizontal: TILE_MARGIN,
    paddingBottom: spacing.md - TILE_MARGIN,
    gap: spacing.md,
  },
  cell: { flex: 1, padding: TILE_MARGIN },
  totals: { paddingHorizontal: spacing.xs },
});
