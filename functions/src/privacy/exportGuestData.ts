import type { Guest } from '@floorcall/domain/guests/types';
import { pickExportedFields } from '@floorcall/domain/privacy/exportRecords';
import type { GuestDataExport } from '@floorcall/domain/privacy/types';

import { loadPrivateNote } from '../guests/guestNotes';
import { loadGuest } from '../guests/guestReads';
import type { VenueContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

/** Holds nothing that staff wrote about the guest, so a player may receive it. */
export async function loadGuestData(
  { reader, refs, venue }: VenueContext,
  guest: Guest,
): Promise<GuestDataExport> {
  const [visits, seatings, entries] = await Promise.all([
    reader.query(refs.attendance.where('guestId', '==', guest.id)),
    reader.query(refs.seatSessions.where('guestId', '==', guest.id)),
    reader.query(refs.waitlist.where('guestId', '==', guest.id)),
  ]);
  return {
    profile: {
      venue: venue.name,
      ...pickExportedFields(guest, [
        'firstName',
        'lastName',
        'memberNo',
        'phone',
        'birthDate',
        'createdAt',
      ]),
      restriction: guest.restriction?.type ?? null,
      restrictionEndDate: guest.restriction?.endDate ?? null,
    },
    visits: visits
      .sort((first, second) => first.checkInAt - second.checkInAt)
      .map((visit) => pickExportedFields(visit, ['checkInAt', 'checkOutAt', 'isVoided'])),
    seatings: seatings
      .sort((first, second) => first.startedAt - second.startedAt)
      .map((seating) =>
        pickExportedFields(seating, ['game', 'stakesLabel', 'seatNo', 'startedAt', 'endedAt']),
      ),
    waitlistEntries: entries
      .sort((first, second) => first.createdAt - second.createdAt)
      .map((entry) => pickExportedFields(entry, ['game', 'stakesLabel', 'status', 'createdAt'])),
  };
}

/** A command and not a query, since an export is recorded in the activity log. */
export const exportGuestData: VenueCommand<'exportGuestData'> = {
  permission: 'manageVenue',
  async execute(context, { guestId }) {
    const lockFreeContext = { ...context, reader: context.lockFreeReader };
    const guest = await loadGuest(lockFreeContext, guestId);
    const [guestData, privateNote] = await Promise.all([
      loadGuestData(lockFreeContext, guest),
      loadPrivateNote(lockFreeContext, guestId),
    ]);
    return {
      result: { guestData: { ...guestData, privateNote } },
      replayResult: { guestData: null },
      activity: { action: 'guestExported', targetId: guestId, guestIds: [guestId] },
    };
  },
};
