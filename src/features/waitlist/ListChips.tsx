import { formatGame } from '@floorcall/domain/tables/games';
import type { Waitlist } from '@floorcall/domain/waitlist/lists';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { spacing } from '../../theme/layout';

import { selectList } from './useWaitlists';

/** Leaves the end of the previous chip in view, which shows that the row scrolls. */
const SCROLL_MARGIN = 64;

interface ListChipsProps {
  lists: readonly Waitlist[];
  selectedKey: string;
}

/** Scrolls the selected chip into view, since a sheet can select a list that is off screen. */
export function ListChips({ lists, selectedKey }: ListChipsProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByKey, setOffsetsByKey] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByKey[selectedKey] ?? 0;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {lists.map((list) => (
        <View
          key={list.key}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByKey((offsets) => ({ ...offsets, [list.key]: layout.x }))
          }
        >
          <Chip
            label={`${formatGame(list)} · ${list.entries.length}`}
            isSelected={list.key === selectedKey}
            onPress={() => selectList(list)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
