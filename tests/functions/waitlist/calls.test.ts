import { MINUTE_MS, SECOND_MS } from '@floorcall/domain/time/types';
import { CALL_TIMEOUT_MS } from '@floorcall/domain/waitlist/rules';

import { createContext } from '../../../functions/src/pipeline/context';
import { expireCalls } from '../../../functions/src/waitlist/expireCalls';
import { findInvariantViolations } from '../../support/invariants';
import { createTestRoom } from '../../support/testBackend';
import { listNewPlayer, readEntry, readListNames } from '../../support/waitlistBackend';
import { listNewGuest, listNewGuests, runEntryCommand } from '../../support/waitlistCommands';

const TIME = '2027-03-02T01:00:00Z';

/** Ana, Ben and Cleo wait, and Ana has just been called. */
async function createRoomWithCall() {
  const room = await createTestRoom({ time: TIME });
  const [ana, ben, cleo] = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);
  await runEntryCommand(room, 'callWaitlistEntry', ana);
  return { room, ana, ben, cleo };
}

describe('callWaitlistEntry', () => {
  it('marks the entry as called', async () => {
    const { room, ana } = await createRoomWithCall();

    expect(await readEntry(room, ana)).toMatchObject({
      status: 'called',
      calledAt: Date.parse(TIME),
    });
  });

  it('restarts the countdown of a called entry', async () => {
    const { room, ana } = await createRoomWithCall();
    room.backend.advanceTime(9 * MINUTE_MS);

    await runEntryCommand(room, 'callWaitlistEntry', ana);

    expect((await readEntry(room, ana)).calledAt).toBe(room.backend.getTime());
  });

  it('notifies a linked player', async () => {
    const room = await createTestRoom();
    const robin = await listNewPlayer(room);

    await runEntryCommand(room, 'callWaitlistEntry', robin);

    expect(room.backend.pushSender.sentMessages.at(-1)).toMatchObject({
      token: 'player-token',
      title: 'Your Hold’em 1/2 seat is ready',
    });
  });

  it('rejects an entry that has left the list', async () => {
    const room = await createTestRoom();
    const ana = await listNewGuest(room);
    await runEntryCommand(room, 'removeWaitlistEntry', ana);

    await expect(runEntryCommand(room, 'callWaitlistEntry', ana)).rejects.toMatchObject({
      code: 'entryNotActive',
    });
  });
});

describe('cancelWaitlistCall', () => {
  it('returns the entry to waiting at the same position', async () => {
    const { room, ana } = await createRoomWithCall();
    const { position } = await readEntry(room, ana);

    await runEntryCommand(room, 'cancelWaitlistCall', ana);

    expect(await readEntry(room, ana)).toMatchObject({
      status: 'waiting',
      calledAt: null,
      position,
    });
  });
});

describe('the call timeout', () => {
  it('leaves a call that is under 10 minutes old', async () => {
    const { room, ana } = await createRoomWithCall();
    room.backend.advanceTime(CALL_TIMEOUT_MS - SECOND_MS);

    await room.backend.runJobs();

    expect((await readEntry(room, ana)).status).toBe('called');
  });

  it('sends an unanswered call to the end of the list', async () => {
    const { room } = await createRoomWithCall();
    room.backend.advanceTime(CALL_TIMEOUT_MS);
    await listNewGuest(room, 'Dev');

    await room.backend.runJobs();

    expect(await readListNames(room)).toEqual(['Ben', 'Cleo', 'Dev', 'Ana']);
  });

  it('returns the entry to waiting with its createdAt', async () => {
    const { room, ana } = await createRoomWithCall();
    room.backend.advanceTime(CALL_TIMEOUT_MS);

    await room.backend.runJobs();

    expect(await readEntry(room, ana)).toMatchObject({
      status: 'waiting',
      calledAt: null,
      createdAt: Date.parse(TIME),
    });
  });

  it('appends several calls in the order they were made, however late it runs', async () => {
    const { room, ben, cleo } = await createRoomWithCall();
    for (const entry of [cleo, ben]) {
      room.backend.advanceTime(MINUTE_MS);
      await runEntryCommand(room, 'callWaitlistEntry', entry);
    }
    room.backend.advanceTime(3 * CALL_TIMEOUT_MS);

    await room.backend.runJobs();

    expect(await readListNames(room)).toEqual(['Ana', 'Cleo', 'Ben']);
  });

  it('logs a timeout once when two runs overlap', async () => {
    const { room } = await createRoomWithCall();
    room.backend.advanceTime(CALL_TIMEOUT_MS);

    await Promise.all([room.backend.runJobs(), room.backend.runJobs()]);

    expect(await room.readActivity('entryCallExpired')).toHaveLength(1);
  });

  it('leaves a guest seated who is seated while their call times out', async () => {
    const { room, ana } = await createRoomWithCall();
    const tableId = await room.openTable();
    room.backend.advanceTime(CALL_TIMEOUT_MS);

    await Promise.all([
      expireCalls(createContext(room.backend.dependencies, 'system')),
      room.owner.executeCommand('seatGuest', {
        venueId: room.venueId,
        guestId: ana.guestId,
        tableId,
        seatNo: 1,
      }),
    ]);

    expect((await readEntry(room, ana)).status).toBe('seated');
    expect(await findInvariantViolations(room.backend, room.venueId)).toEqual([]);
  });

  it('costs one read when nothing is due', async () => {
    const { room } = await createRoomWithCall();
    const context = createContext(room.backend.dependencies, 'system');

    await expireCalls(context);

    expect(context.usage).toEqual({ readCount: 1, writeCount: 0 });
  });
});
