import type { VenueCommand } from '../pipeline/definitions';

import { createRotationActivity } from './dealerActivity';
import { loadRotation, loadRotationSlots } from './rotationReads';
import { detachDealers } from './rotationWrites';

export const deleteRotation: VenueCommand<'deleteRotation'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { rotationId }) => [refs.rotations.doc(rotationId)],
  async execute(context, { rotationId }) {
    const rotation = await loadRotation(context, rotationId);

    detachDealers(context, await loadRotationSlots(context, rotation));
    context.writes.delete(context.refs.rotations.doc(rotationId));
    return { activity: createRotationActivity('rotationDeleted', rotation) };
  },
};
