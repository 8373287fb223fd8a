import type { Guest } from '@floorcall/domain/guests/types';
import { formatSeat, getRequiredSeat } from '@floorcall/domain/seating/rules';

import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';

/** Returns a function that puts a guest back. It takes the guest as they were before the unseating. */
export function useUndoUnseating(): (seatedGuest: Guest) => Promise<void> {
  const restoreSeat = useCommand('restoreSeat');
  return async (seatedGuest) => {
    const { id: guestId, venueId, firstName } = seatedGuest;
    if (await restoreSeat.execute({ venueId, guestId }))
      showToast({ message: `${firstName} is back at ${formatSeat(getRequiredSeat(seatedGuest))}` });
  };
}
