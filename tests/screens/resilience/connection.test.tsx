import { screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import { createFloor, findTile, STALE_BANNER, waitUntilWritable } from '../../support/faults';
import { fillField, launchApp, pressControl, setNetworkConnected } from '../../support/phone';

import { launchThroughProxy } from './launchThroughProxy';

beforeAll(() => setLogLevel('silent'));

describe('losing the connection', () => {
  it('shows the stale banner and disables writes when the phone has no network', async () => {
    await launchApp((await createFloor()).supervisor);
    await waitUntilWritable();

    setNetworkConnected(false);

    expect(await screen.findByText(STALE_BANNER)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open a table' })).toBeDisabled();
  });

  it('goes offline when the backend is unreachable although the phone reports a network', async () => {
    const proxy = await launchThroughProxy((await createFloor()).supervisor);
    await waitUntilWritable();

    proxy.failWithBadGateway();

    expect(await screen.findByText(STALE_BANNER)).toBeOnTheScreen();
  });

  // By itself, Firestore's transport retries a dropped connection for half a minute or more.
  it('goes offline after a command without a reply when its connections are dropped', async () => {
    const proxy = await launchThroughProxy((await createFloor()).supervisor);
    await pressControl('Open a table');
    await fillField('Stakes', '2/5');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Open table' })).toBeEnabled());
    proxy.setReachable(false);

    await pressControl('Open table');

    expect(await screen.findByText(STALE_BANNER)).toBeOnTheScreen();
  });

  it('catches up by itself when the backend returns', async () => {
    const { room, tableId, supervisor } = await createFloor();
    const proxy = await launchThroughProxy(supervisor);
    await waitUntilWritable();
    proxy.setReachable(false);
    await room.seatNewGuest(tableId, 1);

    proxy.setReachable(true);

    expect(await findTile('T1', 1)).toBeOnTheScreen();
  });
});
