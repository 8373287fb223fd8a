import {
  getRotationMoves,
  getRotationStartTime,
  type RotationSlot,
} from '@floorcall/domain/dealers/rotations';
import type { AssignmentProgress } from '@floorcall/domain/dealers/rules';
import type { Rotation } from '@floorcall/domain/dealers/types';
import { formatDuration } from '@floorcall/domain/time/format';
import type { EpochMs } from '@floorcall/domain/time/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAssignmentProgress } from './useAssignmentProgress';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsWritable } from '../../hooks/useIsWritable';
import { spacing } from '../../theme/layout';

function formatCountdown({ isOverdue, remainingMs }: AssignmentProgress): string {
  if (!isOverdue) return formatDuration(remainingMs);
  return remainingMs === 0 ? 'Due now' : `${formatDuration(-remainingMs)} late`;
}

function RotationTitle({
  rotation,
  statusText,
  isOverdue,
}: {
  rotation: Rotation;
  statusText: string;
  isOverdue?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Edit ${rotation.name}. Next push: ${statusText}`}
      onPress={() => navigation.navigate('RotationEditor', { rotationId: rotation.id })}
      style={styles.title}
    >
      <Text variant="label" color="textSecondary" numberOfLines={2}>
        {rotation.name} · Next push
      </Text>
      <View style={styles.status}>
        <Text
          variant="display"
          color={isOverdue ? 'warning' : 'textPrimary'}
          isTabular
          style={styles.statusText}
        >
          {statusText}
        </Text>
        <Icon name="create-outline" size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

function CountdownCard({
  rotation,
  startedAt,
}: {
  rotation: Rotation;
  startedAt: EpochMs;
}): ReactNode {
  const navigation = useNavigation();
  const isWritable = useIsWritable();
  const progress = useAssignmentProgress(startedAt);
  const { isOverdue } = progress;
  return (
    <Card tone={isOverdue ? 'warning' : undefined}>
      <View style={styles.row}>
        <RotationTitle
          rotation={rotation}
          statusText={formatCountdown(progress)}
          isOverdue={isOverdue}
        />
        <Button
          label="Push now"
          icon="sync"
          accessibilityLabel={`Push now, ${rotation.name}`}
          isDisabled={!isWritable}
          onPress={() => navigation.navigate('AdvanceRotation', { rotationId: rotation.id })}
        />
      </View>
      <ProgressBar ratio={progress.elapsedFraction} tone={isOverdue ? 'warning' : 'accent'} />
    </Card>
  );
}

export function RotationCard({
  rotation,
  slots,
}: {
  rotation: Rotation;
  slots: RotationSlot[];
}): ReactNode {
  const startedAt = getRotationStartTime(slots);
  if (startedAt !== null && getRotationMoves(slots).length > 0) {
    return <CountdownCard rotation={rotation} startedAt={startedAt} />;
  }
  return (
    <Card>
      <RotationTitle rotation={rotation} statusText="Not running" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
});
