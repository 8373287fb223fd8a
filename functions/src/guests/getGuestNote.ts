import type { VenueQuery } from '../pipeline/definitions';

import { loadPrivateNote } from './guestNotes';

export const getGuestNote: VenueQuery<'getGuestNote'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guestNotes.doc(guestId)],
  async execute(context, { guestId }) {
    return { privateNote: await loadPrivateNote(context, guestId) };
  },
};
