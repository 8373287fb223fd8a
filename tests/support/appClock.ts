import { act, waitFor } from '@testing-library/react-native';

import { useClockStore } from '../../src/stores/clockStore';

/**
 * Moves the app's clock ahead by `offsetMs` until `getElement` succeeds. It sets the offset on each
 * attempt, since the app's own clock synchronization can answer at any time and reset it.
 */
export function findAtClockOffset<Element>(offsetMs: number, getElement: () => Element) {
  return waitFor(() => {
    act(() => useClockStore.setState({ offsetMs }));
    return getElement();
  });
}
