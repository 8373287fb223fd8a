import { SECOND_MS } from '@floorcall/domain/time/types';

import type { BackendServices } from '../src/services/services';
import { applyTimeout } from '../src/services/timeout';

const RELEASE_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * Call this before a test client goes away. The emulator keeps serving the listeners of a closed
 * WebChannel connection, and each of them slows every later write.
 */
export async function releaseListeners({ listeners, database }: BackendServices): Promise<void> {
  listeners.closeAll();
  // The refusal of this read shows that the emulator has handled the removals sent before it.
  const refusedRead = database.fetch({ collection: 'users', documentId: 'nobody' });
  await applyTimeout(refusedRead, 'timeout', RELEASE_TIMEOUT_MS).catch(() => undefined);
}
