import type { CommandInput } from '@floorcall/domain/api';
import { serializeSchedule } from '@floorcall/domain/engage/schedule';
import { DAY_MS, type EpochMs } from '@floorcall/domain/time/types';

import type { LocalBackend } from '../../dev/backend/LocalBackend';

import { createAccount, type Room } from './room';

/** A room on a LocalBackend, whose clock a test can set. */
export type LocalRoom = Room & { backend: LocalBackend };

export function createScheduleInput(now: EpochMs, startDayOffset: number, endDayOffset: number) {
  return serializeSchedule({
    startsAt: now + startDayOffset * DAY_MS,
    endsAt: now + endDayOffset * DAY_MS,
  });
}

/** An event that starts a day after `now` and lasts six hours. */
export function createEventFields(now: EpochMs) {
  return {
    title: 'Deepstack',
    description: '20-minute levels.',
    ...createScheduleInput(now, 1, 1.25),
  };
}

/** A campaign that starts at `now`, lasts a week, and needs 3 visits in 30 days. */
export function createCampaignFields(now: EpochMs) {
  return {
    title: 'Regulars’ night',
    message: 'First pick of seats on Thursday.',
    rule: { minVisits: 3, windowDays: 30 },
    ...createScheduleInput(now, 0, 7),
  };
}

function getRoomTime(room: Room | LocalRoom) {
  return 'backend' in room ? room.backend.getTime() : Date.now();
}

export async function createEvent(
  room: Room | LocalRoom,
  fields: Partial<CommandInput<'createEvent'>> = {},
) {
  const input = { venueId: room.venueId, ...createEventFields(getRoomTime(room)), ...fields };
  return (await room.owner.executeCommand('createEvent', input)).eventId;
}

export async function createCampaign(
  room: Room | LocalRoom,
  fields: Partial<CommandInput<'createCampaign'>> = {},
) {
  const input = { venueId: room.venueId, ...createCampaignFields(getRoomTime(room)), ...fields };
  return (await room.owner.executeCommand('createCampaign', input)).campaignId;
}

/** Registers a guest who checked in at each of the past times. It leaves the clock stopped. */
export async function createVisitingGuest(
  room: LocalRoom,
  checkInTimes: EpochMs[],
  fields: Partial<CommandInput<'createGuest'>> = {},
) {
  const { backend, owner, venueId } = room;
  const now = backend.getTime();
  const guestId = await room.createGuest(fields);
  for (const checkInAt of [...checkInTimes].sort((first, second) => first - second)) {
    backend.setTime(checkInAt);
    await owner.executeCommand('checkInGuest', { venueId, guestId });
    await owner.executeCommand('checkOutGuest', { venueId, guestId });
  }
  backend.setTime(now);
  return guestId;
}

export function getTimesDaysAgo(room: LocalRoom, dayCounts: number[]) {
  return dayCounts.map((dayCount) => room.backend.getTime() - dayCount * DAY_MS);
}

/** Creates a player account, and links it to the guest by an accepted seat request. */
export async function createLinkedPlayer(room: LocalRoom, guestId: string) {
  const { backend, owner, venueId } = room;
  const player = await createAccount(backend);
  const { requestId } = await player.executeCommand('createSeatRequest', {
    venueId,
    game: 'holdem',
    stakesLabel: '1/2',
  });
  await owner.executeCommand('acceptSeatRequest', { venueId, requestId, guestId });
  return player;
}
