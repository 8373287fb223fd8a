import { MINUTE_MS } from '@floorcall/domain/time/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { AppState } from 'react-native';

import { App } from '../../../src/App';
import { getServerTime } from '../../../src/stores/clockStore';
import { FaultProxy } from '../../support/FaultProxy';
import {
  createFloor,
  findTile,
  launchWithSilentListeners,
  readStorageText,
  STALE_BANNER,
  waitUntilWritable,
} from '../../support/faults';
import {
  createClient,
  createServices,
  fillField,
  launchApp,
  pressControl,
  setNetworkConnected,
} from '../../support/phone';

let proxy: FaultProxy;

beforeAll(() => setLogLevel('silent'));

beforeEach(async () => {
  proxy = await FaultProxy.start();
});

afterEach(() => proxy.close());

async function launchThroughProxy(account: { email: string }, { isReachable = true } = {}) {
  const client = createClient(proxy.address);
  await client.signIn(account.email);
  proxy.setReachable(isReachable);
  render(<App services={createServices(client)} />);
}

async function saveFloorAndQuit(account: { email: string }) {
  await launchApp(account);
  await waitUntilWritable();
  screen.unmount();
}

describe('losing the connection', () => {
  it('shows the stale banner and disables writes when the phone has no network', async () => {
    await launchApp((await createFloor()).supervisor);
    await waitUntilWritable();

    setNetworkConnected(false);

    expect(await screen.findByText(STALE_BANNER)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open a table' })).toBeDisabled();
  });

  it('goes offline when the backend is unreachable although the phone reports a network', async () => {
    await launchThroughProxy((await createFloor()).supervisor);
    await waitUntilWritable();

    proxy.failWithBadGateway();

    expect(await screen.findByText(STALE_BANNER)).toBeOnTheScreen();
  });

  // By itself, Firestore's transport retries a dropped connection for half a minute or more.
  it('goes offline after a command without a reply when its connections are dropped', async () => {
    await launchThroughProxy((await createFloor()).supervisor);
    await pressControl('Open a table');
    await fillField('Stakes', '2/5');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Open table' })).toBeEnabled());
    proxy.setReachable(false);

    await pressControl('Open table');

    expect(await screen.findByText(STALE_BANNER)).toBeOnTheScreen();
  });

  it('catches up by itself when the backend returns', async () => {
    const { room, tableId, supervisor } = await createFloor();
    await launchThroughProxy(supervisor);
    await waitUntilWritable();
    proxy.setReachable(false);
    await room.seatNewGuest(tableId, 1);

    proxy.setReachable(true);

    expect(await findTile('T1', 1)).toBeOnTheScreen();
  });
});

describe('silent listeners', () => {
  it('reconnects when a command’s own change does not arrive', async () => {
    const fault = await launchWithSilentListeners((await createFloor()).supervisor);
    await pressControl('Open a table');
    await fillField('Stakes', '2/5');
    fault.isWithheld = () => true;

    await pressControl('Open table');

    expect(await findTile('T2')).toBeOnTheScreen();
  });

  it('keeps listening after two reconnections at once', async () => {
    const { room, tableId, supervisor } = await createFloor();
    const { services } = await launchApp(supervisor);
    await waitUntilWritable();

    await Promise.all([services.database.restartNetwork(), services.database.restartNetwork()]);
    await room.seatNewGuest(tableId, 1);

    expect(await findTile('T1', 1)).toBeOnTheScreen();
  });

  it('reconnects on returning from the background', async () => {
    const { room, tableId, supervisor } = await createFloor();
    jest.mocked(AppState.addEventListener).mockClear();
    const fault = await launchWithSilentListeners(supervisor);
    await waitUntilWritable();
    const stateHandlers = jest
      .mocked(AppState.addEventListener)
      .mock.calls.map(([, handler]) => handler);
    stateHandlers.forEach((handler) => handler('background'));
    fault.isWithheld = () => true;
    await room.seatNewGuest(tableId, 1);

    stateHandlers.forEach((handler) => handler('active'));

    expect(await findTile('T1', 1)).toBeOnTheScreen();
  });
});

describe('the saved floor', () => {
  it('is readable after an offline cold start', async () => {
    const { room, tableId, supervisor } = await createFloor();
    await room.seatNewGuest(tableId, 1);
    await saveFloorAndQuit(supervisor);

    await launchThroughProxy(supervisor, { isReachable: false });

    expect(await findTile('T1', 1)).toBeOnTheScreen();
    expect(await screen.findByText(STALE_BANNER)).toBeOnTheScreen();
  });

  it('gives way to Sign-in when the login has ended', async () => {
    await saveFloorAndQuit((await createFloor()).supervisor);

    await launchApp(null);

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    await waitFor(async () => expect(await readStorageText()).not.toContain('snapshots'));
  });

  it('holds no phone number or birth date', async () => {
    const { room, tableId, supervisor } = await createFloor();
    await room.seatNewGuest(tableId, 1, { phone: '2025550147', birthDate: '1980-04-27' });

    await saveFloorAndQuit(supervisor);

    const storedText = await readStorageText();
    expect(storedText).toContain('Ruiz');
    expect(storedText).not.toMatch(/5550147|1980-04-27/);
  });

  it('is deleted at sign-out', async () => {
    const { services } = await launchApp((await createFloor()).supervisor);
    await waitUntilWritable();

    await services.auth.signOut();

    await waitFor(async () => expect(await readStorageText()).not.toContain('snapshots'));
  });

  it.each([
    '{"version":1,"documents":[',
    '{"version":1,"savedAt":1}',
    '{"version":1,"savedAt":1,"documents":[null]}',
  ])('is ignored when it is %s', async (corruptValue) => {
    const { supervisor } = await createFloor();
    await saveFloorAndQuit(supervisor);
    const floorKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/floors/'));
    await AsyncStorage.multiSet(floorKeys.map((key) => [key, corruptValue]));

    await launchApp(supervisor);

    expect(await findTile('T1')).toBeOnTheScreen();
  });
});

describe('a phone clock that is 10 minutes fast', () => {
  const getRealTime = Date.now;

  afterEach(() => {
    Date.now = getRealTime;
  });

  it('does not move the time that timers use', async () => {
    const { supervisor } = await createFloor();
    Date.now = () => getRealTime() + 10 * MINUTE_MS;

    await launchApp(supervisor);

    await waitFor(() => expect(Math.abs(getServerTime() - getRealTime())).toBeLessThan(MINUTE_MS));
  });
});

describe('a render error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows a recovery screen from which the app reloads', async () => {
    let isFailing = true;
    function SignInFooter() {
      if (isFailing) throw new Error('render failed');
      return null;
    }
    await launchApp(null, { SignInFooter });
    await screen.findByText('Floorcall hit a problem');
    isFailing = false;

    await pressControl('Reload');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
