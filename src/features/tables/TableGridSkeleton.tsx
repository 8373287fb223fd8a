import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ScreenScrollView } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/layout';

function TileSkeleton(): ReactNode {
  return (
    <Card style={styles.tile}>
      <SkeletonBlock width="45%" height={18} />
      <View style={styles.diagram}>
        <SkeletonBlock width="85%" height={60} radius={radii.pill} />
      </View>
      <SkeletonBlock width="60%" height={12} />
      <SkeletonBlock width="45%" height={10} />
    </Card>
  );
}

export function TableGridSkeleton(): ReactNode {
  return (
    <ScreenScrollView>
      <Skeleton>
        <ButtonRow>
          {[0, 1, 2, 3].map((index) => (
            <SkeletonBlock key={index} width="70%" height={44} radius={radii.icon} />
          ))}
        </ButtonRow>
        {[0, 1, 2].map((rowIndex) => (
          <ButtonRow key={rowIndex}>
            <TileSkeleton />
            <TileSkeleton />
          </ButtonRow>
        ))}
      </Skeleton>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.md, gap: spacing.sm },
  diagram: { alignItems: 'center', paddingVertical: spacing.xs },
});
