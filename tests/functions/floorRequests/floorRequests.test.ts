import type { CommandInput } from '@floorcall/domain/api';
import { MINUTE_MS } from '@floorcall/domain/time/types';

import { addDealerOnDuty, assignDealer, openStaffedTable } from '../../support/dealers';
import { registerDevice } from '../../support/devices';
import { readDocument, readDocuments } from '../../support/documents';
import { createTestRoom } from '../../support/testBackend';

async function createRequestRoom() {
  const room = await createTestRoom({ time: '2027-03-01T20:00:00Z' });
  const { venueId } = room;
  const { dealer, tableId } = await openStaffedTable(room);

  /** Returns the input that the other request commands take. */
  async function raiseRequest(fields: Partial<CommandInput<'createFloorRequest'>> = {}) {
    return {
      venueId,
      ...(await dealer.executeCommand('createFloorRequest', {
        venueId,
        type: 'callFloor',
        ...fields,
      })),
    };
  }

  function readRequest({ requestId }: { requestId: string }) {
    return readDocument(room.refs.floorRequests.doc(requestId));
  }

  return { room, venueId, dealer, tableId, raiseRequest, readRequest };
}

describe('createFloorRequest', () => {
  it('opens a request at the dealer’s table', async () => {
    const { room, dealer, tableId, raiseRequest, readRequest } = await createRequestRoom();

    const request = await raiseRequest({ note: '  Ruling   needed ' });

    expect(await readRequest(request)).toMatchObject({
      tableId,
      raisedBy: dealer.userId,
      type: 'callFloor',
      note: 'Ruling needed',
      status: 'open',
    });
    expect(await room.readSummary()).toMatchObject({ openRequestCount: 1 });
  });

  it('notifies floor staff once, also when it is repeated', async () => {
    const { room, venueId, dealer, raiseRequest } = await createRequestRoom();
    const supervisor = await room.addStaff('supervisor');
    await registerDevice(room, supervisor);
    await registerDevice(room, dealer);

    await raiseRequest();
    await raiseRequest();

    expect(room.backend.pushSender.sentMessages).toEqual([
      {
        token: supervisor.userId,
        title: 'Call floor · T1',
        body: 'From Dana Wolfe at North Room',
        data: { venueId, screen: 'Requests' },
      },
    ]);
  });

  it('returns the unresolved request that it repeats, with its note', async () => {
    const { raiseRequest, readRequest } = await createRequestRoom();
    const request = await raiseRequest({ note: 'Ruling needed' });
    await raiseRequest({ type: 'chips' });

    expect(await raiseRequest()).toEqual(request);
    expect(await readRequest(request)).toMatchObject({ note: 'Ruling needed' });
  });

  it('returns the unresolved request of the dealer’s previous shift', async () => {
    const { room, venueId, dealer, tableId, raiseRequest } = await createRequestRoom();
    const request = await raiseRequest();
    await dealer.executeCommand('endShift', { venueId });
    await dealer.executeCommand('startShift', { venueId });
    await assignDealer(room, dealer, tableId);

    expect(await raiseRequest()).toEqual(request);
  });

  it('replaces the note of the request that it repeats', async () => {
    const { raiseRequest, readRequest } = await createRequestRoom();
    const request = await raiseRequest();

    await raiseRequest({ note: 'Exposed card' });

    expect(await readRequest(request)).toMatchObject({ note: 'Exposed card' });
  });

  it('opens one request for two simultaneous taps', async () => {
    const { room, raiseRequest } = await createRequestRoom();

    await Promise.all([raiseRequest(), raiseRequest()]);

    expect(await readDocuments(room.refs.floorRequests)).toHaveLength(1);
  });

  it('opens a new request once the earlier one is resolved', async () => {
    const { room, raiseRequest } = await createRequestRoom();
    const request = await raiseRequest();
    await room.owner.executeCommand('resolveFloorRequest', request);

    expect(await raiseRequest()).not.toEqual(request);
  });

  it('opens a new request at the dealer’s next table', async () => {
    const { room, dealer, raiseRequest } = await createRequestRoom();
    const request = await raiseRequest();
    await assignDealer(room, dealer, await room.openTable());

    expect(await raiseRequest()).not.toEqual(request);
  });

  it('reads no more documents as resolved requests accumulate', async () => {
    const { room, raiseRequest } = await createRequestRoom();
    const readCounts: number[] = [];

    for (let requestIndex = 0; requestIndex < 4; requestIndex += 1) {
      const request = await raiseRequest();
      readCounts.push(room.backend.lastUsage.readCount);
      await room.owner.executeCommand('resolveFloorRequest', request);
    }

    expect(readCounts[3]).toBe(readCounts[1]);
  });

  it('refuses a dealer without a table', async () => {
    const room = await createTestRoom();
    const dealer = await addDealerOnDuty(room);

    await expect(
      dealer.executeCommand('createFloorRequest', { venueId: room.venueId, type: 'chips' }),
    ).rejects.toMatchObject({ code: 'dealerWithoutTable' });
  });

  it.each([
    ['a note over 140 characters', { note: 'x'.repeat(141) }, 'invalidInput'],
    ['a seat on another type than playerChange', { seatNo: 3 }, 'requestSeatNotAllowed'],
    ['a seat that the table lacks', { type: 'playerChange', seatNo: 10 }, 'seatOutOfRange'],
  ] as const)('refuses %s', async (_description, fields, code) => {
    const { raiseRequest } = await createRequestRoom();

    await expect(raiseRequest(fields)).rejects.toMatchObject({ code });
  });
});

describe('acknowledgeFloorRequest', () => {
  it('records the first person who answers', async () => {
    const { room, raiseRequest, readRequest } = await createRequestRoom();
    const supervisor = await room.addStaff('supervisor');
    const request = await raiseRequest();

    await supervisor.executeCommand('acknowledgeFloorRequest', request);
    await room.owner.executeCommand('acknowledgeFloorRequest', request);

    expect(await readRequest(request)).toMatchObject({
      status: 'acknowledged',
      acknowledgedAt: room.backend.getTime(),
      acknowledgedBy: supervisor.userId,
      acknowledgedByName: 'Maya Singh',
    });
  });
});

describe('resolveFloorRequest', () => {
  it('sets resolvedAt and clears the name of the person who answered', async () => {
    const { room, raiseRequest, readRequest } = await createRequestRoom();
    const request = await raiseRequest();
    await room.owner.executeCommand('acknowledgeFloorRequest', request);
    room.backend.advanceTime(MINUTE_MS);

    await room.owner.executeCommand('resolveFloorRequest', request);

    expect(await readRequest(request)).toMatchObject({
      status: 'resolved',
      resolution: 'handled',
      resolvedAt: room.backend.getTime(),
      acknowledgedByName: null,
    });
  });

  it('refuses a request that is already resolved', async () => {
    const { room, raiseRequest } = await createRequestRoom();
    const request = await raiseRequest();
    await room.owner.executeCommand('resolveFloorRequest', request);

    await expect(room.owner.executeCommand('resolveFloorRequest', request)).rejects.toMatchObject({
      code: 'floorRequestResolved',
    });
    expect(await room.readSummary()).toMatchObject({ openRequestCount: 0 });
  });

  async function freeRequestedSeat() {
    const { room, tableId, raiseRequest } = await createRequestRoom();
    const guestId = await room.seatNewGuest(tableId, 7);
    const request = await raiseRequest({ type: 'playerChange', seatNo: 7 });
    await room.owner.executeCommand('resolveFloorRequest', { ...request, shouldFreeSeat: true });
    return { room, tableId, guestId };
  }

  it('frees the named seat', async () => {
    const { room, tableId } = await freeRequestedSeat();

    expect(await room.readSeat(tableId, 7)).toBeUndefined();
  });

  it('logs the seat that it frees', async () => {
    const { room, guestId } = await freeRequestedSeat();

    expect(await room.readActivity('guestUnseated')).toMatchObject([{ guestIds: [guestId] }]);
  });

  it('refuses to free a seat that another guest has taken since', async () => {
    const { room, venueId, tableId, raiseRequest } = await createRequestRoom();
    const guestId = await room.seatNewGuest(tableId, 7);
    const request = await raiseRequest({ type: 'playerChange', seatNo: 7 });
    await room.owner.executeCommand('moveGuest', { venueId, guestId, tableId, seatNo: 2 });
    await room.seatNewGuest(tableId, 7, { firstName: 'Ken' });

    await expect(
      room.owner.executeCommand('resolveFloorRequest', { ...request, shouldFreeSeat: true }),
    ).rejects.toMatchObject({ code: 'requestSeatChanged' });
  });
});

describe('withdrawFloorRequest', () => {
  it('closes the dealer’s own request', async () => {
    const { dealer, raiseRequest, readRequest } = await createRequestRoom();
    const request = await raiseRequest();

    await dealer.executeCommand('withdrawFloorRequest', request);

    expect(await readRequest(request)).toMatchObject({
      status: 'resolved',
      resolution: 'withdrawn',
    });
  });

  it('refuses another dealer’s request', async () => {
    const { room, tableId, raiseRequest } = await createRequestRoom();
    const request = await raiseRequest();
    const otherDealer = await addDealerOnDuty(room, { tableId });

    await expect(otherDealer.executeCommand('withdrawFloorRequest', request)).rejects.toMatchObject(
      { code: 'noAccess' },
    );
  });
});
