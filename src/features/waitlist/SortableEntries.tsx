import type { GameStakes } from '@floorcall/domain/tables/types';
import { moveEntry } from '@floorcall/domain/waitlist/positions';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import { Card } from '../../components/Card';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useVenue } from '../../stores/sessionStore';
import { MOTION_DURATION_MS } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

import { EntryRow } from './EntryRow';
import { useListEntries } from './useWaitlists';

/** The order after a drop. It is shown until the server's list differs from `baseEntries`. */
interface DroppedOrder {
  baseEntries: WaitlistEntry[];
  entries: WaitlistEntry[];
}

interface SortableEntriesProps {
  game: GameStakes;
  visibleCount: number;
  /** Scrolls while a row is dragged past the screen's edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function SortableEntries({
  game,
  visibleCount,
  scrollViewRef,
}: SortableEntriesProps): ReactNode {
  const styles = useStyles();
  const venueId = useVenue().id;
  const reorderEntry = useCommand('reorderWaitlistEntry');
  const serverEntries = useListEntries(game);
  const [droppedOrder, setDroppedOrder] = useState<DroppedOrder | null>(null);
  const entries =
    droppedOrder?.baseEntries === serverEntries ? droppedOrder.entries : serverEntries;
  const visibleEntries = useMemo(() => entries.slice(0, visibleCount), [entries, visibleCount]);

  async function saveDrop(drop: SortableGridDragEndParams<WaitlistEntry>): Promise<void> {
    const { data, fromIndex, toIndex } = drop;
    const entry = data[toIndex];
    if (!entry || fromIndex === toIndex) return;
    const previousEntryId = data[toIndex - 1]?.id ?? null;
    setDroppedOrder({
      baseEntries: serverEntries,
      entries: moveEntry(entries, entry, previousEntryId),
    });
    const result = await reorderEntry.execute({ venueId, entryId: entry.id, previousEntryId });
    if (result) showToast({ message: `Moved to number ${toIndex + 1}` });
    else setDroppedOrder(null);
  }

  const renderEntry = useCallback<SortableGridRenderItem<WaitlistEntry>>(
    ({ item, index }) => (
      <View style={[styles.row, index > 0 && styles.divider]}>
        <EntryRow entry={item} index={index} isDraggable />
      </View>
    ),
    [styles],
  );

  return (
    <Card style={styles.card}>
      <Sortable.Grid
        customHandle
        data={visibleEntries}
        renderItem={renderEntry}
        onDragEnd={(drop) => void saveDrop(drop)}
        sortEnabled={!reorderEntry.isDisabled && !reorderEntry.isPending}
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        enableActiveItemSnap={false}
        dragActivationDelay={0}
        activeItemScale={1.02}
        activationAnimationDuration={MOTION_DURATION_MS}
        dropAnimationDuration={MOTION_DURATION_MS}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 0 },
  // Opaque, so that a dragged row covers the rows it passes.
  row: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.surface },
  divider: { borderTopColor: colors.border },
}));
