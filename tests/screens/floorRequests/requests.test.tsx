import { MINUTE_MS } from '@floorcall/domain/time/types';
import { screen } from '@testing-library/react-native';

import { getLocalAddress } from '../../../dev/emulatorConfig';
import { createFakePushGateway } from '../../../dev/fakes/fakePushGateway';
import { findAtClockOffset } from '../../support/appClock';
import { addDealerOnDuty, openStaffedTable } from '../../support/dealers';
import {
  launchApp,
  openTab,
  pressControl,
  remoteAccounts,
  setNetworkConnected,
} from '../../support/phone';
import { createRoom } from '../../support/room';

async function createRequestRoom() {
  const room = await createRoom(remoteAccounts);
  return {
    room,
    venueId: room.venueId,
    supervisor: await room.addStaff('supervisor'),
    ...(await openStaffedTable(room)),
  };
}

describe('floor requests', () => {
  it('alerts a supervisor on another screen who denied notifications', async () => {
    const { venueId, supervisor, dealer } = await createRequestRoom();
    await launchApp(supervisor, {
      pushGateway: createFakePushGateway(getLocalAddress(), 'denied'),
    });
    await pressControl(/^Table T1/);

    await dealer.executeCommand('createFloorRequest', { venueId, type: 'callFloor' });
    await pressControl('View');

    expect(
      await screen.findByRole('button', { name: 'Acknowledge Call floor · T1' }),
    ).toBeOnTheScreen();
  });

  it('frees the named seat from the request', async () => {
    const { room, venueId, supervisor, dealer, tableId } = await createRequestRoom();
    await room.seatNewGuest(tableId, 7);
    await dealer.executeCommand('createFloorRequest', { venueId, type: 'playerChange', seatNo: 7 });
    await launchApp(supervisor);
    await openTab('Requests');

    await pressControl('Free seat 7 · Ana');

    expect(await screen.findByText('T1 seat 7 is open')).toBeOnTheScreen();
    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
  });

  it('starts the break of a dealer who asked for one and is relieved', async () => {
    const { room, venueId, supervisor, dealer } = await createRequestRoom();
    await addDealerOnDuty(room, { displayName: 'Ivan Petrov' });
    await dealer.executeCommand('createFloorRequest', { venueId, type: 'break' });
    await launchApp(supervisor);
    await openTab('Requests');

    await pressControl('Send another dealer');
    await pressControl(/Ivan Petrov/);

    expect(await screen.findByText('Dana Wolfe is relieved and on break')).toBeOnTheScreen();
    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
  });

  it('adds a request that someone else resolves to today’s list', async () => {
    const { room, venueId, supervisor, dealer } = await createRequestRoom();
    const request = await dealer.executeCommand('createFloorRequest', { venueId, type: 'chips' });
    await launchApp(supervisor);
    await openTab('Requests');
    await pressControl('Resolved today', 'tab');
    await screen.findByText('Nothing resolved yet');

    await room.owner.executeCommand('resolveFloorRequest', { venueId, ...request });

    expect(await screen.findByText('Chip runner · T1')).toBeOnTheScreen();
  });

  it('marks a request that has had no answer for 2 minutes', async () => {
    const { venueId, supervisor, dealer } = await createRequestRoom();
    await dealer.executeCommand('createFloorRequest', { venueId, type: 'chips' });
    await launchApp(supervisor);
    await openTab('Requests');
    await screen.findByText('Chip runner · T1');
    expect(screen.queryByText('Unanswered')).toBeNull();

    const marker = await findAtClockOffset(2 * MINUTE_MS, () => screen.getByText('Unanswered'));

    expect(marker).toBeOnTheScreen();
  });

  it('leaves today’s list for a new request', async () => {
    const { venueId, supervisor, dealer } = await createRequestRoom();
    await launchApp(supervisor);
    await openTab('Requests');
    await screen.findByText('No open requests');
    await pressControl('Resolved today', 'tab');

    await dealer.executeCommand('createFloorRequest', { venueId, type: 'chips' });

    expect(await screen.findByRole('button', { name: /^Acknowledge/ })).toBeOnTheScreen();
  });

  it('disables the responses while offline', async () => {
    const { venueId, supervisor, dealer } = await createRequestRoom();
    await dealer.executeCommand('createFloorRequest', { venueId, type: 'chips' });
    await launchApp(supervisor);
    await openTab('Requests');
    await screen.findByText('Chip runner · T1');

    setNetworkConnected(false);

    expect(
      await screen.findByRole('button', { name: /^Acknowledge/, disabled: true }),
    ).toBeOnTheScreen();
  });

  it('lists the oldest request first', async () => {
    const { venueId, supervisor, dealer } = await createRequestRoom();
    await dealer.executeCommand('createFloorRequest', { venueId, type: 'chips' });
    await dealer.executeCommand('createFloorRequest', { venueId, type: 'callFloor' });
    await launchApp(supervisor);

    await openTab('Requests');

    const [firstHeading] = await screen.findAllByRole('heading', { name: / · T1$/ });
    expect(firstHeading).toHaveTextContent('Chip runner · T1');
  });
});
