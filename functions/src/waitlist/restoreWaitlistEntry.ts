import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkGuestAdmission } from '@floorcall/domain/guests/rules';
import { checkEntryRestorable, checkListJoining } from '@floorcall/domain/waitlist/rules';

import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

import { createEntryActivity } from './entryActivity';
import { countListEntries } from './entryReads';
import { reopenEntry } from './entryWrites';

/** Undoes `removeWaitlistEntry`. The entry keeps its position and its `createdAt`. */
export const restoreWaitlistEntry: VenueCommand<'restoreWaitlistEntry'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { entryId }) => [refs.waitlist.doc(entryId)],
  async execute(context, { entryId }) {
    const { now, reader, refs, venue } = context;
    const entry = await reader.get(refs.waitlist.doc(entryId));
    if (!entry) throw new DomainError('entryNotRestorable', `entryId ${entryId} does not exist`);
    const guest = await loadGuest(context, entry.guestId);
    const guestTable = guest.seat && (await loadTable(context, guest.seat.tableId));
    throwIfRefused(checkGuestAdmission(guest, venue, now));
    throwIfRefused(checkListJoining(guest, entry, await countListEntries(context, entry)));
    throwIfRefused(checkEntryRestorable(entry, guest, guestTable, now));

    saveGuest(context, reopenEntry(context, guest, entry));
    return { activity: createEntryActivity('entryRestored', entry) };
  },
};
