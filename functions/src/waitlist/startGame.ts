import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { isSameGame } from '@floorcall/domain/tables/games';
import { checkPlayerCount, getEntriesEndedBySeating } from '@floorcall/domain/waitlist/rules';

import { admitAndLogGuest } from '../attendance/attendanceWrites';
import { loadGuests } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';
import { allocateSeat, releaseSeat } from '../seating/seatWrites';
import { startTable } from '../tables/tableWrites';

import { loadActiveEntry } from './entryReads';
import { markEntriesSeated } from './entryWrites';

/** Opens a table and seats the guests of `entryIds` from seat 1 on, all or none. */
export const startGame: VenueCommand<'startGame'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { entryIds }) => entryIds.map((entryId) => refs.waitlist.doc(entryId)),
  async execute(context, input) {
    const { label, game, stakesLabel, maxSeats, retainedEntryIds = [] } = input;
    const entryIds = [...new Set(input.entryIds)];
    throwIfRefused(checkPlayerCount(entryIds.length, maxSeats));
    const entries = await Promise.all(entryIds.map((id) => loadActiveEntry(context, id)));
    const foreignEntry = entries.find((entry) => !isSameGame(entry, input));
    if (foreignEntry) {
      throw new DomainError('entryNotActive', `entryId ${foreignEntry.id} is on another list`);
    }
    const guestIds = entries.map((entry) => entry.guestId);
    const guests = await loadGuests(context, guestIds);

    const table = await startTable(context, input);
    guests.forEach((guest, index) => {
      const endedEntries = getEntriesEndedBySeating(guest, table, retainedEntryIds);
      const unseatedGuest = releaseSeat(context, admitAndLogGuest(context, guest));
      const seatedGuest = allocateSeat(context, unseatedGuest, table, index + 1);
      saveGuest(context, markEntriesSeated(context, seatedGuest, endedEntries, table));
    });
    return {
      result: { tableId: table.id },
      activity: {
        action: 'gameStarted',
        targetId: table.id,
        guestIds,
        tableIds: [table.id, ...guests.flatMap((guest) => guest.seat?.tableId ?? [])],
        details: { tableLabel: label, game, stakesLabel, maxSeats, itemCount: guests.length },
      },
    };
  },
};
