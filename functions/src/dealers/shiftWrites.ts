import { NO_NEXT_STEP } from '@floorcall/domain/dealers/rules';
import type { BreakStepLocation, DealerShift } from '@floorcall/domain/dealers/types';
import type { Table } from '@floorcall/domain/tables/types';
import type { EpochMs } from '@floorcall/domain/time/types';

import { scopeToVenue, type VenueWriteContext, type WriteContext } from '../pipeline/context';
import { incrementCounter } from '../venues/summaryWrites';

import { findOpenShift } from './shiftReads';

/** Writes an open shift and its copy in `openShifts`. */
export function saveShift({ refs, rootRefs, writes }: VenueWriteContext, shift: DealerShift): void {
  writes.set(refs.dealerShifts.doc(shift.id), shift);
  writes.update(rootRefs.openShifts.doc(shift.userId), { shift });
}

/** Gives `table` to a dealer who has none. The caller saves the returned shift. */
export function startAssignment(
  { now, refs, writes }: VenueWriteContext,
  shift: DealerShift,
  table: Table,
): DealerShift {
  const assignmentRef = refs.dealerAssignments.doc();
  writes.set(assignmentRef, {
    id: assignmentRef.id,
    venueId: shift.venueId,
    userId: shift.userId,
    shiftId: shift.id,
    tableId: table.id,
    startedAt: now,
    endedAt: null,
  });
  writes.update(refs.tables.doc(table.id), { dealerUserId: shift.userId });
  return {
    ...endBreak(shift, now),
    tableId: table.id,
    assignmentId: assignmentRef.id,
    consecutiveAssignmentCount: shift.consecutiveAssignmentCount + 1,
  };
}

/** Frees the dealer's table and ends the DealerAssignment. The caller saves the returned shift. */
export function endAssignment(
  { now, refs, writes }: VenueWriteContext,
  shift: DealerShift,
): DealerShift {
  if (!shift.tableId || !shift.assignmentId) return shift;
  writes.update(refs.tables.doc(shift.tableId), { dealerUserId: null });
  writes.update(refs.dealerAssignments.doc(shift.assignmentId), { endedAt: now });
  const { assignmentId, consecutiveAssignmentCount } = shift;
  return {
    ...shift,
    ...NO_NEXT_STEP,
    tableId: null,
    assignmentId: null,
    since: now,
    previousAssignment: { id: assignmentId, consecutiveAssignmentCount },
  };
}

/** For a dealer who has no table. */
export function startBreak(
  shift: DealerShift,
  now: EpochMs,
  breakStep: BreakStepLocation | null,
): DealerShift {
  return { ...shift, isOnBreak: true, breakStep, since: now, consecutiveAssignmentCount: 0 };
}

export function endBreak(shift: DealerShift, now: EpochMs): DealerShift {
  return { ...shift, ...NO_NEXT_STEP, isOnBreak: false, breakStep: null, since: now };
}

export async function releaseTableDealer(context: VenueWriteContext, table: Table): Promise<void> {
  const shift = table.dealerUserId && (await findOpenShift(context, table.dealerUserId));
  if (shift) saveShift(context, endAssignment(context, shift));
}

/** Clocks the dealer off and frees their table. It needs no venue scope, so access changes can call it. */
export async function closeShift(context: WriteContext, shift: DealerShift): Promise<void> {
  const venue = await context.reader.get(context.rootRefs.venues.doc(shift.venueId));
  if (!venue) throw new Error(`venueId ${shift.venueId} of shiftId ${shift.id} does not exist`);
  const venueContext = scopeToVenue(context, venue);
  context.writes.set(venueContext.refs.dealerShifts.doc(shift.id), {
    ...endBreak(endAssignment(venueContext, shift), context.now),
    clockOffAt: context.now,
    displayName: null,
  });
  context.writes.delete(context.rootRefs.openShifts.doc(shift.userId));
  incrementCounter(venueContext, 'dealerCount', -1);
}
