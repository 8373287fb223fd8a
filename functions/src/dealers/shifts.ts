import { NO_NEXT_STEP } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';

import { getUnresolvedRequestsQuery } from '../floorRequests/floorRequestReads';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';
import { ensureUser } from '../users/userWrites';
import { incrementCounter } from '../venues/summaryWrites';

import { createShiftActivity } from './dealerActivity';
import { findOwnShift, loadDealerShift } from './shiftReads';
import { closeShift } from './shiftWrites';

/** Those that the caller's earlier shifts left. It needs no lock, since nobody raises one off duty. */
async function loadUnresolvedRequestIds({
  actorUserId,
  lockFreeReader,
  refs,
}: VenueWriteContext): Promise<string[]> {
  const requests = await lockFreeReader.query(
    getUnresolvedRequestsQuery(refs).where('raisedBy', '==', actorUserId),
  );
  return requests.map((request) => request.id);
}

export const startShift: VenueCommand<'startShift'> = {
  permission: 'deal',
  getPrefetchRefs: (_refs, _input, rootRefs, callerUserId) => [
    rootRefs.openShifts.doc(callerUserId),
    rootRefs.users.doc(callerUserId),
  ],
  async execute(context, { venueId }) {
    const { now, refs, rootRefs, writes } = context;
    if (await findOwnShift(context)) return { activity: null };
    const { id: userId, displayName } = await ensureUser(context);

    const requestIds = await loadUnresolvedRequestIds(context);
    const shiftRef = refs.dealerShifts.doc();
    const shift: DealerShift = {
      id: shiftRef.id,
      venueId,
      userId,
      displayName,
      clockOnAt: now,
      clockOffAt: null,
      tableId: null,
      assignmentId: null,
      isOnBreak: false,
      breakStep: null,
      since: now,
      consecutiveAssignmentCount: 0,
      ...NO_NEXT_STEP,
    };
    writes.set(shiftRef, shift);
    writes.set(rootRefs.openShifts.doc(userId), {
      id: userId,
      venueId,
      shiftId: shift.id,
      shift,
      requestIds,
    });
    incrementCounter(context, 'dealerCount', 1);
    return { activity: createShiftActivity('shiftStarted', shift) };
  },
};

export const endShift: VenueCommand<'endShift'> = {
  permission: 'deal',
  async execute(context) {
    const shift = await findOwnShift(context);
    if (!shift) return { activity: null };

    await closeShift(context, shift);
    return { activity: createShiftActivity('shiftEnded', shift) };
  },
};

/** Floor staff end a shift that the dealer forgot. */
export const endDealerShift: VenueCommand<'endDealerShift'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (_refs, { dealerUserId }, rootRefs) => [rootRefs.openShifts.doc(dealerUserId)],
  async execute(context, { dealerUserId }) {
    const shift = await loadDealerShift(context, dealerUserId);

    await closeShift(context, shift);
    return { activity: createShiftActivity('shiftEnded', shift) };
  },
};
