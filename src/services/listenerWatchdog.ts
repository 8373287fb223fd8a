import type { CommandName } from '@floorcall/domain/api';
import { SECOND_MS } from '@floorcall/domain/time/types';

import type { BackendServices } from './services';

const SNAPSHOT_TIMEOUT_MS = 4 * SECOND_MS;

/** Frequent commands that change a document which their sender is listening to. */
const OBSERVED_COMMANDS: readonly string[] = [
  'openTable',
  'closeTable',
  'seatGuest',
  'moveGuest',
  'unseatGuest',
  'checkInGuest',
  'checkOutGuest',
  'addWaitlistEntries',
  'callWaitlistEntry',
  'removeWaitlistEntry',
  'startShift',
  'endShift',
  'assignDealer',
  'createFloorRequest',
  'acknowledgeFloorRequest',
  'resolveFloorRequest',
];

/**
 * Listeners can go silent without an error. Call this before sending a command, and the function
 * it returns after the command has succeeded: if no snapshot follows, the app reconnects.
 */
export function prepareSnapshotCheck(
  { database, listeners }: BackendServices,
  commandName: CommandName,
): () => void {
  const initialSnapshotCount = listeners.serverSnapshotCount;
  return () => {
    if (
      !OBSERVED_COMMANDS.includes(commandName) ||
      listeners.serverSnapshotCount > initialSnapshotCount
    )
      return;
    setTimeout(() => {
      const isSilent =
        listeners.listenerCount > 0 && listeners.serverSnapshotCount === initialSnapshotCount;
      if (isSilent) void database.restartNetwork();
    }, SNAPSHOT_TIMEOUT_MS);
  };
}
