import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../theme/layout';

import { DisplayText } from './DisplayText';

const SKELETON_NAME_WIDTHS = ['60%', '45%', '55%', '40%', '50%'] as const;

interface DisplaySkeletonProps {
  columnCount: number;
  scale: number;
}

export function DisplaySkeleton({ columnCount, scale }: DisplaySkeletonProps): ReactNode {
  return (
    <Skeleton>
      <View style={styles.panels}>
        {Array.from({ length: columnCount }, (_value, index) => (
          <Card key={index} style={[styles.panel, { padding: 20 * scale, gap: 28 * scale }]}>
            <SkeletonBlock width="80%" height={32 * scale} />
            {SKELETON_NAME_WIDTHS.map((width) => (
              <SkeletonBlock key={width} width={width} height={20 * scale} />
            ))}
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

/** Unlike EmptyState, it grows with the screen, to be read from across the room. */
export function DisplayEmptyState({ scale }: { scale: number }): ReactNode {
  return (
    <View style={[styles.empty, { gap: spacing.lg * scale }]}>
      <IconTile icon="list-outline" tone="success" size={128 * scale} />
      <DisplayText role="heading" variant="display" size={40 * scale}>
        No games running
      </DisplayText>
      <DisplayText size={22 * scale} color="textSecondary">
        Ask the floor staff to start a list.
      </DisplayText>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flexDirection: 'row', gap: spacing.md },
  panel: { flex: 1 },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
