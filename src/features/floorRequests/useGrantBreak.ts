import type { FloorRequest } from '@floorcall/domain/floorRequests/types';

import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';

/** Returns a function that starts a relieved dealer's break and resolves their request for it. */
export function useGrantBreak(): (request: FloorRequest, dealerName: string) => Promise<void> {
  const startBreak = useCommand('startDealerBreak');
  const resolveRequest = useCommand('resolveFloorRequest');

  return async ({ id: requestId, venueId, raisedBy }, dealerName) => {
    if (!(await startBreak.execute({ venueId, dealerUserId: raisedBy }))) return;
    if (await resolveRequest.execute({ venueId, requestId }))
      showToast({ message: `${dealerName} is relieved and on break` });
  };
}
