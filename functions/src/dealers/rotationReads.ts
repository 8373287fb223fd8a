import {
  getNextStepFields,
  getRotationSlots,
  type RotationSlot,
} from '@floorcall/domain/dealers/rotations';
import { NO_NEXT_STEP } from '@floorcall/domain/dealers/rules';
import type { DealerShift, NextStepFields, Rotation } from '@floorcall/domain/dealers/types';
import { DomainError } from '@floorcall/domain/errors/DomainError';
import type { Table } from '@floorcall/domain/tables/types';

import type { VenueContext, VenueWriteContext } from '../pipeline/context';

export async function loadRotation(
  { reader, refs }: VenueContext,
  rotationId: string,
): Promise<Rotation> {
  const rotation = await reader.get(refs.rotations.doc(rotationId));
  if (rotation) return rotation;
  throw new DomainError('rotationNotFound', `rotationId ${rotationId} does not exist`);
}

export async function findTableRotation(
  { reader, refs }: VenueContext,
  tableId: string,
): Promise<Rotation | undefined> {
  const [rotation] = await reader.query(
    refs.rotations.where('tableIds', 'array-contains', tableId),
  );
  return rotation;
}

/** By table id. A removed table is absent. */
export async function loadRotationTables(
  { reader, refs }: VenueContext,
  rotation: Rotation,
): Promise<Map<string, Table>> {
  const tables = await reader.getAll(rotation.tableIds.map((id) => refs.tables.doc(id)));
  return new Map(tables.map((table) => [table.id, table]));
}

/** Includes the shift of every dealer who is at a step of the rotation. */
export async function loadRotationShifts(
  context: VenueContext,
  rotation: Rotation,
): Promise<DealerShift[]> {
  const tables = await loadRotationTables(context, rotation);
  const tableDealerUserIds = [...tables.values()].flatMap((table) => table.dealerUserId ?? []);
  const userIds = new Set([...tableDealerUserIds, ...rotation.breakDealerUserIds]);
  const openShifts = await context.reader.getAll(
    [...userIds].map((userId) => context.rootRefs.openShifts.doc(userId)),
  );
  return openShifts.map(({ shift }) => shift);
}

export async function loadRotationSlots(
  context: VenueContext,
  rotation: Rotation,
): Promise<RotationSlot[]> {
  const tables = await loadRotationTables(context, rotation);
  return getRotationSlots(rotation, tables, await loadRotationShifts(context, rotation));
}

/**
 * The step that follows the table. It reads without locks, so that assignments at two tables of
 * one rotation do not wait for each other.
 */
export async function loadNextStepFields(
  context: VenueWriteContext,
  tableId: string,
): Promise<NextStepFields> {
  const lockFreeContext = { ...context, reader: context.lockFreeReader };
  const rotation = await findTableRotation(lockFreeContext, tableId);
  if (!rotation) return NO_NEXT_STEP;
  const tables = await loadRotationTables(lockFreeContext, rotation);
  return getNextStepFields(getRotationSlots(rotation, tables, []), tableId);
}
