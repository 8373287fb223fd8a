import { getVisitFields } from '@floorcall/domain/insights/amendments';
import { DAY_MS } from '@floorcall/domain/time/types';

import { writeHistory } from '../../../dev/seed/writeHistory';
import { readDocuments } from '../../support/documents';
import { createJuneRoom, readStoredDays } from '../../support/insights';

async function createHistory() {
  const room = await createJuneRoom();
  const { backend, owner, venueId } = room;
  const guestIds = [await room.createGuest(), await room.createGuest(), await room.createGuest()];
  const tables = [
    { tableId: 'table1', tableLabel: 'T1', game: 'holdem', stakesLabel: '1/2', maxSeats: 9 },
  ];
  backend.advanceTime(7 * DAY_MS);
  const venue = {
    venueId,
    attendanceLevel: 2,
    guestIds,
    tables,
    dealerUserIds: [],
    recordedBy: owner.userId,
  };
  await writeHistory(backend, venue, backend.getTime());
  return { ...room, guestId: guestIds[0] };
}

describe('the synthetic history of the seed', () => {
  it('gives a guest the visits of their attendance records', async () => {
    const { guestId, readGuest, refs } = await createHistory();

    const visits = await readDocuments(refs.attendance.where('guestId', '==', guestId));

    expect(visits.length).toBeGreaterThan(1);
    expect(await readGuest(guestId)).toMatchObject(getVisitFields(visits));
  });

  it('is left as it is by the jobs', async () => {
    const room = await createHistory();
    const expectedDays = await readStoredDays(room);

    await room.backend.runJobs();

    expect(await readStoredDays(room)).toEqual(expectedDays);
  });
});
