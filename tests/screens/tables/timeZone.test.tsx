import { formatClockTime } from '@floorcall/domain/time/format';
import { screen } from '@testing-library/react-native';

import { createVenueQuery } from '../../../src/services/database';
import { addDealerOnDuty, openStaffedTable } from '../../support/dealers';
import { launchApp, openTab, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

/** 5 h 45 min from UTC, so that its clock time differs from that of the machine that runs the test. */
const TIME_ZONE = 'Asia/Kathmandu';

async function createDistantRoom() {
  const room = await createRoom(remoteAccounts, { timeZone: TIME_ZONE });
  return { ...room, database: room.owner.database };
}

function findClockTime(prefix: string, time: number | null | undefined) {
  return screen.findByText(`${prefix}${formatClockTime(Number(time), TIME_ZONE)}`, {
    exact: false,
  });
}

describe('times in the venue’s time zone', () => {
  it('shows when a table opened', async () => {
    const { database, ...room } = await createDistantRoom();
    await room.openTable();
    const [table] = await database.fetch(createVenueQuery(room.venueId, 'tables'));
    await launchApp(await room.addStaff('supervisor'));

    await pressControl(/^Table T1/);

    expect(await findClockTime('since ', table?.openedAt)).toBeOnTheScreen();
  });

  it('shows when a dealer clocked on', async () => {
    const { database, ...room } = await createDistantRoom();
    const dealer = await addDealerOnDuty(room);
    const [shift] = await database.fetch(createVenueQuery(room.venueId, 'dealerShifts'));

    await launchApp(dealer);

    expect(await findClockTime('You clocked on at ', shift?.clockOnAt)).toBeOnTheScreen();
  });

  it('shows when a request was resolved', async () => {
    const { database, ...room } = await createDistantRoom();
    const { venueId } = room;
    const { dealer } = await openStaffedTable(room);
    const result = await dealer.executeCommand('createFloorRequest', { venueId, type: 'chips' });
    await room.owner.executeCommand('resolveFloorRequest', { venueId, ...result });
    const [request] = await database.fetch(createVenueQuery(venueId, 'floorRequests'));
    await launchApp(await room.addStaff('supervisor'));

    await openTab('Requests');
    await pressControl('Resolved today', 'tab');

    expect(await findClockTime('', request?.resolvedAt)).toBeOnTheScreen();
  });
});
