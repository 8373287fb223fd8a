import { getNextStepFields } from '@floorcall/domain/dealers/rotations';
import { NO_NEXT_STEP } from '@floorcall/domain/dealers/rules';
import type {
  BreakStepLocation,
  DealerShift,
  NextStepFields,
} from '@floorcall/domain/dealers/types';
import { DomainError } from '@floorcall/domain/errors/DomainError';

import type { Activity } from '../activity/activityWrites';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { createShiftActivity } from './dealerActivity';
import { notifyDealer } from './notifyDealer';
import { loadRotation, loadRotationSlots } from './rotationReads';
import { findOwnShift, loadDealerShift } from './shiftReads';
import { endAssignment, endBreak, saveShift, startBreak } from './shiftWrites';

/** Records the dealer in the rotation, and returns where it sends them after the break. */
async function claimBreakStep(
  context: VenueWriteContext,
  userId: string,
  { rotationId, stepId }: BreakStepLocation,
): Promise<NextStepFields> {
  const rotation = await loadRotation(context, rotationId);
  const slots = await loadRotationSlots(context, rotation);
  const slot = slots.find(({ step }) => step.type === 'break' && step.id === stepId);
  if (!slot || (slot.shift && slot.shift.userId !== userId)) {
    throw new DomainError(
      'breakStepUnavailable',
      `stepId ${stepId} of rotationId ${rotationId} is not a free break`,
    );
  }
  context.writes.update(context.refs.rotations.doc(rotationId), {
    breakDealerUserIds: [...new Set([...rotation.breakDealerUserIds, userId])],
  });
  return getNextStepFields(slots, stepId);
}

function returnFromBreak(context: VenueWriteContext, shift?: DealerShift): Activity | null {
  if (!shift?.isOnBreak) return null;
  saveShift(context, endBreak(shift, context.now));
  return createShiftActivity('dealerBreakEnded', shift);
}

export const startDealerBreak: VenueCommand<'startDealerBreak'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (_refs, { dealerUserId }, rootRefs) => [rootRefs.openShifts.doc(dealerUserId)],
  async execute(context, { dealerUserId, breakStep }) {
    const shift = await loadDealerShift(context, dealerUserId);
    if (shift.isOnBreak && !breakStep) return { activity: null };
    const nextStepFields = breakStep
      ? await claimBreakStep(context, dealerUserId, breakStep)
      : NO_NEXT_STEP;

    const startedAt = shift.isOnBreak ? shift.since : context.now;
    const breakShift = startBreak(endAssignment(context, shift), startedAt, breakStep ?? null);
    saveShift(context, { ...breakShift, ...nextStepFields });
    notifyDealer(context, dealerUserId, null);
    return { activity: createShiftActivity('dealerBreakStarted', shift) };
  },
};

export const endDealerBreak: VenueCommand<'endDealerBreak'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (_refs, { dealerUserId }, rootRefs) => [rootRefs.openShifts.doc(dealerUserId)],
  async execute(context, { dealerUserId }) {
    return { activity: returnFromBreak(context, await loadDealerShift(context, dealerUserId)) };
  },
};

/** A dealer ends their own break. */
export const resumeShift: VenueCommand<'resumeShift'> = {
  permission: 'deal',
  async execute(context) {
    return { activity: returnFromBreak(context, await findOwnShift(context)) };
  },
};
