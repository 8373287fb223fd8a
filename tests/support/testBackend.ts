import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';

import type { CommandInput } from '@floorcall/domain/api';

import { LocalBackend } from '../../dev/backend/LocalBackend';
import { TEST_PROJECTS_PATH } from '../../dev/emulatorConfig';

import { readDocument, readDocuments } from './documents';
import { createRoom } from './room';

const openBackends: LocalBackend[] = [];

afterEach(async () => {
  await Promise.all(openBackends.splice(0).map((backend) => backend.close()));
});

function createBackend(projectId = `demo-${randomUUID().slice(0, 18)}`) {
  appendFileSync(TEST_PROJECTS_PATH, `${projectId}\n`);
  return new LocalBackend(projectId);
}

/** A server on an emulator project of its own, so that its clock and jobs touch no other test. */
export function createTestBackend(projectId?: string) {
  const backend = createBackend(projectId);
  openBackends.push(backend);
  return backend;
}

/** The same for all the tests of one file. Call it outside any test. */
export function createSharedBackend() {
  const backend = createBackend();
  afterAll(() => backend.close());
  return backend;
}

/** A room on a new backend, with direct reads of its documents. `time` stops the clock first. */
export async function createTestRoom({
  time,
  ...venueFields
}: { time?: string } & Partial<CommandInput<'createVenue'>> = {}) {
  const backend = createTestBackend();
  backend.setTime(time ?? null);
  const room = await createRoom(backend, venueFields);
  const refs = backend.getVenueRefs(room.venueId);
  return {
    ...room,
    backend,
    refs,
    readGuest: (guestId: string) => readDocument(refs.guests.doc(guestId)),
    readTable: (tableId: string) => readDocument(refs.tables.doc(tableId)),
    readSeat: (tableId: string, seatNo: number) =>
      readDocument(refs.getSeatRef({ tableId, seatNo })),
    readSummary: () => readDocument(backend.rootRefs.venueSummaries.doc(room.venueId)),
    readActivity: (action: string) => readDocuments(refs.activityLog.where('action', '==', action)),
  };
}

export type TestRoom = Awaited<ReturnType<typeof createTestRoom>>;
