import { matchesGuestSearch } from '@floorcall/domain/guests/search';
import { sortGuests } from '@floorcall/domain/guests/searchResults';
import type { Guest } from '@floorcall/domain/guests/types';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useFloorStore } from '../../stores/floorStore';

/** The live floor's guests that pass `isIncluded` and match `query`, by name. */
export function useFloorGuests(isIncluded: (guest: Guest) => boolean, query: string): Guest[] {
  const guests = useFloorStore(
    useShallow((floor) => [...floor.guests.values()].filter(isIncluded)),
  );
  return useMemo(
    () => sortGuests(query ? guests.filter((guest) => matchesGuestSearch(guest, query)) : guests),
    [guests, query],
  );
}
