import type { FloorRequest } from '@floorcall/domain/floorRequests/types';

import { useFloorStore, type FloorState } from '../../stores/floorStore';

/** None while a floor first loads, since its requests are not new. */
function getNewRequests(floor: FloorState, previousFloor: FloorState): FloorRequest[] {
  const hadFloor = previousFloor.status === 'live' || previousFloor.status === 'saved';
  if (!hadFloor || floor.floorRequests === previousFloor.floorRequests) return [];
  return [...floor.floorRequests.values()].filter(
    (request) => request.status === 'open' && !previousFloor.floorRequests.has(request.id),
  );
}

/** Calls `onNewRequests` for each change of the floor that adds requests. Returns the unsubscriber. */
export function subscribeToNewRequests(
  onNewRequests: (firstRequest: FloorRequest, otherCount: number) => void,
): () => void {
  return useFloorStore.subscribe((floor, previousFloor) => {
    const [firstRequest, ...otherRequests] = getNewRequests(floor, previousFloor);
    if (firstRequest) onNewRequests(firstRequest, otherRequests.length);
  });
}
