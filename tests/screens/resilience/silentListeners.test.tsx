import { setLogLevel } from 'firebase/firestore';
import { AppState } from 'react-native';

import {
  createFloor,
  findTile,
  launchWithSilentListeners,
  waitUntilWritable,
} from '../../support/faults';
import { fillField, launchApp, pressControl } from '../../support/phone';

beforeAll(() => setLogLevel('silent'));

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
