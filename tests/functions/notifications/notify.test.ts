import type { Role } from '@floorcall/domain/memberships/types';

import { getUserRefs } from '../../../functions/src/database/refs';
import { notifyFloorStaff } from '../../../functions/src/notifications/notify';
import { createContext } from '../../../functions/src/pipeline/context';
import { assignDealer } from '../../support/dealers';
import { registerDevice } from '../../support/devices';
import { readDocument } from '../../support/documents';
import { createAccount } from '../../support/room';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

async function addStaffWithDevice(
  room: TestRoom,
  role: Role,
  pushToken: string,
  venueIds = [room.venueId],
) {
  const member = await room.addStaff(role, { venueIds });
  await registerDevice(room, member, pushToken);
  return member;
}

/** Returns the tokens that were sent to. */
async function notifyVenue({ backend, venueId }: TestRoom) {
  const venue = await readDocument(backend.rootRefs.venues.doc(venueId));
  await notifyFloorStaff(createContext(backend.dependencies, 'system'), venue!, {
    title: 'Call floor',
    body: 'T1',
  });
  return backend.pushSender.sentMessages.map((message) => message.token).sort();
}

/** `assignDealer` notifies the dealer. */
async function assignDealerWithDevice(room: TestRoom) {
  const { venueId } = room;
  const dealer = await addStaffWithDevice(room, 'dealer', 'dealer-token');
  const tableId = await room.openTable();
  await dealer.executeCommand('startShift', { venueId });
  await assignDealer(room, dealer, tableId);
  return { dealer, table: await room.readTable(tableId) };
}

describe('notifyFloorStaff', () => {
  it('notifies supervisors and above, and no dealer', async () => {
    const room = await createTestRoom();
    for (const role of ['owner', 'manager', 'supervisor', 'dealer'] as const)
      await addStaffWithDevice(room, role, role);

    expect(await notifyVenue(room)).toEqual(['manager', 'owner', 'supervisor']);
  });

  it('gives the sender the platform of the device', async () => {
    const room = await createTestRoom();
    const { userId } = await addStaffWithDevice(room, 'supervisor', 'token');
    await getUserRefs(room.backend.rootRefs, userId)
      .devices.doc('phone')
      .update({ platform: 'android' });

    await notifyVenue(room);

    expect(room.backend.pushSender.sentMessages).toMatchObject([{ platform: 'android' }]);
  });

  it('skips the staff of another venue', async () => {
    const room = await createTestRoom();
    await addStaffWithDevice(room, 'supervisor', 'token', [await room.createVenue()]);

    expect(await notifyVenue(room)).toEqual([]);
  });

  it('skips a member who muted the venue', async () => {
    const room = await createTestRoom();
    const { userId } = await addStaffWithDevice(room, 'supervisor', 'token');
    await room.backend.rootRefs.users.doc(userId).update({ mutedVenueIds: [room.venueId] });

    expect(await notifyVenue(room)).toEqual([]);
  });

  it('skips a revoked member', async () => {
    const room = await createTestRoom();
    const { membershipId } = await addStaffWithDevice(room, 'supervisor', 'token');
    await room.owner.executeCommand('revokeMembership', {
      organizationId: room.organizationId,
      membershipId,
    });

    expect(await notifyVenue(room)).toEqual([]);
  });

  it('still sends to the other devices when one send fails', async () => {
    const room = await createTestRoom();
    await addStaffWithDevice(room, 'supervisor', 'first');
    await addStaffWithDevice(room, 'supervisor', 'second');
    jest.spyOn(room.backend.pushSender, 'send').mockRejectedValueOnce(new Error('relay is down'));

    expect(await notifyVenue(room)).toHaveLength(1);
  });
});

describe('a command that sends a push', () => {
  it.each([
    ['rejects', () => Promise.reject(new Error('relay is down'))],
    ['never settles', () => new Promise<void>(() => undefined)],
  ])('succeeds, and logs the failure, when the sender %s', async (_description, send) => {
    const room = await createTestRoom();
    room.backend.pushSender.send = send;

    const { dealer, table } = await assignDealerWithDevice(room);

    expect(table).toMatchObject({ dealerUserId: dealer.userId });
    expect(room.backend.loggedErrors).toMatchObject([{ message: 'PushSender.send failed' }]);
  });
});

describe('releasePushToken', () => {
  it('removes the token from the phone’s previous user, and no other token', async () => {
    const room = await createTestRoom();
    await addStaffWithDevice(room, 'supervisor', 'shared-phone');
    await addStaffWithDevice(room, 'supervisor', 'other-phone');
    const nextUser = await createAccount(room.backend);

    await nextUser.executeCommand('releasePushToken', { pushToken: 'shared-phone' });

    expect(await notifyVenue(room)).toEqual(['other-phone']);
  });
});
