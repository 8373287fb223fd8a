import type { Guest } from '@floorcall/domain/guests/types';

import { useSheetSubject } from '../../hooks/useSheetSubject';
import { useFloorStore } from '../../stores/floorStore';

/** For a sheet about a seated guest. It closes when they leave their seat. */
export function useSeatedGuestSubject(guestId: string): Guest | undefined {
  const guest = useFloorStore((floor) => floor.guests.get(guestId));
  return useSheetSubject(guest?.seat ? guest : undefined);
}
