import { sortSeatRequests } from '@floorcall/domain/seatRequests/rules';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { useFloorStore } from '../../stores/floorStore';

import { SeatRequestCard } from './SeatRequestCard';

/** Each card looks up its player's guest, so their number is bounded. */
const MAX_VISIBLE_REQUESTS = 20;

/** Closes by itself once every request is answered. */
export function SeatRequestsSheet(): ReactNode {
  const requestsById = useSheetSubject(
    useFloorStore(({ seatRequests }) => (seatRequests.size > 0 ? seatRequests : undefined)),
  );
  const requests = sortSeatRequests(requestsById?.values() ?? []);
  const hiddenCount = requests.length - MAX_VISIBLE_REQUESTS;

  return (
    <Sheet title="Seat requests" subtitle="From the player app, oldest first">
      {requests.slice(0, MAX_VISIBLE_REQUESTS).map((request) => (
        <SeatRequestCard key={request.id} request={request} />
      ))}
      {hiddenCount > 0 && (
        <Notice tone="info" message={`${hiddenCount} more will appear as you answer these.`} />
      )}
    </Sheet>
  );
}
