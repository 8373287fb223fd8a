import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../theme/layout';

export function RequestsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index}>
          <View style={styles.header}>
            <SkeletonBlock width={40} height={40} radius={radii.icon} />
            <View style={styles.titles}>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
          <ButtonRow>
            <SkeletonBlock height={sizes.touchTarget} radius={radii.icon} />
            <SkeletonBlock height={sizes.touchTarget} radius={radii.icon} />
          </ButtonRow>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.sm },
});
