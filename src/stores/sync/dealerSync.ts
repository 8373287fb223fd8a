import { getDealerVenueIds } from '@floorcall/domain/memberships/dealerVenues';
import type { Seat } from '@floorcall/domain/seating/types';
import type { Table } from '@floorcall/domain/tables/types';

import type { ListenerRegistry } from '../../services/ListenerRegistry';
import { IDLE_DEALER_STATE, useDealerStore } from '../dealerStore';
import { useSessionStore } from '../sessionStore';

import { getAssignedTableQuery, getOpenShiftQuery, getTableSeatsQuery } from './dealerQueries';
import { loadDealerSnapshot, saveDealerSnapshot } from './dealerSnapshot';
import { getSnapshotTime, subscribeToInterruptions } from './snapshotTiming';

/** Saves every change, so that a table leaves the device as soon as the dealer has left it. */
function startSavingWorkspace(userId: string, venueId: string): () => void {
  function saveWorkspace(): void {
    const workspace = useDealerStore.getState();
    const { identity, access } = useSessionStore.getState();
    const hasAccess =
      identity?.userId === userId && access && getDealerVenueIds(access).includes(venueId);
    if (workspace.status === 'live' && hasAccess)
      void saveDealerSnapshot(userId, venueId, workspace, getSnapshotTime());
  }

  const stopWatchingWorkspace = useDealerStore.subscribe(saveWorkspace);
  const stopWatchingInterruptions = subscribeToInterruptions(saveWorkspace);
  return () => {
    stopWatchingWorkspace();
    stopWatchingInterruptions();
  };
}

function readSeats(listeners: ListenerRegistry, table: Table): Seat[] | null {
  const { status, documents } = listeners.getResult(getTableSeatsQuery(table));
  // A reassignment denies this listener just before the table leaves the screen.
  return status === 'loading' || status === 'denied' ? null : [...documents.values()];
}

/** Fills the dealer store from the device, then from the server. Returns the function that stops. */
export function startDealerSync(
  listeners: ListenerRegistry,
  userId: string,
  venueId: string,
): () => void {
  const shiftQuery = getOpenShiftQuery(venueId, userId);
  const tableQuery = getAssignedTableQuery(venueId, userId);
  let stopSeats: (() => void) | null = null;
  let isStopped = false;

  function publishWorkspace(): void {
    const shifts = listeners.getResult(shiftQuery);
    const [shift = null] = shifts.documents.values();
    const tables = listeners.getResult(tableQuery).documents;
    const table = shift?.tableId ? (tables.get(shift.tableId) ?? null) : null;
    stopSeats?.();
    stopSeats = table && listeners.subscribe(getTableSeatsQuery(table), publishWorkspace);
    const seats = table && readSeats(listeners, table);

    if (shifts.status === 'loading') return;
    // The saved seat map stays until the server's can replace it without a skeleton in between.
    if (useDealerStore.getState().status === 'saved' && shift?.tableId && !seats) return;
    const status = shifts.status === 'denied' ? 'denied' : 'live';
    useDealerStore.setState({ shift, table, seats, status, savedAt: null });
  }

  useDealerStore.setState({ ...IDLE_DEALER_STATE, status: 'loading' });
  void loadDealerSnapshot(userId, venueId).then((snapshot) => {
    if (!snapshot || isStopped || useDealerStore.getState().status !== 'loading') return;
    const { shift, table, seats, savedAt } = snapshot;
    useDealerStore.setState({ shift, table, seats, savedAt, status: 'saved' });
  });
  const stopSaving = startSavingWorkspace(userId, venueId);
  const stopShift = listeners.subscribe(shiftQuery, publishWorkspace);
  const stopTable = listeners.subscribe(tableQuery, publishWorkspace);
  publishWorkspace();

  return () => {
    isStopped = true;
    stopShift();
    stopTable();
    stopSeats?.();
    stopSaving();
    useDealerStore.setState(IDLE_DEALER_STATE);
  };
}
