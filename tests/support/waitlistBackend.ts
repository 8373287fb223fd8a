import { buildGuest } from '@floorcall/domain/guests/rules';
import { getHeadPositions } from '@floorcall/domain/waitlist/positions';
import { getListEntries } from '@floorcall/domain/waitlist/rules';

import type { LocalBackend } from '../../dev/backend/LocalBackend';
import { admitGuest } from '../../functions/src/attendance/attendanceWrites';
import { saveGuest } from '../../functions/src/guests/guestWrites';
import { createContext, scopeToVenue } from '../../functions/src/pipeline/context';
import { runTransaction } from '../../functions/src/pipeline/runTransaction';
import { addEntry } from '../../functions/src/waitlist/entryWrites';

import { registerDevice } from './devices';
import { readDocument, readDocuments } from './documents';
import { createAccount } from './room';
import type { TestRoom } from './testBackend';
import { acceptRequest, HOLDEM, requestSeat } from './waitlistCommands';

export function readEntry(room: TestRoom, { entryId }) {
  return readDocument(room.refs.waitlist.doc(entryId));
}

/** The first names on Hold'em 1/2, from its head. */
export async function readListNames(room: { backend: LocalBackend; venueId: string }) {
  const refs = room.backend.getVenueRefs(room.venueId);
  const entries = getListEntries(await readDocuments(refs.waitlist), HOLDEM);
  const guests = await readDocuments(refs.guests);
  return entries.map((entry) => guests.find((guest) => guest.id === entry.guestId).firstName);
}

/** A player whose phone receives notifications under the token `player-token`. */
export async function createPlayer(
  { backend }: { backend: LocalBackend },
  displayName = 'Robin Vale',
) {
  const player = await createAccount(backend, displayName);
  await registerDevice({ backend }, player, 'player-token');
  return player;
}

/** A player who is linked to a new guest and waits on Hold'em 1/2. */
export async function listNewPlayer(room: TestRoom) {
  const player = await createPlayer(room);
  const guestId = await room.createGuest({ firstName: 'Robin', lastName: 'Vale' });
  const { entryId } = await acceptRequest(room, await requestSeat(room, player), guestId);
  return { player, guestId, entryId };
}

/** Writes `entryCount` checked-in guests straight onto an empty Hold'em 1/2, faster than commands would. */
export async function fillList(backend: LocalBackend, venueId: string, entryCount: number) {
  const context = createContext(backend.dependencies, 'system');
  const venue = await readDocument(backend.rootRefs.venues.doc(venueId));
  return runTransaction(scopeToVenue(context, venue), (writeContext) =>
    getHeadPositions([], entryCount, writeContext.now).map((position, index) => {
      const number = String(index + 1);
      const profile = {
        firstName: `Guest${number}`,
        lastName: 'Ruiz',
        memberNo: `F${number}`,
        phone: null,
        birthDate: null,
      };
      const guest = admitGuest(
        writeContext,
        buildGuest(`guest${number}`, venueId, profile, writeContext.now),
      );
      const fields = { ...HOLDEM, position, source: 'floor', arrivalDeadlineAt: null } as const;
      const listedGuest = addEntry(writeContext, guest, fields);
      saveGuest(writeContext, listedGuest);
      return { guestId: guest.id, entryId: listedGuest.activeEntries[0].entryId };
    }),
  );
}
