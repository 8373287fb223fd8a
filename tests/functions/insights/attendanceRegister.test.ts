import { getJuneTime, parseCsv } from '../../support/insights';

import { createVisits } from './storedVisits';

describe('the attendance register', () => {
  it('lists a day’s records with their names', async () => {
    const { owner, venueId, firstId, voidVisit } = await createVisits();
    await voidVisit(firstId);

    const { records } = await owner.executeQuery('getAttendanceRegister', {
      venueId,
      businessDate: '2026-06-06',
    });

    expect(records).toMatchObject([
      {
        guestName: 'Ana Ruiz',
        memberNo: '0042',
        recordedByName: 'Alex Moreau',
        amendedByName: 'Alex Moreau',
        isVoided: true,
      },
    ]);
  });

  it('flags an overdue check-in before the cutoff job has run', async () => {
    const room = await createVisits();
    await room.recordVisit(room.guestId, '09', '20:00');
    room.setClock('10', '07:00');

    const { records } = await room.owner.executeQuery('getAttendanceRegister', {
      venueId: room.venueId,
      businessDate: '2026-06-09',
    });

    expect(records).toMatchObject([{ isFlagged: true, checkOutAt: getJuneTime('10', '06:00') }]);
  });

  it('exports a range on the venue’s clock', async () => {
    const { owner, venueId } = await createVisits();

    const file = await owner.executeQuery('exportReport', {
      venueId,
      report: 'attendance',
      startDate: '2026-06-07',
      endDate: '2026-06-08',
    });

    expect(file.name).toBe('north-room-attendance-2026-06-07-to-2026-06-08.csv');
    expect(parseCsv(file.content)).toMatchObject([
      {
        Guest: 'Ana Ruiz',
        'Member number': '="0042"',
        'Check-in': '2026-06-08 20:00:00',
        Status: 'Checked out',
      },
    ]);
  });
});
