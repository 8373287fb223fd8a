import { searchTables } from '@floorcall/domain/floor/search';
import { countFloor, getSortedTables } from '@floorcall/domain/floor/selectors';
import { filterTables, NO_TABLE_FILTER, type TableFilter } from '@floorcall/domain/tables/filters';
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
import { ClosingCard } from '../guests/ClosingCard';
import { NextUpCard } from '../seating/NextUpCard';

import { TableFilterChips } from './TableFilterChips';
import { TableTile } from './TableTile';
import { useIsLargeRoom } from './useTable';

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

/** A search covers every table, whichever filter is selected. */
function useMatchingTables(query: string, filter: TableFilter): readonly Table[] {
  const tables = useFloorStore(getSortedTables);
  const shifts = useFloorStore((floor) => floor.shifts);
  const filteredTables = useFloorStore(useShallow((floor) => filterTables(floor, tables, filter)));
  return query === '' ? filteredTables : searchTables(tables, shifts.values(), query);
}

/** The totals, the next suggestion and a tile per table; during a search, only the tiles that match. */
export function TableGrid({ query }: { query: string }): ReactNode {
  const columnCount = Math.max(2, Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH));
  const tables = useFloorStore(getSortedTables);
  const [selectedFilter, setSelectedFilter] = useState(NO_TABLE_FILTER);
  const hasFilters = useIsLargeRoom();
  const filter = hasFilters ? selectedFilter : NO_TABLE_FILTER;
  const visibleTables = useMatchingTables(query, filter);
  const isSearching = query !== '';

  return (
    <View style={scrollStyles.view}>
      <FlashList
        // A new search starts at the top.
        key={query}
        data={visibleTables}
        numColumns={columnCount}
        keyExtractor={(table) => table.id}
        renderItem={renderTile}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          isSearching ? null : (
            <View style={styles.header}>
              <FloorTotals />
              <NextUpCard />
              <ClosingCard />
              {hasFilters && (
                <TableFilterChips tables={tables} filter={filter} onChange={setSelectedFilter} />
              )}
            </View>
          )
        }
        ListEmptyComponent={
          isSearching ? (
            <EmptyState
              picture="search-outline"
              tone="textSecondary"
              title="No matches"
              message={`No table’s label or dealer matches “${query}”.`}
            />
          ) : (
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
          )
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
