import type { RosterGroup } from '@floorcall/domain/dealers/rosterFilters';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView, scrollStyles } from '../../components/Screen';
import { sizes, spacing } from '../../theme/layout';
import { useIsLargeRoom } from '../tables/useTable';

import { RosterGroupChips } from './RosterGroupChips';
import { NO_DEALERS_TEXTS, RosterPrompt } from './RosterPrompt';
import { useRosterItems } from './useRosterItems';

const EMPTY_TEXTS: Record<RosterGroup, { title: string; message: string }> = {
  all: NO_DEALERS_TEXTS,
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
  return (
    <View style={styles.column}>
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
            ListHeaderComponent={query === '' ? <RosterPrompt /> : null}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={scrollStyles.listContent}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.md,
  },
});
