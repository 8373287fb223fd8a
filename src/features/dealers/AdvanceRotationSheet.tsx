import { dealerErrorMessages } from '@floorcall/domain/dealers/errors';
import {
  checkRotationAdvance,
  getRotationMoves,
  getRotationSlots,
  getSlotLabel,
  getTablesLeftWithoutDealer,
  type RotationSlot,
} from '@floorcall/domain/dealers/rotations';
import { getDealerName } from '@floorcall/domain/dealers/rules';
import type { Rotation } from '@floorcall/domain/dealers/types';
import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { formatCount } from '@floorcall/domain/text/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { spacing } from '../../theme/layout';

import { StepTile } from './StepTile';

function MoveList({ slots }: { slots: RotationSlot[] }): ReactNode {
  const unstaffedLabels = getTablesLeftWithoutDealer(slots).map((table) => table.label);
  return (
    <>
      {unstaffedLabels.length > 0 && (
        <Notice tone="warning" message={`${unstaffedLabels.join(', ')} will have no dealer.`} />
      )}
      <ListGroup>
        {getRotationMoves(slots).map(({ shift, from, to }) => (
          <View
            key={shift.id}
            accessible
            aria-label={`${getDealerName(shift)}, from ${getSlotLabel(from)} to ${getSlotLabel(to)}`}
          >
            <ListRow
              title={getDealerName(shift)}
              trailing={
                <View style={styles.move}>
                  <StepTile table={from.table} />
                  <Icon name="arrow-forward" size={16} color="textSecondary" />
                  <StepTile table={to.table} />
                </View>
              }
            />
          </View>
        ))}
      </ListGroup>
    </>
  );
}

function ConfirmationSheet({ rotation }: { rotation: Rotation }): ReactNode {
  const closeSheet = useClose();
  const tables = useFloorStore((floor) => floor.tables);
  const shifts = useFloorStore((floor) => floor.shifts);
  const advanceRotation = useCommand('advanceRotation', { errorDisplay: 'inline' });
  // The sheet confirms the advance that was next when it opened, and never a later one.
  const [advanceCount] = useState(rotation.advanceCount);
  // Shown while the command runs, since its own snapshots can come before its reply.
  const [confirmedSlots, setConfirmedSlots] = useState<RotationSlot[] | null>(null);
  const slots = confirmedSlots ?? getRotationSlots(rotation, tables, [...shifts.values()]);
  const moves = getRotationMoves(slots);
  const refusal = confirmedSlots ? null : checkRotationAdvance(rotation, advanceCount, moves);
  const dealerCountText = formatCount(moves.length, 'dealer');

  async function confirmAdvance(): Promise<void> {
    setConfirmedSlots(slots);
    const input = { venueId: rotation.venueId, rotationId: rotation.id, advanceCount };
    if (!(await advanceRotation.execute(input))) return setConfirmedSlots(null);
    closeSheet();
    showToast({ message: `${dealerCountText} moved on` });
  }

  if (refusal) {
    return (
      <Sheet title={`Push ${rotation.name}`}>
        <Notice tone="warning" message={getErrorMessage(refusal)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Push ${rotation.name}`}
      subtitle="Everyone moves on one step and is notified."
      footer={
        <>
          <Notice message={advanceRotation.errorMessage} />
          <Button
            label={`Push ${dealerCountText}`}
            icon="sync"
            onPress={confirmAdvance}
            {...advanceRotation.buttonProps}
          />
        </>
      }
    >
      <MoveList slots={slots} />
    </Sheet>
  );
}

export function AdvanceRotationSheet({ route }: RouteProps<'AdvanceRotation'>): ReactNode {
  const rotation = useFloorStore((floor) => floor.rotations.get(route.params.rotationId));
  if (rotation) return <ConfirmationSheet rotation={rotation} />;
  return (
    <Sheet title="Push">
      <Notice tone="warning" message={dealerErrorMessages.rotationNotFound} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  move: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
