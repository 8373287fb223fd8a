import { formatAcknowledgement, formatRequestTitle } from '@floorcall/domain/floorRequests/rules';
import { FLOOR_REQUEST_LABELS, type FloorRequest } from '@floorcall/domain/floorRequests/types';
import { useEffect, useRef } from 'react';

import { playHaptic } from '../../components/haptics';
import { showToast } from '../../components/toast';
import { createVenueQuery, type Database } from '../../services/database';
import { useServices } from '../../services/services';

import { useOwnRequests } from './useOwnRequests';

/** The listener follows only unresolved requests, so the resolution takes one more read. */
async function announceResolution(
  database: Database,
  { id, venueId }: FloorRequest,
): Promise<void> {
  const [request] = await database.fetch(
    createVenueQuery(venueId, 'floorRequests', { documentId: id }),
  );
  if (request?.resolution === 'handled') {
    playHaptic('success');
    showToast({ message: `${formatRequestTitle(request)} resolved` });
  } else if (request?.resolution === 'tableClosed') {
    showToast({ message: `${request.tableLabel} closed, so your request ended`, tone: 'info' });
  }
}

function announceAcknowledgement(request: FloorRequest): void {
  playHaptic('success');
  showToast({
    message: `${FLOOR_REQUEST_LABELS[request.type]} · ${formatAcknowledgement(request)}`,
    tone: 'info',
  });
}

/** Tells the signed-in dealer when floor staff acknowledge or resolve one of their requests. */
export function useOwnRequestAlerts(): void {
  const { database } = useServices();
  const requests = useOwnRequests();
  const previousRequestsRef = useRef(requests);

  useEffect(() => {
    for (const previousRequest of previousRequestsRef.current.values()) {
      const request = requests.get(previousRequest.id);
      // If the read fails, the request still leaves the dealer's list.
      if (!request) announceResolution(database, previousRequest).catch(() => undefined);
      else if (request.status !== previousRequest.status) announceAcknowledgement(request);
    }
    previousRequestsRef.current = requests;
  }, [database, requests]);
}
