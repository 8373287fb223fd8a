import type { CommandName } from '@floorcall/domain/api';

import type { BackendServices } from './services';

/** Frequent commands that change a document which their sender is listening to. */
const OBSERVED_COMMANDS: readonly CommandName[] = [
  'openTable',
  'closeTable',
  'endGame',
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
  { listeners }: BackendServices,
  commandName: CommandName,
): () => void {
  const initialSnapshotCount = listeners.serverSnapshotCount;
  return () => {
    const hasSnapshotArrived = listeners.serverSnapshotCount > initialSnapshotCount;
    if (OBSERVED_COMMANDS.includes(commandName) && !hasSnapshotArrived) listeners.expectSnapshot();
  };
}
