import { checkReassignment } from '@floorcall/domain/dealers/rules';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkTableRunning } from '@floorcall/domain/tables/rules';

import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

import { createShiftActivity } from './dealerActivity';
import { notifyDealer } from './notifyDealer';
import { loadNextStepFields } from './rotationReads';
import { loadDealerShift } from './shiftReads';
import { endAssignment, releaseTableDealer, saveShift, startAssignment } from './shiftWrites';

export const assignDealer: VenueCommand<'assignDealer'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { tableId, dealerUserId }, rootRefs) => [
    refs.tables.doc(tableId),
    rootRefs.openShifts.doc(dealerUserId),
  ],
  async execute(context, { tableId, dealerUserId, isReassignmentConfirmed }) {
    const table = await loadTable(context, tableId);
    throwIfRefused(checkTableRunning(table));
    const shift = await loadDealerShift(context, dealerUserId);
    if (shift.tableId === tableId) return { activity: null };
    if (shift.tableId && !isReassignmentConfirmed) {
      throwIfRefused(checkReassignment(shift, await loadTable(context, shift.tableId)));
    }

    const [nextStepFields] = await Promise.all([
      loadNextStepFields(context, tableId),
      releaseTableDealer(context, table),
    ]);
    const assignedShift = startAssignment(context, endAssignment(context, shift), table);
    saveShift(context, { ...assignedShift, ...nextStepFields });
    notifyDealer(context, dealerUserId, table);
    return { activity: createShiftActivity('dealerAssigned', shift, table) };
  },
};

export const unassignDealer: VenueCommand<'unassignDealer'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (_refs, { dealerUserId }, rootRefs) => [rootRefs.openShifts.doc(dealerUserId)],
  async execute(context, { dealerUserId }) {
    const shift = await loadDealerShift(context, dealerUserId);
    if (!shift.tableId) return { activity: null };
    const table = await loadTable(context, shift.tableId);

    saveShift(context, endAssignment(context, shift));
    return { activity: createShiftActivity('dealerUnassigned', shift, table) };
  },
};
