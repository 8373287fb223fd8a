import { RemoteClient } from '../../../dev/backend/RemoteClient';
import { PROJECT_ID } from '../../../dev/emulatorConfig';
import { readDocuments } from '../../support/documents';
import { FaultProxy } from '../../support/FaultProxy';
import { createRoom } from '../../support/room';
import { createTestBackend } from '../../support/testBackend';

let proxy: FaultProxy;
let client: RemoteClient;

beforeEach(async () => {
  proxy = await FaultProxy.start();
  client = new RemoteClient(proxy.address);
});

afterEach(async () => {
  await client.close();
  await proxy.close();
});

async function createSignedInRoom() {
  const backend = createTestBackend(PROJECT_ID);
  const room = await createRoom(backend);
  await client.signIn(room.owner.email);
  return { ...room, refs: backend.getVenueRefs(room.venueId), api: client.services.api };
}

describe('the callables', () => {
  it('refuse a signed-out command', async () => {
    await expect(
      client.services.api.executeCommand('createOrganization', { name: 'Harbor' }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('refuse a signed-out query', async () => {
    await expect(client.services.api.executeQuery('getServerTime', {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('deliver a refusal’s code and parameters to the client', async () => {
    const { api, venueId, openTable, seatNewGuest } = await createSignedInRoom();
    const tableId = await openTable();
    await seatNewGuest(tableId, 1);

    await expect(api.executeCommand('closeTable', { venueId, tableId })).rejects.toMatchObject({
      code: 'tableNotEmpty',
      parameters: { label: 'T1', seatedCount: 1 },
    });
  });

  it('treat an undefined field as absent', async () => {
    const { api, venueId, openTable } = await createSignedInRoom();
    const tableId = await openTable();

    await expect(
      api.executeCommand('updateTable', { venueId, tableId, label: undefined, maxSeats: 6 }),
    ).resolves.toEqual({});
  });

  it('apply a command once when its reply is lost and the user tries again', async () => {
    const { api, venueId, refs } = await createSignedInRoom();
    const input = { venueId, firstName: 'Ana', lastName: 'Ruiz' };
    proxy.dropNextFunctionReply();
    await expect(api.executeCommand('createGuest', input)).rejects.toMatchObject({
      code: 'unreachable',
    });

    const { guestId } = await api.executeCommand('createGuest', input);

    expect((await readDocuments(refs.guests)).map((guest) => guest.id)).toEqual([guestId]);
  });

  it('apply an equal command again after one that succeeded', async () => {
    const { api, venueId, refs } = await createSignedInRoom();
    const input = { venueId, firstName: 'Ana', lastName: 'Ruiz' };
    await api.executeCommand('createGuest', input);

    await api.executeCommand('createGuest', input);

    expect(await readDocuments(refs.guests)).toHaveLength(2);
  });
});
