import { MINUTE_MS } from '@floorcall/domain/time/types';

import { addMember } from '../../../dev/backend/account';
import { MAX_DELETED_DOCUMENTS_PER_ATTEMPT } from '../../../functions/src/privacy/purgeOrganization';
import { findDocumentsContaining } from '../../support/databaseScan';
import { readDocument } from '../../support/documents';
import { createRoom, createUniqueEmail } from '../../support/room';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

function closeRoom({ owner, organizationId }: TestRoom, confirmationName = 'Harbor Card Rooms') {
  return owner.executeCommand('closeOrganization', { organizationId, confirmationName });
}

describe('closeOrganization', () => {
  it('rejects another name', async () => {
    const room = await createTestRoom();

    await expect(closeRoom(room, 'Harbor')).rejects.toMatchObject({
      code: 'organizationNameMismatch',
    });
  });

  it('deletes every document of the organization', async () => {
    const room = await createTestRoom();
    const { backend, organizationId, venueId, owner } = room;
    await room.seatNewGuest(await room.openTable(), 1, { privateNote: 'Likes seat 1' });
    await (await room.addStaff('dealer')).executeCommand('startShift', { venueId });
    await owner.executeCommand('createInvite', {
      organizationId,
      email: createUniqueEmail(),
      role: 'dealer',
      venueIds: [venueId],
    });
    await owner.executeCommand('createPrivacyRequest', {
      organizationId,
      type: 'other',
      message: 'A question',
    });

    await closeRoom(room);

    const paths = await findDocumentsContaining(backend, [organizationId, venueId]);
    // Idempotency records hold only ids, and expire by themselves.
    expect(paths.filter((path) => !path.startsWith('idempotencyRecords/'))).toEqual([]);
  });

  it('lets its sole owner delete their account', async () => {
    const room = await createTestRoom();

    await closeRoom(room);

    await expect(room.owner.executeCommand('deleteAccount', {})).resolves.toEqual({});
  });

  it('keeps a dealer’s shift in another organization', async () => {
    const room = await createTestRoom();
    const dealer = await room.addStaff('dealer');
    const { organizationId, venueId, owner } = await createRoom(room.backend);
    await addMember(owner, dealer, { organizationId, role: 'dealer', venueIds: [venueId] });
    await dealer.executeCommand('startShift', { venueId });

    await closeRoom(room);

    expect(await readDocument(room.backend.rootRefs.openShifts.doc(dealer.userId))).toMatchObject({
      venueId,
    });
  });

  it('leaves the rest of a large organization to the job', async () => {
    const room = await createTestRoom();
    const { backend, refs } = room;
    const batch = backend.dependencies.firestore.batch();
    for (let index = 0; index <= MAX_DELETED_DOCUMENTS_PER_ATTEMPT; index += 1) {
      batch.set(refs.memberNumbers.doc(`no_${index}`), { id: `no_${index}`, guestId: 'guest' });
    }
    await batch.commit();
    const venueRef = backend.rootRefs.venues.doc(room.venueId);
    await closeRoom(room);
    expect(await venueRef.listCollections()).not.toHaveLength(0);

    backend.advanceTime(MINUTE_MS);
    await backend.runJobs();

    expect(await venueRef.listCollections()).toHaveLength(0);
  });
});
