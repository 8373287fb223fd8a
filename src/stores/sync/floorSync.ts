import { getFloorVenueIds } from '@floorcall/domain/memberships/access';
import { SECOND_MS } from '@floorcall/domain/time/types';

import type { ListenerRegistry } from '../../services/ListenerRegistry';
import { IDLE_FLOOR_STATE, useFloorStore } from '../floorStore';
import { useSessionStore } from '../sessionStore';

import { getFloorQueries } from './floorQueries';
import { loadFloorSnapshot, saveFloorSnapshot } from './floorSnapshot';
import { getSnapshotTime, subscribeToInterruptions } from './snapshotTiming';

/** Serializing a large floor is too slow to do on every change. */
const SAVE_INTERVAL_MS = 10 * SECOND_MS;

/** Keeps the FloorSnapshot current. Returns the function that saves it once more and stops. */
function startSavingFloor(userId: string, venueId: string): () => void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveFloor(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const floor = useFloorStore.getState();
    const { identity, access } = useSessionStore.getState();
    const hasAccess =
      identity?.userId === userId && access && getFloorVenueIds(access).includes(venueId);
    if (floor.status === 'live' && hasAccess)
      void saveFloorSnapshot(userId, venueId, floor, getSnapshotTime());
  }

  const stopWatchingFloor = useFloorStore.subscribe((_floor, previousFloor) => {
    if (previousFloor.status === 'live') saveTimer ??= setTimeout(saveFloor, SAVE_INTERVAL_MS);
    else saveFloor();
  });
  const stopWatchingInterruptions = subscribeToInterruptions(saveFloor);
  return () => {
    stopWatchingFloor();
    stopWatchingInterruptions();
    saveFloor();
  };
}

/** Fills the floor store from the saved floor, then from the server. Returns the function that stops. */
export function startFloorSync(
  listeners: ListenerRegistry,
  userId: string,
  venueId: string,
): () => void {
  const queries = Object.entries(getFloorQueries(venueId));
  let isStopped = false;

  function publishFloor(): void {
    const results = queries.map(([name, query]) => ({ name, ...listeners.getResult(query) }));
    if (results.some(({ status }) => status === 'denied')) {
      useFloorStore.setState({ ...IDLE_FLOOR_STATE, status: 'denied' });
    } else if (results.every(({ status }) => status !== 'loading')) {
      const floor = Object.fromEntries(results.map(({ name, documents }) => [name, documents]));
      useFloorStore.setState({ ...floor, status: 'live', savedAt: null });
    }
  }

  useFloorStore.setState({ ...IDLE_FLOOR_STATE, status: 'loading' });
  void loadFloorSnapshot(userId, venueId).then((snapshot) => {
    if (snapshot && !isStopped && useFloorStore.getState().status === 'loading') {
      useFloorStore.setState({ ...snapshot, status: 'saved' });
    }
  });
  const stopSaving = startSavingFloor(userId, venueId);
  const unsubscribeFunctions = queries.map(([, query]) => listeners.subscribe(query, publishFloor));
  publishFloor();

  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    stopSaving();
    useFloorStore.setState(IDLE_FLOOR_STATE);
  };
}
