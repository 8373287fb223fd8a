import { useConnectionStore } from '../stores/connectionStore';
import { useDealerStore } from '../stores/dealerStore';
import { useFloorStore, type SubscriptionState } from '../stores/floorStore';

function isCurrent({ status }: SubscriptionState): boolean {
  return status !== 'loading' && status !== 'saved';
}

export function getIsWritable(): boolean {
  return (
    useConnectionStore.getState().status === 'online' &&
    isCurrent(useFloorStore.getState()) &&
    isCurrent(useDealerStore.getState())
  );
}

/** False offline, and until the floor on screen has come from the server. Writes are never queued. */
export function useIsWritable(): boolean {
  const isOnline = useConnectionStore((state) => state.status === 'online');
  const isFloorCurrent = useFloorStore(isCurrent);
  const isDealerWorkspaceCurrent = useDealerStore(isCurrent);
  return isOnline && isFloorCurrent && isDealerWorkspaceCurrent;
}
