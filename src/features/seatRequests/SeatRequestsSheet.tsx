import { sortSeatRequests } from '@floorcall/domain/seatRequests/rules';
import { useEffect, type ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { useFloorStore } from '../../stores/floorStore';

import { SeatRequestCard } from './SeatRequestCard';

/** Each card looks up its player's guest, so their number is bounded. */
const MAX_VISIBLE_REQUESTS = 20;

/** Closes by itself once every request is answered. */
export function SeatRequestsSheet(): ReactNode {
  const closeSheet = useClose();
  const requests = sortSeatRequests(useFloorStore((floor) => floor.seatRequests).values());
  const hiddenCount = requests.length - MAX_VISIBLE_REQUESTS;
  const isEmpty = requests.length === 0;
  useEffect(() => {
    if (isEmpty) closeSheet();
  }, [isEmpty, closeSheet]);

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
