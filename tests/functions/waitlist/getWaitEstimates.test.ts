import { MINUTE_MS } from '@floorcall/domain/time/types';
import { ESTIMATE_WINDOW_MS } from '@floorcall/domain/waitlist/estimates';

import { createTestRoom } from '../../support/testBackend';
import { HOLDEM, listNewGuests } from '../../support/waitlistCommands';

/** Three guests have just been seated after 20 minutes. */
async function createRoomWithSeatings() {
  const room = await createTestRoom({ time: '2027-03-02T01:00:00Z' });
  const { venueId } = room;
  const tableId = await room.openTable();
  const entries = await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);
  room.backend.advanceTime(20 * MINUTE_MS);
  for (const [index, { guestId }] of entries.entries()) {
    await room.owner.executeCommand('seatGuest', { venueId, guestId, tableId, seatNo: index + 1 });
  }
  return room;
}

describe('getWaitEstimates', () => {
  it('estimates a list from its recent seatings', async () => {
    const room = await createRoomWithSeatings();

    const { estimates } = await room.owner.executeQuery('getWaitEstimates', {
      venueId: room.venueId,
    });

    expect(estimates).toEqual([{ ...HOLDEM, minutes: 20 }]);
  });

  it('ignores old seatings', async () => {
    const room = await createRoomWithSeatings();
    room.backend.advanceTime(ESTIMATE_WINDOW_MS + MINUTE_MS);

    const { estimates } = await room.owner.executeQuery('getWaitEstimates', {
      venueId: room.venueId,
    });

    expect(estimates).toEqual([]);
  });
});
