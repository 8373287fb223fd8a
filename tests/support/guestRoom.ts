import type { CommandInput } from '@floorcall/domain/api';
import { DEFAULT_VENUE_SETTINGS } from '@floorcall/domain/venues/rules';

import { readDocuments } from './documents';
import { createTestRoom } from './testBackend';

/** A test room with one registered guest, on an evening in New York unless `time` says otherwise. */
export async function createGuestRoom({
  time = '2027-01-10T20:00:00-05:00',
  ...guestFields
}: { time?: string } & Partial<CommandInput<'createGuest'>> = {}) {
  const room = await createTestRoom({ time });
  const { owner, refs, venueId } = room;
  const guestId = await room.createGuest(guestFields);
  const guestInput = { venueId, guestId };
  return {
    ...room,
    guestId,
    guestInput,
    checkIn: () => owner.executeCommand('checkInGuest', guestInput),
    /** Seats the guest in seat 1 of a new table, and returns the table's id. */
    async seatGuest() {
      const tableId = await room.openTable();
      await owner.executeCommand('seatGuest', { ...guestInput, tableId, seatNo: 1 });
      return tableId;
    },
    listGuest: ({ isCallIn = false } = {}) =>
      owner.executeCommand('addWaitlistEntries', {
        ...guestInput,
        waitlistKeys: [{ game: 'omaha', stakesLabel: '2/5' }],
        isCallIn,
      }),
    setMinimumAge: (minimumAge: number) =>
      owner.executeCommand('updateVenueSettings', {
        venueId,
        settings: { ...DEFAULT_VENUE_SETTINGS, minimumAge },
      }),
    readAttendance: () => readDocuments(refs.attendance.orderBy('checkInAt')),
    readEntries: () => readDocuments(refs.waitlist),
  };
}

export type GuestRoom = Awaited<ReturnType<typeof createGuestRoom>>;
