import { getDealerName } from '@floorcall/domain/dealers/rules';
import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import {
  checkRequestSeat,
  findRepeatedRequest,
  formatRequestDetails,
  formatRequestTitle,
} from '@floorcall/domain/floorRequests/rules';
import type { FloorRequest } from '@floorcall/domain/floorRequests/types';

import { notifyFloorStaff } from '../notifications/notify';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';
import { incrementCounter } from '../venues/summaryWrites';

import { createRequestActivity } from './requestActivity';

function notifyOfRequest(
  { afterCommit, venue }: VenueWriteContext,
  request: FloorRequest,
  dealerName: string,
): void {
  afterCommit((context) =>
    notifyFloorStaff(context, venue, {
      title: formatRequestTitle(request),
      body: formatRequestDetails(request) || `From ${dealerName} at ${venue.name}`,
      data: { venueId: venue.id, screen: 'Requests' },
    }),
  );
}

/** Repeating an unresolved request returns that request, and a new `note` replaces its note. */
export const createFloorRequest: VenueCommand<'createFloorRequest'> = {
  permission: 'deal',
  getPrefetchRefs: (_refs, _input, rootRefs, callerUserId) => [
    rootRefs.openShifts.doc(callerUserId),
  ],
  async execute(context, { venueId, type, note, seatNo = null }) {
    const { actorUserId, reader, refs, rootRefs, writes } = context;
    const openShiftRef = rootRefs.openShifts.doc(actorUserId);
    const openShift = await reader.get(openShiftRef);
    const tableId = openShift?.venueId === venueId ? openShift.shift.tableId : null;
    if (!openShift || !tableId) {
      throw new DomainError(
        'dealerWithoutTable',
        `userId ${actorUserId} has no table in venueId ${venueId}`,
      );
    }
    const requestRefs = openShift.requestIds.map((id) => refs.floorRequests.doc(id));
    const seatRefs = seatNo ? [refs.getSeatRef({ tableId, seatNo })] : [];
    await reader.prefetch([refs.tables.doc(tableId), ...requestRefs, ...seatRefs]);
    const table = await loadTable(context, tableId);
    const [seat] = await reader.getAll(seatRefs);
    const unresolvedRequests = (await reader.getAll(requestRefs)).filter(
      ({ status }) => status !== 'resolved',
    );
    const subject = { type, tableId, seatNo };
    throwIfRefused(checkRequestSeat(subject, table));

    const repeatedRequest = findRepeatedRequest(unresolvedRequests, subject);
    if (repeatedRequest) {
      if (note !== undefined) writes.update(refs.floorRequests.doc(repeatedRequest.id), { note });
      return { activity: null, result: { requestId: repeatedRequest.id } };
    }
    const request: FloorRequest = {
      ...subject,
      id: refs.floorRequests.doc().id,
      venueId,
      tableLabel: table.label,
      raisedBy: actorUserId,
      note: note ?? '',
      guestId: seat?.guestId ?? null,
      status: 'open',
      createdAt: context.now,
      acknowledgedAt: null,
      acknowledgedBy: null,
      acknowledgedByName: null,
      resolvedAt: null,
      resolution: null,
    };
    writes.set(refs.floorRequests.doc(request.id), request);
    writes.update(openShiftRef, {
      requestIds: [...unresolvedRequests, request].map(({ id }) => id),
    });
    incrementCounter(context, 'openRequestCount', 1);
    notifyOfRequest(context, request, getDealerName(openShift.shift));
    return {
      activity: createRequestActivity('floorRequestRaised', request),
      result: { requestId: request.id },
    };
  },
};
