import { MAX_VENUES_PER_ORGANIZATION } from '@floorcall/domain/venues/rules';

import { readDocument, readDocuments } from '../../support/documents';
import { createAccount } from '../../support/room';
import { createTestBackend, createTestRoom } from '../../support/testBackend';

describe('createOrganization', () => {
  it('makes the caller the active owner', async () => {
    const backend = createTestBackend();
    const account = await createAccount(backend);

    const { organizationId } = await account.executeCommand('createOrganization', {
      name: 'Harbor',
    });

    expect(await readDocuments(backend.rootRefs.memberships)).toMatchObject([
      { organizationId, userId: account.userId, role: 'owner', status: 'active' },
    ]);
  });

  it('rejects a name of spaces', async () => {
    const account = await createAccount(createTestBackend());

    await expect(
      account.executeCommand('createOrganization', { name: '  ' }),
    ).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('renameOrganization', () => {
  it('saves the name without surrounding spaces', async () => {
    const { backend, owner, organizationId } = await createTestRoom();

    await owner.executeCommand('renameOrganization', { organizationId, name: ' Summit Poker ' });

    expect(await readDocument(backend.rootRefs.organizations.doc(organizationId))).toMatchObject({
      name: 'Summit Poker',
    });
  });
});

describe('createVenue', () => {
  it('creates an active, unlisted venue with the default settings', async () => {
    const room = await createTestRoom();

    expect(await readDocument(room.backend.rootRefs.venues.doc(room.venueId))).toMatchObject({
      active: true,
      settings: {
        breakWarningMinutes: 30,
        arrivalTimeoutMinutes: 60,
        assignmentDurationMinutes: 30,
        minEntriesToStartGame: 6,
        minimumAge: 18,
        isListed: false,
      },
    });
  });

  it('starts the summary at zero', async () => {
    const room = await createTestRoom();

    expect(await room.readSummary()).toMatchObject({ tableCount: 0, openTableCount: 0 });
  });

  it.each(['Mars/Olympus', '+02:00', ''])('rejects the time zone "%s"', async (timeZone) => {
    const room = await createTestRoom();

    await expect(room.createVenue({ timeZone })).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('rejects a venue past the limit, and names the limit', async () => {
    const room = await createTestRoom();
    for (let count = 1; count < MAX_VENUES_PER_ORGANIZATION; count += 1) await room.createVenue();

    await expect(room.createVenue()).rejects.toMatchObject({
      code: 'venueLimitReached',
      parameters: { limit: 100 },
    });
  });
});
