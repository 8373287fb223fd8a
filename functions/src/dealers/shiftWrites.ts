import type { DealerShift } from '@floorcall/domain/dealers/types';
import type { Table } from '@floorcall/domain/tables/types';

import { findOpenShift } from './shiftReads';
import { scopeToVenue, type VenueWriteContext, type WriteContext } from '../pipeline/context';
import { incrementCounter } from '../venues/summaryWrites';

export function saveShift({ refs, writes }: VenueWriteContext, shift: DealerShift): void {
  writes.set(refs.dealerShifts.doc(shift.id), shift);
}

/** Frees the dealer's table and ends the DealerAssignment. The caller saves the returned shift. */
export function endAssignment(
  { now, refs, writes }: VenueWriteContext,
  shift: DealerShift,
): DealerShift {
  if (!shift.tableId || !shift.assignmentId) return shift;
  writes.update(refs.tables.doc(shift.tableId), { dealerUserId: null });
  writes.update(refs.dealerAssignments.doc(shift.assignmentId), { endedAt: now });
  return { ...shift, tableId: null, assignmentId: null, nextTableLabel: null, since: now };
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
  saveShift(venueContext, {
    ...endAssignment(venueContext, shift),
    clockOffAt: context.now,
    isOnBreak: false,
    displayName: null,
    nextTableLabel: null,
  });
  context.writes.delete(context.rootRefs.openShifts.doc(shift.userId));
  incrementCounter(venueContext, 'dealerCount', -1);
}
