import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { Database, DatabaseQuery } from '../../src/services/database';
import { ListenerRegistry } from '../../src/services/ListenerRegistry';

import { createClient, createServices, remoteAccounts } from './phone';
import { createRoom } from './room';

export const STALE_BANNER = /^Offline · stale since \d+:\d\d [AP]M$/;

/** A venue with the empty table T1 and a supervisor. */
export async function createFloor() {
  const room = await createRoom(remoteAccounts);
  const tableId = await room.openTable();
  const supervisor = await room.addStaff('supervisor');
  return { room, tableId, supervisor };
}

export function findTile(label: string, seatedCount = 0) {
  return screen.findByRole('button', {
    name: new RegExp(`^Table ${label},.* ${seatedCount} of 9`),
  });
}

export function waitUntilWritable() {
  return waitFor(() => expect(screen.getByRole('button', { name: 'Open a table' })).toBeEnabled());
}

export async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Launches the app with the real database, some of whose methods `getOverrides` replaces. */
export async function launchWithDatabase(
  account: { email: string },
  getOverrides: (realDatabase: Database) => Partial<Database>,
) {
  const client = createClient();
  await client.signIn(account.email);
  const database = { ...client.services.database, ...getOverrides(client.services.database) };
  const listeners = new ListenerRegistry(database);
  render(<App services={createServices(client, { database, listeners })} />);
}

/**
 * Launches the app with listeners whose snapshots are withheld while `isWithheld` accepts their
 * query. A reconnection ends the fault, and `releaseSnapshots` ends it with their late delivery.
 */
export async function launchWithSilentListeners(
  account: { email: string },
  isWithheld: (query: DatabaseQuery) => boolean = () => false,
) {
  const fault = {
    isWithheld,
    withheldSnapshots: [] as { query: DatabaseQuery; deliver: () => void }[],
    releaseSnapshots() {
      fault.isWithheld = () => false;
      for (const { deliver } of fault.withheldSnapshots.splice(0)) deliver();
    },
  };
  await launchWithDatabase(account, (realDatabase) => ({
    listen: (query, onSnapshot, onError) =>
      realDatabase.listen(
        query,
        (snapshot) => {
          if (!fault.isWithheld(query)) return onSnapshot(snapshot);
          fault.withheldSnapshots.push({ query, deliver: () => onSnapshot(snapshot) });
        },
        onError,
      ),
    async restartNetwork() {
      await realDatabase.restartNetwork();
      fault.isWithheld = () => false;
    },
  }));
  return fault;
}
