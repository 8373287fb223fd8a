import {
  checkRotationConflicts,
  checkRotationSteps,
  getStepTableIds,
  MAX_ROTATIONS_PER_VENUE,
} from '@floorcall/domain/dealers/rotations';
import type { Rotation } from '@floorcall/domain/dealers/types';
import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';

import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

import { createRotationActivity } from './dealerActivity';
import { loadRotation, loadRotationSlots } from './rotationReads';
import { detachDealers, saveNextSteps } from './rotationWrites';

/** Creates a rotation, or replaces the name and steps of `rotationId`. No dealer moves. */
export const saveRotation: VenueCommand<'saveRotation'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { steps }) => getStepTableIds(steps).map((id) => refs.tables.doc(id)),
  async execute(context, { venueId, rotationId, name, steps }) {
    const { reader, refs, writes } = context;
    throwIfRefused(checkRotationSteps(steps));
    const previousRotation = rotationId ? await loadRotation(context, rotationId) : undefined;
    const tableIds = getStepTableIds(steps);
    const tables = await Promise.all(tableIds.map((tableId) => loadTable(context, tableId)));
    const otherRotations = (await reader.query(refs.rotations)).filter(
      ({ id }) => id !== rotationId,
    );
    if (otherRotations.length >= MAX_ROTATIONS_PER_VENUE) {
      throw new DomainError(
        'rotationLimitReached',
        `venueId ${venueId} has ${otherRotations.length} rotations`,
        { limit: MAX_ROTATIONS_PER_VENUE },
      );
    }
    throwIfRefused(checkRotationConflicts(name, tables, otherRotations));

    const rotation: Rotation = {
      id: rotationId ?? refs.rotations.doc().id,
      venueId,
      name,
      steps,
      tableIds,
      breakDealerUserIds: previousRotation?.breakDealerUserIds ?? [],
      advanceCount: previousRotation?.advanceCount ?? 0,
    };
    const previousSlots = previousRotation
      ? await loadRotationSlots(context, previousRotation)
      : [];
    const slots = await loadRotationSlots(context, rotation);
    const retainedShiftIds = new Set(slots.map(({ shift }) => shift?.id));
    writes.set(refs.rotations.doc(rotation.id), rotation);
    saveNextSteps(context, slots);
    detachDealers(
      context,
      previousSlots.filter(({ shift }) => !retainedShiftIds.has(shift?.id)),
    );
    return {
      activity: createRotationActivity('rotationSaved', rotation),
      result: { rotationId: rotation.id },
    };
  },
};
