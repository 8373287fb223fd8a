import { formatNextStep } from '@floorcall/domain/dealers/format';
import type { AssignmentProgress } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import { formatDuration } from '@floorcall/domain/time/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/layout';

import { useAssignmentProgress } from './useAssignmentProgress';

function formatProgress(
  { isOverdue, remainingMs }: AssignmentProgress,
  isOnBreak: boolean,
): string {
  const period = isOnBreak ? 'break' : 'down';
  if (!isOverdue) return `${formatDuration(remainingMs)} left in this ${period}`;
  return remainingMs === 0
    ? `This ${period} is up`
    : `This ${period} is ${formatDuration(-remainingMs)} over`;
}

interface AssignmentTimerProps {
  shift: DealerShift;
  /** Drops the card, which leaves a short window more room for the seat map. */
  isCompact?: boolean;
}

/** The time left at the dealer's table or rotation break, and where they go next. */
export function AssignmentTimer({ shift, isCompact }: AssignmentTimerProps): ReactNode {
  const progress = useAssignmentProgress(shift.since);
  const nextStep = formatNextStep(shift);
  const content = (
    <>
      <View style={styles.row}>
        <Text variant={isCompact ? 'bodyStrong' : 'headline'} isTabular>
          {formatProgress(progress, shift.isOnBreak)}
        </Text>
        {nextStep && (
          <Text variant="caption" color="textSecondary">
            Next: {nextStep}
          </Text>
        )}
      </View>
      <ProgressBar
        ratio={progress.elapsedFraction}
        tone={progress.isOverdue ? 'warning' : 'accent'}
      />
    </>
  );
  if (isCompact) return <View style={styles.compact}>{content}</View>;
  return (
    <Card tone={progress.isOverdue ? 'warning' : undefined} style={styles.card}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  compact: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
