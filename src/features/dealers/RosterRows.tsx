import {
  formatAssignmentCount,
  formatNextStep,
  formatShiftStatus,
} from '@floorcall/domain/dealers/format';
import { getSlotLabel, type RotationSlot } from '@floorcall/domain/dealers/rotations';
import { ASSIGNMENT_COUNT_WARNING, getDealerName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { formatDuration } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button, type ButtonProps } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { Text, type TextProps } from '../../components/Text';
import { useIsWritable } from '../../hooks/useIsWritable';

import { StepTile } from './StepTile';
import { useAssignmentProgress } from './useAssignmentProgress';

function RowButton(props: ButtonProps): ReactNode {
  return <Button isCompact isDisabled={!useIsWritable()} {...props} />;
}

function getCaptionProps(isWarning: boolean): TextProps {
  return isWarning
    ? { variant: 'captionStrong', color: 'warning' }
    : { variant: 'caption', color: 'textSecondary' };
}

function AssignmentSummary({ shift }: { shift: DealerShift }): ReactNode {
  const count = shift.consecutiveAssignmentCount;
  const needsBreak = count >= ASSIGNMENT_COUNT_WARNING;
  const { isOverdue } = useAssignmentProgress(shift.since);
  return (
    <>
      <Text {...getCaptionProps(isOverdue)}>
        <LiveText getText={(now) => formatDuration(now - shift.since)} />
      </Text>
      {' · '}
      <Text {...getCaptionProps(needsBreak)}>{formatAssignmentCount(count)}</Text>
    </>
  );
}

/** A dealer at `table`, or on break if it is null. */
export function DealerRow({
  shift,
  table,
}: {
  shift: DealerShift;
  table: Table | null;
}): ReactNode {
  const navigation = useNavigation();
  const nextStep = formatNextStep(shift);
  return (
    <ListRow
      leading={<StepTile table={table} />}
      title={getDealerName(shift)}
      subtitle={
        table ? (
          <AssignmentSummary shift={shift} />
        ) : (
          <LiveText getText={(now) => formatShiftStatus(shift, undefined, now)} />
        )
      }
      trailing={nextStep && <Badge icon="arrow-forward" label={nextStep} />}
      hasChevron={!nextStep}
      onPress={() => navigation.navigate('DealerActions', { dealerUserId: shift.userId })}
    />
  );
}

export function TableRow({ table, shift }: { table: Table; shift: DealerShift | null }): ReactNode {
  const navigation = useNavigation();
  if (shift) return <DealerRow shift={shift} table={table} />;
  return (
    <ListRow
      leading={<StepTile table={table} />}
      title="No dealer"
      titleColor="warning"
      subtitle={formatGame(table)}
      action={
        <RowButton
          label="Assign"
          variant="secondary"
          accessibilityLabel={`Assign a dealer to ${table.label}`}
          onPress={() => navigation.navigate('AssignDealer', { tableId: table.id })}
        />
      }
    />
  );
}

export function SlotRow({
  rotationId,
  slot,
}: {
  rotationId: string;
  slot: RotationSlot;
}): ReactNode {
  const navigation = useNavigation();
  const { step, table, shift, isSkipped } = slot;
  if (isSkipped) {
    return (
      <ListRow
        leading={table ? <StepTile table={table} /> : <IconTile icon="close" />}
        title={table ? 'Table closed' : 'Table removed'}
        titleColor="warning"
        subtitle="Pushes skip it"
        action={
          <RowButton
            label="Replace"
            variant="secondary"
            accessibilityLabel={`Replace ${getSlotLabel(slot)} in the rotation`}
            onPress={() => navigation.navigate('RotationEditor', { rotationId })}
          />
        }
      />
    );
  }
  if (table) return <TableRow table={table} shift={shift} />;
  if (shift) return <DealerRow shift={shift} table={null} />;
  return (
    <ListRow
      leading={<StepTile table={null} />}
      title="Nobody on break"
      titleColor="warning"
      subtitle="Leaves a gap at the next push"
      action={
        <RowButton
          label="Fill"
          variant="secondary"
          accessibilityLabel="Fill the break"
          onPress={() => navigation.navigate('AssignBreak', { rotationId, stepId: step.id })}
        />
      }
    />
  );
}

interface WaitingRowProps {
  shift: DealerShift;
  /** A table without a dealer, which one tap assigns. */
  suggestedTable: Table | undefined;
  isAssigning: boolean;
  onAssign: (table: Table) => unknown;
}

export function WaitingRow({
  shift,
  suggestedTable,
  isAssigning,
  onAssign,
}: WaitingRowProps): ReactNode {
  const navigation = useNavigation();
  const name = getDealerName(shift);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={<LiveText getText={(now) => formatShiftStatus(shift, undefined, now)} />}
      onPress={() => navigation.navigate('DealerActions', { dealerUserId: shift.userId })}
      action={
        suggestedTable && (
          <RowButton
            label={`Assign to ${suggestedTable.label}`}
            accessibilityLabel={`Assign ${name} to ${suggestedTable.label}`}
            isLoading={isAssigning}
            onPress={() => onAssign(suggestedTable)}
            style={styles.assignButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ assignButton: { maxWidth: '42%' } });
