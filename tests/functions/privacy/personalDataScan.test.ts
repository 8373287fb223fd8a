import { findDocumentsContaining } from '../../support/databaseScan';
import { addDealerOnDuty, openStaffedTable } from '../../support/dealers';
import { readDocuments } from '../../support/documents';
import { createRoom } from '../../support/room';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

describe('a scan of every collection', () => {
  async function createActiveStaff(room: TestRoom) {
    const { backend, organizationId, venueId } = room;
    const dealer = await addDealerOnDuty(room, {
      displayName: 'Zebulon Quarrington',
      tableId: await room.openTable(),
    });
    const { dealer: otherDealer } = await openStaffedTable(room);
    const supervisor = await room.addStaff('supervisor', { displayName: 'Ysolde Thackeray' });
    const { requestId } = await otherDealer.executeCommand('createFloorRequest', {
      venueId,
      type: 'callFloor',
    });
    await supervisor.executeCommand('acknowledgeFloorRequest', { venueId, requestId });
    await supervisor.executeCommand('createPrivacyRequest', {
      organizationId,
      type: 'access',
      message: 'This is Ysolde Thackeray.',
    });
    const otherRoom = await createRoom(backend);
    await otherRoom.owner.executeCommand('createInvite', {
      organizationId: otherRoom.organizationId,
      email: dealer.email,
      role: 'dealer',
      venueIds: [otherRoom.venueId],
    });
    return [dealer, supervisor];
  }

  async function createVisitingGuest(room: TestRoom) {
    const { venueId, owner } = room;
    const guestId = await room.seatNewGuest(await room.openTable(), 1, {
      firstName: 'Xiomara',
      lastName: 'Wintergreen',
      phone: '555-867-5309',
      memberNo: 'VIP-77001',
      birthDate: '1971-03-09',
    });
    const [visit] = await readDocuments(room.refs.attendance.where('guestId', '==', guestId));
    await owner.executeCommand('checkOutGuest', { venueId, guestId });
    await owner.executeCommand('voidAttendance', {
      venueId,
      attendanceId: String(visit?.id),
      reason: 'Xiomara was entered twice',
    });
    await owner.executeCommand('seatGuest', {
      venueId,
      guestId,
      tableId: await room.openTable(),
      seatNo: 2,
    });
    await owner.executeCommand('exportGuestData', { venueId, guestId });
    return guestId;
  }

  it('finds no name, email or phone after account deletions and a guest erasure', async () => {
    const room = await createTestRoom();
    const staff = await createActiveStaff(room);
    const guestId = await createVisitingGuest(room);
    const personalData = [
      ...staff.flatMap(({ displayName, email }) => [...displayName.split(' '), email]),
      ...['Xiomara', 'Wintergreen', '867-5309', '8675309', 'VIP-77001', '1971-03-09'],
    ];
    expect(await findDocumentsContaining(room.backend, personalData)).not.toEqual([]);

    for (const account of staff) await account.executeCommand('deleteAccount', {});
    await room.owner.executeCommand('eraseGuest', { venueId: room.venueId, guestId });

    expect(await findDocumentsContaining(room.backend, personalData)).toEqual([]);
  });
});
