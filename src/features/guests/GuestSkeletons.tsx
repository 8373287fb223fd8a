import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../theme/layout';

function ControlBlock({ height = sizes.button }: { height?: number }): ReactNode {
  return <SkeletonBlock height={height} radius={radii.control} />;
}

function FieldBlock({ height }: { height?: number }): ReactNode {
  return (
    <View style={styles.stack}>
      <SkeletonBlock width={80} height={12} />
      <ControlBlock height={height} />
    </View>
  );
}

export function GuestFormSkeleton(): ReactNode {
  const fieldPair = (
    <ButtonRow>
      <FieldBlock />
      <FieldBlock />
    </ButtonRow>
  );
  return (
    <Skeleton>
      {fieldPair}
      {fieldPair}
      <FieldBlock />
      <FieldBlock height={2 * sizes.button} />
    </Skeleton>
  );
}

export function GuestProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <View style={styles.identity}>
          <SkeletonBlock width={64} height={64} radius={radii.pill} />
          <View style={styles.stack}>
            <SkeletonBlock width={160} height={20} />
            <SkeletonBlock width={100} height={14} />
          </View>
        </View>
        <ControlBlock />
      </Card>
      <ControlBlock />
      <ButtonRow>
        <ControlBlock />
        <ControlBlock />
      </ButtonRow>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
