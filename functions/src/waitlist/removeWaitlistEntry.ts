import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueCommand } from '../pipeline/definitions';

import { createEntryActivity } from './entryActivity';
import { loadActiveEntry } from './entryReads';
import { removeEntries } from './entryWrites';

export const removeWaitlistEntry: VenueCommand<'removeWaitlistEntry'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { entryId }) => [refs.waitlist.doc(entryId)],
  async execute(context, { entryId }) {
    const entry = await loadActiveEntry(context, entryId);
    const guest = await loadGuest(context, entry.guestId);
    saveGuest(context, removeEntries(context, guest, [{ ...entry, entryId }], 'removed'));
    return { activity: createEntryActivity('entryRemoved', entry) };
  },
};
