import type { Guest } from '@floorcall/domain/guests/types';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';

import type { VenueWriteContext } from '../pipeline/context';

/** Drops `playerName`, since history holds no names. */
export function closeSeatRequest(
  { refs, writes }: VenueWriteContext,
  request: SeatRequest,
  status: Exclude<SeatRequest['status'], 'pending'>,
  entryId: string | null = null,
): void {
  writes.update(refs.seatRequests.doc(request.id), { status, entryId, playerName: null });
}

/** A request's `entryId` leads from the player's account to the guest's id, and so to their history. */
export async function unlinkSeatRequests(
  { reader, refs, writes }: VenueWriteContext,
  { playerAppUserId }: Guest,
): Promise<void> {
  if (!playerAppUserId) return;
  const requests = await reader.query(
    refs.seatRequests
      .where('playerAppUserId', '==', playerAppUserId)
      .where('status', '==', 'accepted'),
  );
  for (const { id } of requests) writes.update(refs.seatRequests.doc(id), { entryId: null });
}
