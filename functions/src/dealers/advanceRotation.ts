import {
  checkRotationAdvance,
  getNextStepFields,
  getRotationMoves,
} from '@floorcall/domain/dealers/rotations';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';

import type { VenueCommand } from '../pipeline/definitions';

import { createRotationActivity } from './dealerActivity';
import { notifyDealer } from './notifyDealer';
import { loadRotation, loadRotationSlots } from './rotationReads';
import { endAssignment, saveShift, startAssignment, startBreak } from './shiftWrites';

export const advanceRotation: VenueCommand<'advanceRotation'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { rotationId }) => [refs.rotations.doc(rotationId)],
  async execute(context, { rotationId, advanceCount }) {
    const rotation = await loadRotation(context, rotationId);
    const slots = await loadRotationSlots(context, rotation);
    const moves = getRotationMoves(slots);
    throwIfRefused(checkRotationAdvance(rotation, advanceCount, moves));

    // Every table is freed before any is taken, since the last write to a table wins.
    const departures = moves.map(({ shift, to }) => ({ shift: endAssignment(context, shift), to }));
    for (const { shift, to } of departures) {
      const movedShift = to.table
        ? startAssignment(context, shift, to.table)
        : startBreak(shift, context.now, { rotationId, stepId: to.step.id });
      saveShift(context, { ...movedShift, ...getNextStepFields(slots, to.step.id) });
      notifyDealer(context, shift.userId, to.table);
    }
    context.writes.update(context.refs.rotations.doc(rotationId), {
      advanceCount: advanceCount + 1,
      breakDealerUserIds: moves.filter(({ to }) => !to.table).map(({ shift }) => shift.userId),
    });
    return { activity: createRotationActivity('rotationAdvanced', rotation, moves.length) };
  },
};
