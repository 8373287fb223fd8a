import type { SeatRequest } from '@floorcall/domain/seatRequests/types';
import { formatGame } from '@floorcall/domain/tables/games';

import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { selectList } from '../waitlist/useWaitlists';

interface AcceptRequestAction {
  /** Accepts the request for the guest, and turns the Waitlist tab to its list. */
  execute: (guestId: string, guestName: string) => Promise<void>;
  pendingGuestId: string | undefined;
  errorMessage: string | null;
  isDisabled: boolean;
}

export function useAcceptRequest(request: SeatRequest): AcceptRequestAction {
  const command = useCommand('acceptSeatRequest', { errorDisplay: 'inline' });
  async function acceptRequest(guestId: string, guestName: string): Promise<void> {
    const input = { venueId: request.venueId, requestId: request.id, guestId };
    if (!(await command.execute(input))) return;
    selectList(request);
    showToast({ message: `${guestName} added to ${formatGame(request)}` });
  }

  return {
    execute: acceptRequest,
    pendingGuestId: command.pendingInput?.guestId,
    errorMessage: command.errorMessage,
    isDisabled: command.isDisabled,
  };
}
