import { isAssignmentRestorable } from '@floorcall/domain/dealers/rules';
import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkTableRunning } from '@floorcall/domain/tables/rules';

import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

import { createShiftActivity } from './dealerActivity';
import { notifyDealer } from './notifyDealer';
import { loadNextStepFields } from './rotationReads';
import { loadDealerShift } from './shiftReads';
import { endBreak, saveShift } from './shiftWrites';

/**
 * Undoes `unassignDealer` or `startDealerBreak`. Unlike `assignDealer`, it reopens the assignment
 * that ended, so its timer continues, and it never replaces another dealer.
 */
export const restoreDealerAssignment: VenueCommand<'restoreDealerAssignment'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId, dealerUserId }, rootRefs) => [
    refs.tables.doc(tableId),
    rootRefs.openShifts.doc(dealerUserId),
  ],
  async execute(context, { tableId, dealerUserId }) {
    const { now, reader, refs, writes } = context;
    const table = await loadTable(context, tableId);
    throwIfRefused(checkTableRunning(table));
    const shift = await loadDealerShift(context, dealerUserId);
    const { previousAssignment } = shift;
    const assignment =
      previousAssignment && (await reader.get(refs.dealerAssignments.doc(previousAssignment.id)));
    if (shift.tableId || !assignment || !isAssignmentRestorable(assignment, table, now)) {
      throw new DomainError(
        'assignmentNotRestorable',
        `dealerUserId ${dealerUserId} has no restorable assignment to tableId ${tableId}`,
        { label: table.label },
      );
    }

    const nextStepFields = await loadNextStepFields(context, tableId);
    writes.update(refs.dealerAssignments.doc(assignment.id), { endedAt: null });
    writes.update(refs.tables.doc(tableId), { dealerUserId });
    saveShift(context, {
      ...endBreak(shift, now),
      ...nextStepFields,
      tableId,
      assignmentId: assignment.id,
      since: assignment.startedAt,
      consecutiveAssignmentCount: previousAssignment.consecutiveAssignmentCount,
    });
    notifyDealer(context, dealerUserId, table);
    return { activity: createShiftActivity('dealerAssigned', shift, table) };
  },
};
