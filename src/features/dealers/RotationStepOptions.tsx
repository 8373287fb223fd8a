import { createBreakStep, MAX_ROTATION_STEPS } from '@floorcall/domain/dealers/rotations';
import type { RotationStep } from '@floorcall/domain/dealers/types';
import { isTableRunning, sortTables } from '@floorcall/domain/tables/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ChipRow } from '../../components/Chip';
import { Field } from '../../components/Field';
import { SearchField } from '../../components/SearchField';
import { useOptionSearch } from '../../hooks/useOptionSearch';
import { useFloorStore } from '../../stores/floorStore';
import { spacing } from '../../theme/layout';

import type { RotationStepsProps } from './RotationStepList';

/** One button for a break, and one for each table that is in no rotation yet. */
export function RotationStepOptions({
  rotationId,
  steps,
  onChange,
}: RotationStepsProps): ReactNode {
  const tables = useFloorStore((floor) => floor.tables);
  const rotations = useFloorStore((floor) => floor.rotations);
  const otherRotations = [...rotations.values()].filter(({ id }) => id !== rotationId);
  const usedIds = new Set([
    ...steps.map(({ id }) => id),
    ...otherRotations.flatMap(({ tableIds }) => tableIds),
  ]);
  const availableTables = sortTables(tables.values())
    .filter((table) => !usedIds.has(table.id))
    .sort((first, second) => Number(isTableRunning(second)) - Number(isTableRunning(first)));
  const { isSearchable, query, setQuery, visibleOptions } = useOptionSearch(
    availableTables,
    (table) => [table.label],
  );
  const isFull = steps.length >= MAX_ROTATION_STEPS;

  function renderOption(step: RotationStep, label: string): ReactNode {
    return (
      <Button
        key={step.type === 'break' ? step.type : step.id}
        label={label}
        accessibilityLabel={`Add ${label}`}
        icon={step.type === 'break' ? 'cafe-outline' : 'add'}
        variant="secondary"
        isCompact
        isDisabled={isFull}
        onPress={() => onChange([...steps, step])}
      />
    );
  }

  return (
    <Field
      label="Add a step"
      hint={
        isFull
          ? `A rotation has up to ${MAX_ROTATION_STEPS} steps.`
          : 'A table can be in one rotation.'
      }
    >
      {isSearchable && <SearchField label="Find a table" value={query} onChange={setQuery} />}
      <View style={styles.options}>
        <ChipRow>
          {renderOption(createBreakStep(steps), 'Break')}
          {visibleOptions.map((table) =>
            renderOption(
              { type: 'table', id: table.id },
              isTableRunning(table) ? table.label : `${table.label} (closed)`,
            ),
          )}
        </ChipRow>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ options: { paddingVertical: spacing.xs } });
