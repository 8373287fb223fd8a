import { addMember } from '../../backend/account';

import { SCENARIO_GAME, type Scenario } from './scenario';

async function openTable({ owner, venueId }: Scenario, label: string): Promise<string> {
  return (
    await owner.executeCommand('openTable', { venueId, label, maxSeats: 6, ...SCENARIO_GAME })
  ).tableId;
}

export async function runSeatingSteps(scenario: Scenario): Promise<void> {
  const { owner, venueId, createGuest } = scenario;
  const [tableId, otherTableId] = [
    await openTable(scenario, 'S1'),
    await openTable(scenario, 'S2'),
  ];
  const [guestId, otherGuestId] = [await createGuest(), await createGuest()];
  const guest = { venueId, guestId };
  const table = { venueId, tableId };

  await owner.executeCommand('seatGuest', { ...guest, tableId, seatNo: 1, retainedEntryIds: [] });
  await owner.executeCommand('seatGuest', { venueId, guestId: otherGuestId, tableId, seatNo: 2 });
  await owner.executeCommand('startGuestBreak', guest);
  await owner.executeCommand('endGuestBreak', guest);
  await owner.executeCommand('createTransferRequest', { ...guest, toTableId: otherTableId });
  await owner.executeCommand('cancelTransferRequest', guest);
  await owner.executeCommand('moveGuest', { ...guest, tableId: otherTableId, seatNo: 1 });
  await owner.executeCommand('swapGuests', { ...guest, otherGuestId });
  await owner.executeCommand('unseatGuest', guest);
  await owner.executeCommand('restoreSeat', guest);
  await owner.executeCommand('updateTable', { ...table, label: 'S3', maxSeats: 7 });
  await owner.executeCommand('setMainTable', { ...table, mainTableId: otherTableId });
  await owner.executeCommand('markTableBreaking', table);
  await owner.executeCommand('resumeTable', table);
  const assignments = [{ guestId, tableId: otherTableId, seatNo: 2 }];
  await owner.executeCommand('redistributeGuests', {
    ...table,
    assignments,
    waitlistedGuestIds: [],
  });
  await owner.executeCommand('endGame', {
    venueId,
    tableId: otherTableId,
    guestIds: [guestId, otherGuestId],
    shouldCheckOut: true,
  });
  const emptyTable = { venueId, tableId: await openTable(scenario, 'S4') };
  await owner.executeCommand('closeTable', emptyTable);
  await owner.executeCommand('removeTable', emptyTable);
}

export async function runWaitlistSteps({ owner, venueId, createGuest }: Scenario): Promise<void> {
  async function addEntry(): Promise<string> {
    const input = {
      venueId,
      guestId: await createGuest(),
      waitlistKeys: [SCENARIO_GAME],
      isCallIn: false,
    };
    return String((await owner.executeCommand('addWaitlistEntries', input)).entryIds[0]);
  }

  const [entryId, previousEntryId] = [await addEntry(), await addEntry()];
  await owner.executeCommand('reorderWaitlistEntry', { venueId, entryId, previousEntryId });
  await owner.executeCommand('callWaitlistEntry', { venueId, entryId });
  await owner.executeCommand('cancelWaitlistCall', { venueId, entryId });
  await owner.executeCommand('removeWaitlistEntry', { venueId, entryId });
  await owner.executeCommand('restoreWaitlistEntry', { venueId, entryId });
  await owner.executeCommand('startGame', {
    venueId,
    label: 'W1',
    maxSeats: 6,
    ...SCENARIO_GAME,
    entryIds: [entryId, previousEntryId],
  });
  await owner.executeQuery('getWaitEstimates', { venueId });
}

export async function runPlayerSteps({
  owner,
  venueId,
  createAccount,
  createGuest,
}: Scenario): Promise<void> {
  const player = await createAccount();
  async function createRequest(): Promise<{ venueId: string; requestId: string }> {
    return {
      venueId,
      ...(await player.executeCommand('createSeatRequest', {
        venueId,
        ...SCENARIO_GAME,
        playerName: 'Robin',
      })),
    };
  }

  await owner.executeCommand('updateVenueSettings', { venueId, settings: { isListed: true } });
  await player.executeQuery('searchPlayerVenues', { query: 'main' });
  await player.executeQuery('getPlayerVenue', { venueId });
  await player.executeCommand('cancelSeatRequest', await createRequest());
  await owner.executeCommand('declineSeatRequest', await createRequest());
  const guestId = await createGuest();
  await owner.executeCommand('acceptSeatRequest', { ...(await createRequest()), guestId });
  await player.executeQuery('getPlayerWaitlist', { venueId });
  await player.executeQuery('getPlayerEvents', { venueId });
  await player.executeQuery('getPlayerCampaigns', { venueId });
  await owner.executeCommand('unlinkPlayer', { venueId, guestId });
}

export async function runDealerSteps(scenario: Scenario): Promise<void> {
  const { owner, venueId, organizationId } = scenario;
  const dealer = await scenario.createAccount();
  await addMember(owner, dealer, { organizationId, role: 'dealer', venueIds: [venueId] });
  const tableId = await openTable(scenario, 'D1');
  const shift = { venueId, dealerUserId: dealer.userId };
  async function createRequest(): Promise<{ venueId: string; requestId: string }> {
    return {
      venueId,
      ...(await dealer.executeCommand('createFloorRequest', {
        venueId,
        type: 'callFloor',
        note: 'Ruling',
      })),
    };
  }

  await dealer.executeCommand('startShift', { venueId });
  await owner.executeCommand('assignDealer', { ...shift, tableId, isReassignmentConfirmed: false });
  await dealer.executeCommand('withdrawFloorRequest', await createRequest());
  const request = await createRequest();
  await owner.executeCommand('acknowledgeFloorRequest', request);
  await owner.executeCommand('resolveFloorRequest', request);
  const steps = [
    { type: 'table' as const, id: tableId },
    { type: 'break' as const, id: 'break' },
  ];
  const { rotationId } = await owner.executeCommand('saveRotation', {
    venueId,
    name: 'Rotation',
    steps,
  });
  await owner.executeCommand('advanceRotation', { venueId, rotationId, advanceCount: 0 });
  await dealer.executeCommand('resumeShift', { venueId });
  await owner.executeCommand('deleteRotation', { venueId, rotationId });
  await owner.executeCommand('startDealerBreak', shift);
  await owner.executeCommand('endDealerBreak', shift);
  await owner.executeCommand('assignDealer', { ...shift, tableId });
  await owner.executeCommand('unassignDealer', shift);
  await owner.executeCommand('restoreDealerAssignment', { ...shift, tableId });
  await owner.executeCommand('unassignDealer', shift);
  await dealer.executeCommand('endShift', { venueId });
  await dealer.executeCommand('startShift', { venueId });
  await owner.executeCommand('endDealerShift', shift);
}
