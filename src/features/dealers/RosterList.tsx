import type { RosterGroup } from '@floorcall/domain/dealers/rosterFilters';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ScreenScrollView, scrollStyles } from '../../components/Screen';
import { useFloorStore } from '../../stores/floorStore';
import { spacing } from '../../theme/layout';
import { useIsLargeRoom } from '../tables/useTable';

import { RosterGroupChips } from './RosterGroupChips';
import { useRosterItems } from './useRosterItems';

const CLOCK_ON_HINT = 'Dealers appear here when they clock on from their own phones.';

const EMPTY_TEXTS: Record<RosterGroup, { title: string; message: string }> = {
  all: { title: 'No dealers on duty', message: CLOCK_ON_HINT },
  unstaffed: { title: 'Every table is staffed', message: 'A table without a dealer appears here.' },
  waiting: { title: 'Nobody is waiting', message: 'A dealer who needs a table appears here.' },
  onBreak: { title: 'Nobody is on break', message: 'A dealer appears here during their break.' },
};

function EmptyRoster({ group, query }: { group: RosterGroup; query: string }): ReactNode {
  if (query === '') return <EmptyState picture="id-card-outline" {...EMPTY_TEXTS[group]} />;
  return (
    <EmptyState
      picture="search-outline"
      tone="textSecondary"
      title="No matches"
      message={`No dealer on duty, running table or rotation matches “${query}”.`}
    />
  );
}

export function RosterList({ query }: { query: string }): ReactNode {
  const [selectedGroup, setSelectedGroup] = useState<RosterGroup>('all');
  const hasGroups = useIsLargeRoom() && query === '';
  const group = hasGroups ? selectedGroup : 'all';
  const items = useRosterItems({ group, query });
  const hasDealers = useFloorStore((floor) => floor.shifts.size > 0);

  return (
    <>
      {hasGroups && <RosterGroupChips value={group} onChange={setSelectedGroup} />}
      {items.length === 0 ? (
        <ScreenScrollView>
          <EmptyRoster group={group} query={query} />
        </ScreenScrollView>
      ) : (
        <View style={scrollStyles.view}>
          <FlashList
            // A new filter starts at the top.
            key={`${group} ${query}`}
            data={items}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            renderItem={({ item }) => item.element}
            ListHeaderComponent={
              hasDealers ? null : (
                <View style={styles.header}>
                  <Notice tone="info" {...EMPTY_TEXTS.all} />
                </View>
              )
            }
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={scrollStyles.listContent}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
