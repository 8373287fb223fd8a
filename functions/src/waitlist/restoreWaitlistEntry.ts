import { isLastVisitPastCutoff } from '@floorcall/domain/attendance/rules';
import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkGuestAdmission } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import {
  checkEntryRestorable,
  checkListJoining,
  hasArrived,
} from '@floorcall/domain/waitlist/rules';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';

import { admitAndLogGuest } from '../attendance/attendanceWrites';
import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

import { createEntryActivity } from './entryActivity';
import { countListEntries } from './entryReads';
import { reopenEntry } from './entryWrites';

/** A guest who was removed while under cutoff review has no check-in, though they never left. */
function readmitAfterCutoff(context: VenueWriteContext, guest: Guest, entry: WaitlistEntry): Guest {
  const wasUnderReview =
    hasArrived(entry) &&
    isLastVisitPastCutoff(guest, context.venue.timeZone, entry.closedAt ?? context.now);
  return wasUnderReview ? admitAndLogGuest(context, guest) : guest;
}

/** Undoes `removeWaitlistEntry`. The entry keeps its position and its `createdAt`. */
export const restoreWaitlistEntry: VenueCommand<'restoreWaitlistEntry'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { entryId }) => [refs.waitlist.doc(entryId)],
  async execute(context, { entryId }) {
    const { now, reader, refs, venue } = context;
    const entry = await reader.get(refs.waitlist.doc(entryId));
    if (!entry) throw new DomainError('entryNotRestorable', `entryId ${entryId} does not exist`);
    const guest = readmitAfterCutoff(context, await loadGuest(context, entry.guestId), entry);
    const guestTable = guest.seat && (await loadTable(context, guest.seat.tableId));
    throwIfRefused(checkGuestAdmission(guest, venue, now));
    throwIfRefused(checkListJoining(guest, entry, await countListEntries(context, entry)));
    throwIfRefused(checkEntryRestorable(entry, guest, guestTable, now));

    saveGuest(context, reopenEntry(context, guest, entry));
    return { activity: createEntryActivity('entryRestored', entry) };
  },
};
