import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import {
  createFloor,
  findTile,
  readStorageText,
  STALE_BANNER,
  waitUntilWritable,
} from '../../support/faults';
import { launchApp } from '../../support/phone';

import { launchThroughProxy } from './launchThroughProxy';

beforeAll(() => setLogLevel('silent'));

async function saveFloorAndQuit(account: { email: string }) {
  await launchApp(account);
  await waitUntilWritable();
  screen.unmount();
}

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
