import { DomainError } from '../errors/DomainError';
import { isTableRunning } from '../tables/rules';
import type { Table } from '../tables/types';
import { compareNaturally } from '../text/format';
import type { EpochMs } from '../time/types';

import { NO_NEXT_STEP } from './rules';
import type { DealerShift, NextStepFields, Rotation, RotationStep } from './types';

export const MIN_ROTATION_STEPS = 2;
export const MAX_ROTATION_STEPS = 40;
export const MAX_ROTATIONS_PER_VENUE = 100;

/** A rotation step with its current table and dealer. */
export interface RotationSlot {
  step: RotationStep;
  /** Null for a break, and for a table that was removed. */
  table: Table | null;
  shift: DealerShift | null;
  /** True if the table is closed or removed. Dealers move past such a step. */
  isSkipped: boolean;
}

export interface RotationMove {
  shift: DealerShift;
  from: RotationSlot;
  to: RotationSlot;
}

export function getStepTableIds(steps: readonly RotationStep[]): string[] {
  return steps.filter((step) => step.type === 'table').map((step) => step.id);
}

export function sortRotations(rotations: Iterable<Rotation>): Rotation[] {
  return [...rotations].sort((first, second) => compareNaturally(first.name, second.name));
}

/** The first of `Rotation A` to `Rotation Z` that is unused, or an empty name. */
export function suggestRotationName(rotations: readonly Rotation[]): string {
  const names = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => `Rotation ${letter}`);
  return names.find((name) => rotations.every((rotation) => rotation.name !== name)) ?? '';
}

export function createBreakStep(steps: readonly RotationStep[]): RotationStep {
  const usedIds = new Set(steps.map((step) => step.id));
  let breakNumber = 1;
  while (usedIds.has(`break-${breakNumber}`)) breakNumber += 1;
  return { type: 'break', id: `break-${breakNumber}` };
}

export function getSlotLabel({ step, table }: RotationSlot): string {
  if (step.type === 'break') return 'Break';
  return table?.label ?? 'Removed table';
}

export function getRotationSlots(
  rotation: Pick<Rotation, 'id' | 'steps'>,
  tables: ReadonlyMap<string, Table>,
  shifts: readonly DealerShift[],
): RotationSlot[] {
  return rotation.steps.map((step) => {
    if (step.type === 'break') {
      const shift = shifts.find(
        ({ breakStep }) => breakStep?.rotationId === rotation.id && breakStep.stepId === step.id,
      );
      return { step, table: null, shift: shift ?? null, isSkipped: false };
    }
    const table = tables.get(step.id) ?? null;
    const isSkipped = !table || !isTableRunning(table);
    const shift = isSkipped ? null : shifts.find(({ tableId }) => tableId === step.id);
    return { step, table, shift: shift ?? null, isSkipped };
  });
}

/** The slot that follows `stepId` in the cycle; undefined if no other slot is in use. */
export function findNextSlot(
  slots: readonly RotationSlot[],
  stepId: string,
): RotationSlot | undefined {
  const index = slots.findIndex((slot) => slot.step.id === stepId);
  return [...slots.slice(index + 1), ...slots.slice(0, index)].find((slot) => !slot.isSkipped);
}

export function getNextStepFields(slots: readonly RotationSlot[], stepId: string): NextStepFields {
  const nextSlot = findNextSlot(slots, stepId);
  if (!nextSlot) return NO_NEXT_STEP;
  return {
    nextTableLabel: nextSlot.table?.label ?? null,
    isBreakNext: nextSlot.step.type === 'break',
  };
}

/** Every dealer moves on one step, so a step without a dealer moves on too. */
export function getRotationMoves(slots: readonly RotationSlot[]): RotationMove[] {
  return slots.flatMap((from) => {
    const to = findNextSlot(slots, from.step.id);
    return from.shift && to ? [{ shift: from.shift, from, to }] : [];
  });
}

/** The running tables that no dealer moves to. */
export function getTablesLeftWithoutDealer(slots: readonly RotationSlot[]): Table[] {
  const destinationIds = new Set(getRotationMoves(slots).map((move) => move.to.step.id));
  return slots.flatMap(({ step, table, isSkipped }) =>
    table && !isSkipped && !destinationIds.has(step.id) ? [table] : [],
  );
}

/** The next advance is timed from the dealer who has been at a step longest. Null without dealers. */
export function getRotationStartTime(slots: readonly RotationSlot[]): EpochMs | null {
  const startTimes = slots.flatMap(({ shift }) => (shift ? [shift.since] : []));
  return startTimes.length > 0 ? Math.min(...startTimes) : null;
}

export function checkRotationAdvance(
  rotation: Rotation,
  advanceCount: number,
  moves: readonly RotationMove[],
): DomainError | null {
  if (rotation.advanceCount !== advanceCount) {
    return new DomainError(
      'rotationAlreadyAdvanced',
      `rotationId ${rotation.id} has advanceCount ${rotation.advanceCount}, not ${advanceCount}`,
    );
  }
  if (moves.length > 0) return null;
  return new DomainError('rotationWithoutMoves', `rotationId ${rotation.id} moves no dealer`);
}

export function checkRotationSteps(steps: readonly RotationStep[]): DomainError | null {
  if (getStepTableIds(steps).length === 0) {
    return new DomainError('rotationWithoutTable', 'steps has no step of type table');
  }
  if (new Set(steps.map((step) => step.id)).size === steps.length) return null;
  return new DomainError('rotationStepRepeated', 'steps has a repeated id');
}

/** Refuses a name or a table that one of `otherRotations` has. */
export function checkRotationConflicts(
  name: string,
  tables: readonly Table[],
  otherRotations: readonly Rotation[],
): DomainError | null {
  for (const other of otherRotations) {
    if (other.name.toLowerCase() === name.toLowerCase()) {
      return new DomainError('rotationNameInUse', `rotationId ${other.id} has name ${name}`, {
        name: other.name,
      });
    }
    const table = tables.find(({ id }) => other.tableIds.includes(id));
    if (table) {
      return new DomainError(
        'tableInAnotherRotation',
        `tableId ${table.id} is in rotationId ${other.id}`,
        { label: table.label, name: other.name },
      );
    }
  }
  return null;
}
