import {
  getRotationSlots,
  getSlotLabel,
  type RotationSlot,
} from '@floorcall/domain/dealers/rotations';
import { getDealerName } from '@floorcall/domain/dealers/rules';
import type { RotationStep } from '@floorcall/domain/dealers/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useFloorStore } from '../../stores/floorStore';
import { radii, sizes, spacing } from '../../theme/layout';

export interface RotationStepsProps {
  /** Undefined for a rotation that is not saved yet. */
  rotationId: string | undefined;
  steps: RotationStep[];
  onChange: (steps: RotationStep[]) => void;
}

interface RotationStepListProps extends RotationStepsProps {
  /** Scrolls while a step is dragged past the screen's edge. */
  scrollViewRef: SortableGridProps<RotationSlot>['scrollableRef'];
}

function formatOccupant({ shift, isSkipped }: RotationSlot): string {
  if (isSkipped) return 'Closed';
  return shift ? getDealerName(shift) : 'No dealer';
}

export function RotationStepList({
  rotationId = '',
  steps,
  onChange,
  scrollViewRef,
}: RotationStepListProps): ReactNode {
  const tables = useFloorStore((floor) => floor.tables);
  const shifts = useFloorStore((floor) => floor.shifts);
  const slots = getRotationSlots({ id: rotationId, steps }, tables, [...shifts.values()]);

  function moveStep(step: RotationStep, toIndex: number): void {
    const otherSteps = steps.filter(({ id }) => id !== step.id);
    onChange([...otherSteps.slice(0, toIndex), step, ...otherSteps.slice(toIndex)]);
  }

  function renderSlot({ item: slot, index }: { item: RotationSlot; index: number }): ReactNode {
    const label = getSlotLabel(slot);
    return (
      <Card style={styles.row}>
        <Sortable.Handle>
          <View testID={`drag-handle-${label}`} style={styles.handle}>
            <Icon name="reorder-three" size={24} color="textSecondary" />
          </View>
        </Sortable.Handle>
        <View style={styles.texts}>
          <Text
            variant="headline"
            color={slot.step.type === 'break' ? 'warning' : 'textPrimary'}
            numberOfLines={1}
          >
            {label}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatOccupant(slot)}
          </Text>
        </View>
        <IconButton
          icon="chevron-up"
          label={`Move ${label} up`}
          variant="plain"
          isDisabled={index === 0}
          onPress={() => moveStep(slot.step, index - 1)}
        />
        <IconButton
          icon="chevron-down"
          label={`Move ${label} down`}
          variant="plain"
          isDisabled={index === steps.length - 1}
          onPress={() => moveStep(slot.step, index + 1)}
        />
        <IconButton
          icon="close"
          label={`Remove ${label}`}
          variant="plain"
          onPress={() => onChange(steps.filter(({ id }) => id !== slot.step.id))}
        />
      </Card>
    );
  }

  if (steps.length === 0) {
    return (
      <EmptyState
        picture="sync"
        title="No steps yet"
        message="Add tables and breaks in the order that dealers move through them."
      />
    );
  }
  return (
    <>
      <SectionLabel label="Push order" />
      <Sortable.Grid
        data={slots}
        keyExtractor={(slot) => slot.step.id}
        renderItem={renderSlot}
        rowGap={spacing.sm}
        customHandle
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={0}
        onDragEnd={({ data }) => onChange(data.map((slot) => slot.step))}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        After the last step, dealers return to the first.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.xs,
    paddingLeft: 0,
    borderRadius: radii.control,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
