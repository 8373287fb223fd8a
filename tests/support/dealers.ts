import type { RotationStep } from '@floorcall/domain/dealers/types';

import type { Account } from '../../dev/backend/account';

import type { Room } from './room';

/** Adds a dealer and clocks them on. With `tableId` it also assigns them. */
export async function addDealerOnDuty<TestAccount extends Account>(
  room: Room<TestAccount>,
  { displayName = 'Dana Wolfe', tableId }: { displayName?: string; tableId?: string } = {},
) {
  const dealer = await room.addStaff('dealer', { displayName });
  await dealer.executeCommand('startShift', { venueId: room.venueId });
  if (tableId) await assignDealer(room, dealer, tableId);
  return dealer;
}

export function assignDealer(room: Room, dealer: Account, tableId: string) {
  return room.owner.executeCommand('assignDealer', {
    venueId: room.venueId,
    tableId,
    dealerUserId: dealer.userId,
    isReassignmentConfirmed: true,
  });
}

/** Opens T1 with Dana Wolfe as its dealer. */
export async function openStaffedTable<TestAccount extends Account>(room: Room<TestAccount>) {
  const tableId = await room.openTable();
  return { tableId, dealer: await addDealerOnDuty(room, { tableId }) };
}

export const BREAK_STEP: RotationStep = { type: 'break', id: 'break-1' };

export function createTableSteps(...tableIds: string[]): RotationStep[] {
  return tableIds.map((id) => ({ type: 'table', id }));
}

/** Rotation A: Dana at T1, Priya at T2, then Ivan on its break. */
export async function createStaffedRotation<TestAccount extends Account>(room: Room<TestAccount>) {
  const { venueId, owner } = room;
  const firstTableId = await room.openTable();
  const secondTableId = await room.openTable();
  const steps = [...createTableSteps(firstTableId, secondTableId), BREAK_STEP];
  const { rotationId } = await owner.executeCommand('saveRotation', {
    venueId,
    name: 'Rotation A',
    steps,
  });
  const dana = await addDealerOnDuty(room, { tableId: firstTableId });
  const priya = await addDealerOnDuty(room, { displayName: 'Priya Nair', tableId: secondTableId });
  const ivan = await addDealerOnDuty(room, { displayName: 'Ivan Petrov' });
  await owner.executeCommand('startDealerBreak', {
    venueId,
    dealerUserId: ivan.userId,
    breakStep: { rotationId, stepId: BREAK_STEP.id },
  });

  function advanceRotation(advanceCount = 0) {
    return owner.executeCommand('advanceRotation', { venueId, rotationId, advanceCount });
  }

  return { rotationId, firstTableId, secondTableId, dana, priya, ivan, advanceRotation };
}
