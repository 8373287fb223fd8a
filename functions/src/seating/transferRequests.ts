import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { getRequiredSeat } from '@floorcall/domain/seating/rules';
import { checkTransferTarget } from '@floorcall/domain/seating/transfers';

import { loadGuest } from '../guests/guestReads';
import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

/** Repeating a request keeps its turn. Asking for a different table replaces it. */
export const createTransferRequest: VenueCommand<'createTransferRequest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [
    refs.guests.doc(guestId),
    refs.transferRequests.doc(guestId),
  ],
  async execute(context, { guestId, toTableId = null }) {
    const seat = getRequiredSeat(await loadGuest(context, guestId));
    const fromTable = await loadTable(context, seat.tableId);
    const toTable = toTableId === null ? null : await loadTable(context, toTableId);
    if (toTable) throwIfRefused(checkTransferTarget(fromTable, toTable));
    const requestRef = context.refs.transferRequests.doc(guestId);
    const existingRequest = await context.reader.get(requestRef);
    if (existingRequest?.toTableId === toTableId) return { activity: null };

    context.writes.set(requestRef, {
      id: guestId,
      venueId: context.venue.id,
      guestId,
      fromTableId: fromTable.id,
      toTableId,
      createdAt: context.now,
    });
    return {
      activity: {
        action: 'transferRequested',
        targetId: guestId,
        guestIds: [guestId],
        tableIds: toTable ? [fromTable.id, toTable.id] : [fromTable.id],
        details: { fromTableLabel: fromTable.label, ...(toTable && { tableLabel: toTable.label }) },
      },
    };
  },
};

export const cancelTransferRequest: VenueCommand<'cancelTransferRequest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.transferRequests.doc(guestId)],
  async execute(context, { guestId }) {
    const requestRef = context.refs.transferRequests.doc(guestId);
    const request = await context.reader.get(requestRef);
    if (!request) return { activity: null };

    context.writes.delete(requestRef);
    return {
      activity: {
        action: 'transferCancelled',
        targetId: guestId,
        guestIds: [guestId],
        tableIds: [request.fromTableId],
      },
    };
  },
};
