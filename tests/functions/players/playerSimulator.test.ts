import { randomUUID } from 'node:crypto';

import { RemoteClient } from '../../../dev/backend/RemoteClient';
import { PROJECT_ID } from '../../../dev/emulatorConfig';
import { PLAYER_COMMANDS } from '../../../dev/playerSimulator/playerCommands';
import { signInPlayer } from '../../../dev/playerSimulator/signInPlayer';
import { getUserRefs } from '../../../functions/src/database/refs';
import { readDocuments } from '../../support/documents';
import { createRoom } from '../../support/room';
import { createTestBackend } from '../../support/testBackend';

let client: RemoteClient;

beforeEach(() => {
  client = new RemoteClient();
});

afterEach(() => client.close());

async function createSimulation() {
  const backend = createTestBackend(PROJECT_ID);
  const { venueId } = await createRoom(backend);
  return {
    backend,
    venueId,
    player: await signInPlayer(client, `Robin ${randomUUID().slice(0, 8)}`),
  };
}

describe('the player simulator', () => {
  it('signs in to the same account for the same name', async () => {
    const name = `Zoë ${randomUUID().slice(0, 8)}`;
    const { userId } = await signInPlayer(client, name);

    expect((await signInPlayer(client, name)).userId).toBe(userId);
  });

  it('sends and cancels a seat request', async () => {
    const { player, venueId } = await createSimulation();

    await PLAYER_COMMANDS.request.run(player, venueId, 'holdem', '$1/$2');
    await PLAYER_COMMANDS.cancel.run(player, venueId, 'holdem', '1-2');

    expect(await PLAYER_COMMANDS.status.run(player, venueId)).toEqual([
      'Hold’em 1/2: request cancelled',
    ]);
  });

  it('follows a venue', async () => {
    const { backend, player, venueId } = await createSimulation();

    await PLAYER_COMMANDS.follow.run(player, venueId);

    const { followedVenues } = getUserRefs(backend.rootRefs, player.userId);
    expect(await readDocuments(followedVenues)).toMatchObject([{ venueId }]);
  });
});
