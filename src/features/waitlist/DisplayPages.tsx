import { SECOND_MS } from '@floorcall/domain/time/types';
import { getDisplayPages } from '@floorcall/domain/waitlist/display';
import { findEstimatedMinutes } from '@floorcall/domain/waitlist/estimates';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { useNow } from '../../hooks/useNow';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

import { countVisibleRows, DisplayColumnCard } from './DisplayColumnCard';
import { useWaitEstimates } from './useWaitEstimates';
import { useWaitlists } from './useWaitlists';

const PAGE_DURATION_MS = 8 * SECOND_MS;
const MIN_COLUMN_WIDTH = 285;
const MAX_DOT_COUNT = 12;

function PageDots({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }): ReactNode {
  const styles = useStyles();
  const dotCount = pageCount > 1 ? Math.min(pageCount, MAX_DOT_COUNT) : 0;
  const currentDotIndex = Math.floor((pageIndex * dotCount) / pageCount);
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: dotCount }, (_value, index) => (
        <View key={index} style={[styles.dot, index === currentDotIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

/** Fits as many lists and names as the screen holds, and turns through the rest by the clock. */
export function DisplayPages({ scale }: { scale: number }): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [columnHeight, setColumnHeight] = useState(window.height);
  const lists = useWaitlists();
  const estimates = useWaitEstimates();
  const columnCount = Math.max(1, Math.floor(window.width / (MIN_COLUMN_WIDTH * scale)));
  const pages = getDisplayPages(lists, columnCount, countVisibleRows(columnHeight, scale));
  const pageIndex = useNow((now) => Math.floor(now / PAGE_DURATION_MS) % Math.max(1, pages.length));
  const columns = pages[pageIndex];

  if (!columns) {
    return (
      <EmptyState
        picture="list-outline"
        title="No games running"
        message="Ask the floor staff to start a list."
      />
    );
  }
  return (
    <View style={styles.board}>
      <View
        style={styles.columns}
        onLayout={(event) => setColumnHeight(event.nativeEvent.layout.height)}
      >
        {columns.map((column) => (
          <DisplayColumnCard
            key={column.list.key}
            column={column}
            estimatedMinutes={findEstimatedMinutes(estimates, column.list)}
            scale={scale}
          />
        ))}
      </View>
      <PageDots pageIndex={pageIndex} pageCount={pages.length} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  board: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.md, overflow: 'hidden' },
  dots: {
    height: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  currentDot: { width: 20, backgroundColor: colors.accent },
}));
