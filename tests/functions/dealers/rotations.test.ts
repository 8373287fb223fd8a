import type { RotationStep } from '@floorcall/domain/dealers/types';

import {
  addDealerOnDuty,
  BREAK_STEP,
  createStaffedRotation,
  createTableSteps,
  openStaffedTable,
} from '../../support/dealers';
import { registerDevice } from '../../support/devices';
import { readDocuments } from '../../support/documents';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

import { readOpenAssignments, readShift } from './dealerDocuments';

async function createRotationRoom() {
  const room = await createTestRoom();
  return { room, venueId: room.venueId, ...(await createStaffedRotation(room)) };
}

function saveRotation(
  room: TestRoom,
  steps: RotationStep[],
  fields: { name?: string; rotationId?: string } = {},
) {
  return room.owner.executeCommand('saveRotation', {
    venueId: room.venueId,
    name: 'Rotation B',
    steps,
    ...fields,
  });
}

describe('saveRotation', () => {
  it('tells a dealer who is already at a table their next one', async () => {
    const room = await createTestRoom();
    const { dealer, tableId } = await openStaffedTable(room);

    await saveRotation(room, createTableSteps(tableId, await room.openTable()));

    expect(await readShift(room, dealer)).toMatchObject({ tableId, nextTableLabel: 'T2' });
  });

  it('updates the next steps when the order changes', async () => {
    const { room, rotationId, firstTableId, secondTableId, dana, ivan } =
      await createRotationRoom();

    await saveRotation(room, [...createTableSteps(secondTableId, firstTableId), BREAK_STEP], {
      rotationId,
    });

    expect(await readShift(room, dana)).toMatchObject({ nextTableLabel: null, isBreakNext: true });
    expect(await readShift(room, ivan)).toMatchObject({ nextTableLabel: 'T2' });
  });

  it('detaches the dealer of a removed step', async () => {
    const { room, rotationId, firstTableId, secondTableId, ivan } = await createRotationRoom();

    await saveRotation(room, createTableSteps(firstTableId, secondTableId), { rotationId });

    expect(await readShift(room, ivan)).toMatchObject({
      isOnBreak: true,
      breakStep: null,
      nextTableLabel: null,
    });
  });

  it('keeps several rotations in one venue', async () => {
    const { room } = await createRotationRoom();

    await saveRotation(room, [...createTableSteps(await room.openTable()), BREAK_STEP]);

    expect(await readDocuments(room.refs.rotations)).toHaveLength(2);
  });

  it('refuses a table that is in another rotation', async () => {
    const { room, firstTableId } = await createRotationRoom();

    await expect(
      saveRotation(room, [...createTableSteps(firstTableId), BREAK_STEP]),
    ).rejects.toMatchObject({
      code: 'tableInAnotherRotation',
      parameters: { label: 'T1', name: 'Rotation A' },
    });
  });

  it('refuses a name that another rotation has, in any case', async () => {
    const { room } = await createRotationRoom();
    const steps = [...createTableSteps(await room.openTable()), BREAK_STEP];

    await expect(saveRotation(room, steps, { name: ' rotation a ' })).rejects.toMatchObject({
      code: 'rotationNameInUse',
    });
  });

  it('refuses the 101st rotation of a venue, and names the limit', async () => {
    const room = await createTestRoom();
    const batch = room.backend.dependencies.firestore.batch();
    for (let index = 0; index < 100; index += 1) {
      const id = `rotation${index}`;
      batch.set(room.refs.rotations.doc(id), { id, name: id, tableIds: [] });
    }
    await batch.commit();
    const steps = [...createTableSteps(await room.openTable()), BREAK_STEP];

    await expect(saveRotation(room, steps)).rejects.toMatchObject({
      code: 'rotationLimitReached',
      parameters: { limit: 100 },
    });
  });

  it('refuses a table that does not exist', async () => {
    const room = await createTestRoom();

    await expect(
      saveRotation(room, [...createTableSteps('missing'), BREAK_STEP]),
    ).rejects.toMatchObject({ code: 'tableNotFound' });
  });
});

describe('deleteRotation', () => {
  it('leaves dealers at their tables with no next step', async () => {
    const { room, venueId, rotationId, firstTableId, dana } = await createRotationRoom();

    await room.owner.executeCommand('deleteRotation', { venueId, rotationId });

    expect(await readDocuments(room.refs.rotations)).toEqual([]);
    expect(await readShift(room, dana)).toMatchObject({
      tableId: firstTableId,
      nextTableLabel: null,
    });
  });
});

describe('advanceRotation', () => {
  it('moves every dealer on one step', async () => {
    const { room, firstTableId, secondTableId, dana, priya, ivan, advanceRotation } =
      await createRotationRoom();

    await advanceRotation();

    expect(await room.readTable(firstTableId)).toMatchObject({ dealerUserId: ivan.userId });
    expect(await room.readTable(secondTableId)).toMatchObject({ dealerUserId: dana.userId });
    expect(await readShift(room, priya)).toMatchObject({ tableId: null, isOnBreak: true });
    expect(await readOpenAssignments(room)).toHaveLength(2);
  });

  it('returns every dealer to their step after a full cycle', async () => {
    const { room, firstTableId, secondTableId, dana, priya, advanceRotation } =
      await createRotationRoom();

    for (const advanceCount of [0, 1, 2]) await advanceRotation(advanceCount);

    expect(await readShift(room, dana)).toMatchObject({
      tableId: firstTableId,
      consecutiveAssignmentCount: 1,
    });
    expect(await readShift(room, priya)).toMatchObject({
      tableId: secondTableId,
      consecutiveAssignmentCount: 2,
    });
  });

  it('notifies each dealer of their new step', async () => {
    const { room, dana, priya, advanceRotation } = await createRotationRoom();
    await registerDevice(room, dana);
    await registerDevice(room, priya);

    await advanceRotation();

    const titlesByToken = room.backend.pushSender.sentMessages.map(({ token, title }) => [
      token,
      title,
    ]);
    expect(Object.fromEntries(titlesByToken)).toEqual({
      [dana.userId]: 'You’re dealing T2',
      [priya.userId]: 'You’re on break',
    });
  });

  it('advances once when two supervisors confirm the same advance', async () => {
    const { room, venueId, rotationId, secondTableId, dana } = await createRotationRoom();
    const supervisors = [await room.addStaff('supervisor'), await room.addStaff('supervisor')];

    const outcomes = await Promise.allSettled(
      supervisors.map((supervisor) =>
        supervisor.executeCommand('advanceRotation', { venueId, rotationId, advanceCount: 0 }),
      ),
    );

    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'rotationAlreadyAdvanced' } },
    ]);
    expect(await readShift(room, dana)).toMatchObject({ tableId: secondTableId });
  });

  it('moves the gap of a clocked-off dealer on one step', async () => {
    const { room, venueId, secondTableId, dana, advanceRotation } = await createRotationRoom();
    await dana.executeCommand('endShift', { venueId });

    await advanceRotation();

    expect(await room.readTable(secondTableId)).toMatchObject({ dealerUserId: null });
  });

  it('moves a dealer past a closed table', async () => {
    const { room, venueId, secondTableId, dana, advanceRotation } = await createRotationRoom();
    await room.owner.executeCommand('closeTable', { venueId, tableId: secondTableId });

    await advanceRotation();

    expect(await readShift(room, dana)).toMatchObject({ isOnBreak: true });
  });

  it('leaves out a dealer whose later break is outside the rotation', async () => {
    const { room, venueId, ivan, advanceRotation } = await createRotationRoom();
    await room.owner.executeCommand('endDealerBreak', { venueId, dealerUserId: ivan.userId });
    await room.owner.executeCommand('startDealerBreak', { venueId, dealerUserId: ivan.userId });

    await advanceRotation();

    expect(await readShift(room, ivan)).toMatchObject({ isOnBreak: true, tableId: null });
  });
});

describe('a break step', () => {
  it('refuses a second dealer', async () => {
    const { room, venueId, rotationId } = await createRotationRoom();
    const dealer = await addDealerOnDuty(room);
    const breakStep = { rotationId, stepId: BREAK_STEP.id };

    await expect(
      room.owner.executeCommand('startDealerBreak', {
        venueId,
        dealerUserId: dealer.userId,
        breakStep,
      }),
    ).rejects.toMatchObject({ code: 'breakStepUnavailable' });
  });
});

describe('the next step of a shift', () => {
  it('is set when the dealer is assigned to a table of a rotation', async () => {
    const { room, dana, priya } = await createRotationRoom();

    expect(await readShift(room, dana)).toMatchObject({ nextTableLabel: 'T2', isBreakNext: false });
    expect(await readShift(room, priya)).toMatchObject({ nextTableLabel: null, isBreakNext: true });
  });

  it('passes over a table that closes', async () => {
    const { room, venueId, secondTableId, dana } = await createRotationRoom();

    await room.owner.executeCommand('closeTable', { venueId, tableId: secondTableId });

    expect(await readShift(room, dana)).toMatchObject({ nextTableLabel: null, isBreakNext: true });
  });

  it('returns to a table that reopens', async () => {
    const { room, venueId, secondTableId, dana } = await createRotationRoom();
    await room.owner.executeCommand('closeTable', { venueId, tableId: secondTableId });

    await room.openTable({ label: 'T2' });

    expect(await readShift(room, dana)).toMatchObject({ nextTableLabel: 'T2', isBreakNext: false });
  });

  it('follows a change of label', async () => {
    const { room, venueId, secondTableId, dana } = await createRotationRoom();

    await room.owner.executeCommand('updateTable', {
      venueId,
      tableId: secondTableId,
      label: 'Feature',
    });

    expect(await readShift(room, dana)).toMatchObject({ nextTableLabel: 'Feature' });
  });
});
