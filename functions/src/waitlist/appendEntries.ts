import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkGuestAdmission } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import type { GameStakes } from '@floorcall/domain/tables/types';
import { checkListJoining, getArrivalDeadline } from '@floorcall/domain/waitlist/rules';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';

import { applyCutoff } from '../attendance/attendanceWrites';
import type { VenueWriteContext } from '../pipeline/context';

import { countListEntries } from './entryReads';
import { addEntry } from './entryWrites';
import { allocateEndPosition } from './positionWrites';

/**
 * Adds the guest to the end of each list, as not arrived unless they are in the room. Returns the
 * updated guest, which the caller saves.
 */
export async function appendEntries(
  context: VenueWriteContext,
  joiningGuest: Guest,
  games: readonly GameStakes[],
  source: WaitlistEntry['source'],
): Promise<Guest> {
  const { now, venue } = context;
  throwIfRefused(checkGuestAdmission(joiningGuest, venue, now));
  let guest = applyCutoff(context, joiningGuest);
  const arrivalDeadlineAt = getArrivalDeadline(guest, venue.settings, now);
  for (const [index, game] of games.entries()) {
    throwIfRefused(checkListJoining(guest, game, await countListEntries(context, game)));
    const position = await allocateEndPosition(context, index);
    guest = addEntry(context, guest, { ...game, position, source, arrivalDeadlineAt });
  }
  return guest;
}
