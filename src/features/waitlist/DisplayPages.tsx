import { SECOND_MS } from '@floorcall/domain/time/types';
import { paginateDisplay } from '@floorcall/domain/waitlist/displayPages';
import { findEstimatedMinutes } from '@floorcall/domain/waitlist/estimates';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { radii, spacing } from '../../theme/layout';
import { createThemedStyles } from '../../theme/useTheme';

import { countVisibleRows, DisplayPanelCard } from './DisplayPanelCard';
import { DisplayEmptyState } from './DisplayPlaceholders';
import { useWaitEstimates } from './useWaitEstimates';
import { useWaitlists } from './useWaitlists';

const PAGE_DURATION_MS = 8 * SECOND_MS;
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
export function DisplayPages({
  columnCount,
  scale,
}: {
  columnCount: number;
  scale: number;
}): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [panelHeight, setPanelHeight] = useState(window.height);
  const lists = useWaitlists();
  const estimates = useWaitEstimates();
  const pages = paginateDisplay(lists, columnCount, countVisibleRows(panelHeight, scale));
  const pageIndex = useNow((now) => Math.floor(now / PAGE_DURATION_MS) % Math.max(1, pages.length));
  const panels = pages[pageIndex];

  if (!panels) return <DisplayEmptyState scale={scale} />;
  return (
    <View style={styles.board}>
      <View
        style={styles.panels}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        {panels.map((panel) => (
          <DisplayPanelCard
            key={panel.list.key}
            panel={panel}
            estimatedMinutes={findEstimatedMinutes(estimates, panel.list)}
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
  panels: { flex: 1, flexDirection: 'row', gap: spacing.md, overflow: 'hidden' },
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
