import type { CommandInput } from '@floorcall/domain/api';
import type { GameStakes } from '@floorcall/domain/tables/types';

import type { Room } from './room';

export const HOLDEM: GameStakes = { game: 'holdem', stakesLabel: '1/2' };
export const OMAHA: GameStakes = { game: 'omaha', stakesLabel: '2/5' };

/** Registers a guest who is in the room and appends them to the lists for `waitlistKeys`. */
export async function addWaitingGuest(
  room: Room,
  fields: Partial<CommandInput<'createGuest'>> = {},
  waitlistKeys: GameStakes[] = [HOLDEM],
) {
  const guestId = await room.createGuest(fields);
  const { entryIds } = await room.owner.executeCommand('addWaitlistEntries', {
    venueId: room.venueId,
    guestId,
    waitlistKeys,
  });
  return { guestId, entryIds };
}
