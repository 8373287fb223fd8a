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

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsWritable } from '../../hooks/useIsWritable';
import { spacing } from '../../theme/layout';

import { useAssignmentProgress } from './useAssignmentProgress';

function formatCountdown({ remainingMs }: AssignmentProgress): string {
  return remainingMs === 0 ? 'Now' : formatDuration(Math.abs(remainingMs));
}

/** `progress` is null for a rotation in which nobody would move. */
function RotationTitle({
  rotation,
  progress,
}: {
  rotation: Rotation;
  progress: AssignmentProgress | null;
}): ReactNode {
  const navigation = useNavigation();
  const caption = progress?.isOverdue ? 'Overdue' : 'Next push';
  const countdown = progress ? formatCountdown(progress) : 'Not running';
  return (
    <Touchable
      aria-label={`Edit ${rotation.name}. ${caption}: ${countdown}`}
      onPress={() => navigation.navigate('RotationEditor', { rotationId: rotation.id })}
      style={styles.title}
    >
      <Text variant="label" color="textSecondary" numberOfLines={3}>
        {rotation.name} · {caption}
        {'\u00a0'}
        <Icon name="create-outline" size={13} color="textSecondary" />
      </Text>
      <Text variant="display" color={progress?.isOverdue ? 'warning' : 'textPrimary'} isTabular>
        {countdown}
      </Text>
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
        <RotationTitle rotation={rotation} progress={progress} />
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
      <RotationTitle rotation={rotation} progress={null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
