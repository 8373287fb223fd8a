import type { Account } from '../../dev/backend/account';

import type { Room } from './room';
import { HOLDEM, OMAHA } from './waitingGuests';

export { HOLDEM, OMAHA };

export async function listGuest(room: Room, guestId: string, fields = {}) {
  const { entryIds } = await room.owner.executeCommand('addWaitlistEntries', {
    venueId: room.venueId,
    guestId,
    waitlistKeys: [HOLDEM],
    ...fields,
  });
  return { guestId, entryId: entryIds[0], entryIds };
}

/** Registers a guest, such as `Ana` or `Ana Ruiz`, and adds them to Hold'em 1/2. */
export async function listNewGuest(room: Room, name = 'Ana', fields = {}) {
  const [firstName, lastName = 'Ruiz'] = name.split(' ');
  return listGuest(room, await room.createGuest({ firstName, lastName }), fields);
}

/** Lists the guests one after another. */
export async function listNewGuests(room: Room, names: string[], fields = {}) {
  const listedGuests = [];
  for (const name of names) listedGuests.push(await listNewGuest(room, name, fields));
  return listedGuests;
}

export function runEntryCommand(room: Room, commandName, { entryId }, fields = {}) {
  return room.owner.executeCommand(commandName, { venueId: room.venueId, entryId, ...fields });
}

export async function requestSeat(room: Room, player: Account, fields = {}) {
  const input = { venueId: room.venueId, ...HOLDEM, ...fields };
  return (await player.executeCommand('createSeatRequest', input)).requestId;
}

export function acceptRequest(room: Room, requestId: string, guestId?: string) {
  return room.owner.executeCommand('acceptSeatRequest', {
    venueId: room.venueId,
    requestId,
    guestId,
  });
}
