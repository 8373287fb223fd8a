import {
  getNextStepFields,
  getRotationSlots,
  type RotationSlot,
} from '@floorcall/domain/dealers/rotations';
import { NO_NEXT_STEP } from '@floorcall/domain/dealers/rules';
import type { Table } from '@floorcall/domain/tables/types';

import type { VenueWriteContext } from '../pipeline/context';

import { findTableRotation, loadRotationShifts, loadRotationTables } from './rotationReads';
import { saveShift } from './shiftWrites';

/** Writes each dealer's next step to their shift, where it has changed. */
export function saveNextSteps(context: VenueWriteContext, slots: readonly RotationSlot[]): void {
  for (const { shift, step } of slots) {
    if (!shift) continue;
    const { nextTableLabel, isBreakNext } = getNextStepFields(slots, step.id);
    if (nextTableLabel !== shift.nextTableLabel || isBreakNext !== shift.isBreakNext) {
      saveShift(context, { ...shift, nextTableLabel, isBreakNext });
    }
  }
}

/** The dealers of `slots` keep their table or break, outside any rotation. */
export function detachDealers(context: VenueWriteContext, slots: readonly RotationSlot[]): void {
  for (const { shift } of slots) {
    if (shift) saveShift(context, { ...shift, ...NO_NEXT_STEP, breakStep: null });
  }
}

/** Call it when a table closes, reopens or changes its label. `table` is the state after the change. */
export async function refreshNextSteps(context: VenueWriteContext, table: Table): Promise<void> {
  const rotation = await findTableRotation(context, table.id);
  if (!rotation) return;
  const tables = await loadRotationTables(context, rotation);
  const shifts = await loadRotationShifts(context, rotation);
  saveNextSteps(context, getRotationSlots(rotation, tables.set(table.id, table), shifts));
}
