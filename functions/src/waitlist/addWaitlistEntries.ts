import { hasNewCheckIn } from '@floorcall/domain/attendance/rules';
import { getDistinctGames } from '@floorcall/domain/tables/games';

import { admitGuest } from '../attendance/attendanceWrites';
import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { appendEntries } from './appendEntries';

export const addWaitlistEntries: VenueCommand<'addWaitlistEntries'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId, waitlistKeys, isCallIn = false }) {
    const guest = await loadGuest(context, guestId);
    const games = getDistinctGames(waitlistKeys);
    const joiningGuest = isCallIn ? guest : admitGuest(context, guest);
    const listedGuest = await appendEntries(context, joiningGuest, games, 'floor');
    saveGuest(context, listedGuest);

    const newEntries = listedGuest.activeEntries.slice(guest.activeEntries.length);
    const hasCheckedIn = hasNewCheckIn(joiningGuest, guest);
    return {
      result: { entryIds: newEntries.map((entry) => entry.entryId) },
      activity: {
        action: 'entriesAdded',
        targetId: guestId,
        guestIds: [guestId],
        details: { ...games[0], itemCount: games.length, hasCheckedIn },
      },
    };
  },
};
