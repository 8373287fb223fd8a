import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import type { CollectionReference } from 'firebase-admin/firestore';

import { LocalBackend } from '../../../dev/backend/LocalBackend';
import { RemoteClient } from '../../../dev/backend/RemoteClient';
import type { DatabaseQuery } from '../../../src/services/database';
import { addDealerOnDuty, assignDealer, BREAK_STEP, createTableSteps } from '../../support/dealers';
import { createRoom } from '../../support/room';

const GUEST = {
  firstName: 'Ana',
  lastName: 'Quillfeather',
  memberNo: 'M77031',
  phone: '+1 202 555 0143',
  birthDate: '1984-04-27',
  privateNote: 'Prefers a quiet table',
};

let backend: LocalBackend;
let client: RemoteClient;

beforeEach(() => {
  backend = new LocalBackend();
  client = new RemoteClient();
});

afterEach(() => Promise.all([backend.close(), client.close()]));

/** Dana deals T1 to Ana. T2 has its own dealer, guest and request. The client is signed in as Dana. */
async function createDealerRoom() {
  const room = await createRoom(backend);
  const { venueId } = room;
  const tableId = await room.openTable();
  const otherTableId = await room.openTable();
  await room.seatNewGuest(tableId, 4, GUEST);
  await room.seatNewGuest(otherTableId, 1, { firstName: 'Bartholomew' });
  const steps = [...createTableSteps(tableId, otherTableId), BREAK_STEP];
  await room.owner.executeCommand('saveRotation', { venueId, name: 'Rotation A', steps });
  const dealer = await addDealerOnDuty(room, { tableId });
  const otherDealer = await addDealerOnDuty(room, {
    displayName: 'Priya Nair',
    tableId: otherTableId,
  });
  await dealer.executeCommand('createFloorRequest', { venueId, type: 'playerChange', seatNo: 4 });
  await otherDealer.executeCommand('createFloorRequest', { venueId, type: 'callFloor' });
  await client.signIn(dealer.email);
  return { room, dealer, tableId, otherTableId };
}

async function listDocumentPaths(collections: CollectionReference[]): Promise<string[]> {
  const refs = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const nestedPaths = await Promise.all(
    refs.map(async (ref) => listDocumentPaths(await ref.listCollections())),
  );
  return [...refs.map((ref) => ref.path), ...nestedPaths.flat()];
}

/** Undefined if the rules deny the read. */
async function fetchAsDealer(path: string) {
  const segments = path.split('/');
  const [collection, documentId] = segments.splice(-2);
  const query = {
    collection,
    documentId,
    parentPath: segments.join('/') || undefined,
  } as DatabaseQuery;
  try {
    const [document] = await client.services.database.fetch(query);
    return document;
  } catch (error) {
    if (hasErrorCode(error, 'noAccess')) return undefined;
    throw error;
  }
}

/** Tries every document that the venue has, and returns the readable ones by their path under it. */
async function readVenueAsDealer(venueId: string) {
  const venueRef = backend.rootRefs.venues.doc(venueId);
  const paths = await listDocumentPaths(await venueRef.listCollections());
  const entries = await Promise.all(
    paths.map(
      async (path) => [path.slice(venueRef.path.length + 1), await fetchAsDealer(path)] as const,
    ),
  );
  return Object.fromEntries(entries.filter(([, document]) => document !== undefined));
}

function getTablePaths(documents: object) {
  return Object.keys(documents)
    .filter((path) => path.startsWith('tables/'))
    .sort();
}

describe('what a dealer’s client can read', () => {
  it('is their table, its seats, their shift and their request', async () => {
    const { room, tableId } = await createDealerRoom();

    const documents = await readVenueAsDealer(room.venueId);

    expect(Object.keys(documents).sort()).toEqual([
      expect.stringMatching(/^dealerShifts\//),
      expect.stringMatching(/^floorRequests\//),
      `tables/${tableId}`,
      `tables/${tableId}/seats/4`,
    ]);
  });

  it('holds a guest’s first name and no other detail', async () => {
    const { room } = await createDealerRoom();

    const json = JSON.stringify(await readVenueAsDealer(room.venueId));

    expect(Object.values(GUEST).filter((value) => json.includes(value))).toEqual([GUEST.firstName]);
  });

  it('holds nothing of another table but the label of the next one', async () => {
    const { room, otherTableId } = await createDealerRoom();

    const json = JSON.stringify(await readVenueAsDealer(room.venueId));

    expect(json).not.toMatch(new RegExp(`${otherTableId}|Bartholomew|Priya`));
  });

  it('excludes the venue summary and the open shift record', async () => {
    const { room, dealer } = await createDealerRoom();

    expect(await fetchAsDealer(`venueSummaries/${room.venueId}`)).toBeUndefined();
    expect(await fetchAsDealer(`openShifts/${dealer.userId}`)).toBeUndefined();
  });

  it('changes to the new table at reassignment', async () => {
    const { room, dealer, otherTableId } = await createDealerRoom();

    await assignDealer(room, dealer, otherTableId);

    expect(getTablePaths(await readVenueAsDealer(room.venueId))).toEqual([
      `tables/${otherTableId}`,
      `tables/${otherTableId}/seats/1`,
    ]);
  });

  it('includes no table after clock-off', async () => {
    const { room, dealer } = await createDealerRoom();

    await dealer.executeCommand('endShift', { venueId: room.venueId });

    expect(getTablePaths(await readVenueAsDealer(room.venueId))).toEqual([]);
  });
});
