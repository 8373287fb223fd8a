import type { CommandInput } from '@floorcall/domain/api';
import type { RotationStep } from '@floorcall/domain/dealers/types';

import type { LocalAccount } from '../backend/LocalBackend';

import { getTableId, setMinutesAgo, type Evening, type SeededVenue } from './evening';

const ROTATION_TABLE_LABELS = ['T1', 'T2', 'T3', 'T4'];
const BREAK_STEP: RotationStep = { type: 'break', id: 'break-1' };
/** Four advances bring Dana from the break to T4, on her fourth assignment in a row. */
const ADVANCE_MINUTES_AGO = [114, 84, 54, 24];

function getDealer(venue: SeededVenue, givenName: string): LocalAccount {
  const dealer = venue.dealers.find(({ displayName }) => displayName.startsWith(givenName));
  if (!dealer) throw new Error(`givenName ${givenName} is not a seeded dealer`);
  return dealer;
}

/** Clocks each dealer on, and assigns those who have a table label. */
async function startShifts(
  evening: Evening,
  venue: SeededVenue,
  tableLabelsByDealer: Record<string, string | null>,
): Promise<void> {
  const { venueId } = venue;
  for (const [givenName, label] of Object.entries(tableLabelsByDealer)) {
    const dealer = getDealer(venue, givenName);
    await dealer.executeCommand('startShift', { venueId });
    if (!label) continue;
    await evening.accounts.manager.executeCommand('assignDealer', {
      venueId,
      tableId: getTableId(venue, label),
      dealerUserId: dealer.userId,
    });
  }
}

async function seedRotation(evening: Evening): Promise<void> {
  const { northRoom, accounts } = evening;
  const { venueId } = northRoom;
  setMinutesAgo(evening, 138);
  await startShifts(evening, northRoom, {
    Ivan: 'T1',
    Priya: 'T2',
    Tomás: 'T3',
    Wen: 'T4',
    Dana: null,
  });
  const tableSteps = ROTATION_TABLE_LABELS.map((label): RotationStep => ({
    type: 'table',
    id: getTableId(northRoom, label),
  }));
  const { rotationId } = await accounts.supervisor.executeCommand('saveRotation', {
    venueId,
    name: 'Rotation A',
    steps: [...tableSteps, BREAK_STEP],
  });
  await accounts.supervisor.executeCommand('startDealerBreak', {
    venueId,
    dealerUserId: accounts.dealer.userId,
    breakStep: { rotationId, stepId: BREAK_STEP.id },
  });
  for (const [advanceCount, minutesAgo] of ADVANCE_MINUTES_AGO.entries()) {
    setMinutesAgo(evening, minutesAgo);
    await accounts.supervisor.executeCommand('advanceRotation', {
      venueId,
      rotationId,
      advanceCount,
    });
  }
}

async function seedFloorRequests(evening: Evening): Promise<void> {
  const { northRoom, accounts } = evening;
  const { venueId } = northRoom;

  async function raiseRequest(
    minutesAgo: number,
    givenName: string,
    fields: Omit<CommandInput<'createFloorRequest'>, 'venueId'>,
  ): Promise<{ venueId: string; requestId: string }> {
    setMinutesAgo(evening, minutesAgo);
    const dealer = getDealer(northRoom, givenName);
    return {
      venueId,
      ...(await dealer.executeCommand('createFloorRequest', { venueId, ...fields })),
    };
  }

  const resolvedRequest = await raiseRequest(17, 'Wen', {
    type: 'other',
    note: 'New deck, please.',
  });
  setMinutesAgo(evening, 14);
  await accounts.supervisor.executeCommand('resolveFloorRequest', resolvedRequest);
  const withdrawnRequest = await raiseRequest(9, 'Dana', { type: 'chips' });
  await accounts.dealer.executeCommand('withdrawFloorRequest', withdrawnRequest);
  const acknowledgedRequest = await raiseRequest(4, 'Kofi', { type: 'chips' });
  setMinutesAgo(evening, 3);
  await accounts.supervisor.executeCommand('acknowledgeFloorRequest', acknowledgedRequest);
  await raiseRequest(2.5, 'Tomás', {
    type: 'callFloor',
    note: 'Ruling needed, seat 4 acted out of turn.',
  });
  await raiseRequest(0, 'Priya', { type: 'playerChange', seatNo: 7 });
}

export async function seedDealers(evening: Evening): Promise<void> {
  await seedRotation(evening);
  setMinutesAgo(evening, 18);
  await startShifts(evening, evening.northRoom, { Kofi: 'T5', Noah: 'T7' });
  await startShifts(evening, evening.riverside, { Elif: 'T1', Ben: 'T2' });
  setMinutesAgo(evening, 6);
  await startShifts(evening, evening.northRoom, { Lucy: null });
  await seedFloorRequests(evening);
}
