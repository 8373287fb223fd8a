import { useConnectionStore } from '../stores/connectionStore';
import { useFloorStore, type FloorState } from '../stores/floorStore';

function isFloorCurrent({ status }: FloorState): boolean {
  return status !== 'loading' && status !== 'saved';
}

export function getIsWritable(): boolean {
  return (
    useConnectionStore.getState().status === 'online' && isFloorCurrent(useFloorStore.getState())
  );
}

/** False offline, and until the floor on screen has come from the server. Writes are never queued. */
export function useIsWritable(): boolean {
  const isOnline = useConnectionStore((state) => state.status === 'online');
  return useFloorStore(isFloorCurrent) && isOnline;
}
