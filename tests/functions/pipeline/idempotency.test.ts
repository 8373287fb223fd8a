import { DAY_MS } from '@floorcall/domain/time/types';

import type { LocalAccount } from '../../../dev/backend/LocalBackend';
import { executeCommand } from '../../../functions/src/pipeline/executeCommand';
import { readDocuments } from '../../support/documents';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

function sendCommand(
  room: TestRoom,
  commandName: string,
  input: object,
  caller: LocalAccount = room.owner,
) {
  const request = {
    commandName,
    commandId: 'command-1',
    input: { venueId: room.venueId, ...input },
  };
  return executeCommand(room.backend.dependencies, caller.identity, request);
}

const ANA = { firstName: 'Ana', lastName: 'Ruiz' };

describe('a repeated commandId', () => {
  it('returns the first result', async () => {
    const room = await createTestRoom();
    const firstResult = await sendCommand(room, 'createGuest', ANA);

    expect(await sendCommand(room, 'createGuest', ANA)).toEqual(firstResult);
  });

  it('applies the command once', async () => {
    const room = await createTestRoom();
    await sendCommand(room, 'createGuest', ANA);

    await sendCommand(room, 'createGuest', ANA);

    expect(await readDocuments(room.refs.guests)).toHaveLength(1);
  });

  it('succeeds for both of two simultaneous copies of a seating', async () => {
    const room = await createTestRoom();
    const input = { guestId: await room.createGuest(), tableId: await room.openTable(), seatNo: 4 };

    const results = await Promise.all([
      sendCommand(room, 'seatGuest', input),
      sendCommand(room, 'seatGuest', input),
    ]);

    expect(results).toEqual([{}, {}]);
    expect(await room.readSummary()).toMatchObject({ seatedCount: 1 });
  });

  it('is refused with another input', async () => {
    const room = await createTestRoom();
    await sendCommand(room, 'createGuest', ANA);

    await expect(
      sendCommand(room, 'createGuest', { ...ANA, firstName: 'Bea' }),
    ).rejects.toMatchObject({ code: 'commandIdReused' });
  });

  it('is a new command when another user sends it', async () => {
    const room = await createTestRoom();
    const supervisor = await room.addStaff('supervisor');
    await sendCommand(room, 'createGuest', ANA);

    await sendCommand(room, 'createGuest', ANA, supervisor);

    expect(await readDocuments(room.refs.guests)).toHaveLength(2);
  });

  it('is a new command once its record has expired', async () => {
    const room = await createTestRoom();
    await sendCommand(room, 'createGuest', ANA);
    room.backend.advanceTime(DAY_MS);

    await sendCommand(room, 'createGuest', ANA);

    expect(await readDocuments(room.refs.guests)).toHaveLength(2);
  });

  it('keeps the first audit entry once its record has expired', async () => {
    const room = await createTestRoom();
    await sendCommand(room, 'createGuest', ANA);
    room.backend.advanceTime(DAY_MS);

    await sendCommand(room, 'createGuest', ANA);

    expect(await room.readActivity('guestCreated')).toHaveLength(2);
  });

  it('is refused after the caller has lost access', async () => {
    const room = await createTestRoom();
    const supervisor = await room.addStaff('supervisor');
    await sendCommand(room, 'createGuest', ANA, supervisor);
    await room.owner.executeCommand('revokeMembership', {
      organizationId: room.organizationId,
      membershipId: supervisor.membershipId,
    });

    await expect(sendCommand(room, 'createGuest', ANA, supervisor)).rejects.toMatchObject({
      code: 'noAccess',
    });
  });
});

describe('a commandId', () => {
  it('is refused with more than 64 characters', async () => {
    const { backend, owner, venueId } = await createTestRoom();
    const request = {
      commandName: 'createGuest',
      commandId: 'z'.repeat(65),
      input: { venueId, ...ANA },
    };

    await expect(
      executeCommand(backend.dependencies, owner.identity, request),
    ).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});
