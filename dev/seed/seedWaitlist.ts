import type { GameStakes } from '@floorcall/domain/tables/types';

import type { LocalAccount } from '../backend/LocalBackend';

import { getTableId, setMinutesAgo, type Evening, type SeededVenue } from './evening';

const HOLDEM_1_2: GameStakes = { game: 'holdem', stakesLabel: '1/2' };
const HOLDEM_1_3: GameStakes = { game: 'holdem', stakesLabel: '1/3' };
const OMAHA_2_5: GameStakes = { game: 'omaha', stakesLabel: '2/5' };
const MIXED_10_20: GameStakes = { game: 'mixed', stakesLabel: '10/20' };

interface EntryPlan {
  minutesAgo: number;
  games: GameStakes[];
  isCallIn?: boolean;
}

function takeGuestId(venue: SeededVenue): string {
  return String(venue.unusedGuestIds.shift());
}

async function addEntries(
  evening: Evening,
  { venueId }: SeededVenue,
  guestId: string,
  { minutesAgo, games, isCallIn }: EntryPlan,
): Promise<string[]> {
  setMinutesAgo(evening, minutesAgo);
  const { entryIds } = await evening.accounts.manager.executeCommand('addWaitlistEntries', {
    venueId,
    guestId,
    waitlistKeys: games,
    isCallIn,
  });
  return entryIds;
}

/** Three guests who waited, played in T4's empty seat and left, which gives the list an estimate. */
async function seedEarlierSeatings(evening: Evening): Promise<void> {
  const { accounts, northRoom } = evening;
  const { venueId } = northRoom;
  const tableId = getTableId(northRoom, 'T4');
  for (const minutesAgo of [150, 120, 90]) {
    const guestId = String(northRoom.unusedGuestIds.pop());
    await addEntries(evening, northRoom, guestId, { minutesAgo, games: [HOLDEM_1_2] });
    setMinutesAgo(evening, minutesAgo - 25);
    await accounts.supervisor.executeCommand('seatGuest', { venueId, guestId, tableId, seatNo: 6 });
    setMinutesAgo(evening, minutesAgo - 50);
    await accounts.supervisor.executeCommand('checkOutGuest', { venueId, guestId });
  }
}

async function createPlayer(evening: Evening, displayName: string): Promise<LocalAccount> {
  const email = evening.createEmail(displayName.toLowerCase().replace(' ', '.'));
  return evening.backend.createAccount({ displayName, email });
}

async function requestSeat(
  evening: Evening,
  player: LocalAccount,
  game: GameStakes,
  minutesAgo: number,
): Promise<string> {
  setMinutesAgo(evening, minutesAgo);
  const { venueId } = evening.northRoom;
  return (await player.executeCommand('createSeatRequest', { venueId, ...game })).requestId;
}

/** One player who is linked and on the list, and two pending requests. */
async function seedSeatRequests(evening: Evening): Promise<void> {
  const { accounts, northRoom } = evening;
  const { venueId } = northRoom;
  const guestId = takeGuestId(northRoom);
  const linkedPlayer = await createPlayer(evening, 'Yusuf Demir');
  const requestId = await requestSeat(evening, linkedPlayer, HOLDEM_1_2, 5);
  await accounts.supervisor.executeCommand('acceptSeatRequest', { venueId, requestId, guestId });
  await accounts.supervisor.executeCommand('checkInGuest', { venueId, guestId });
  await requestSeat(evening, await createPlayer(evening, 'Hana Kim'), HOLDEM_1_2, 3);
  await requestSeat(evening, linkedPlayer, OMAHA_2_5, 1);
}

export async function seedWaitlist(evening: Evening): Promise<void> {
  const { accounts, northRoom, riverside } = evening;
  function addGuest(plan: EntryPlan, venue = northRoom): Promise<string[]> {
    return addEntries(evening, venue, takeGuestId(venue), plan);
  }

  await accounts.manager.executeCommand('updateVenueSettings', {
    venueId: northRoom.venueId,
    settings: { isListed: true },
  });
  await seedEarlierSeatings(evening);
  const [calledEntryId] = await addGuest({ minutesAgo: 26, games: [HOLDEM_1_2] });
  await addGuest({ minutesAgo: 19, games: [HOLDEM_1_2, OMAHA_2_5] });
  await addGuest({ minutesAgo: 14, games: [HOLDEM_1_2] });
  await addGuest({ minutesAgo: 8, games: [HOLDEM_1_2], isCallIn: true });
  await seedSeatRequests(evening);
  await addGuest({ minutesAgo: 0, games: [HOLDEM_1_2] });
  await addGuest({ minutesAgo: 75, games: [MIXED_10_20], isCallIn: true });
  await addGuest({ minutesAgo: 11, games: [OMAHA_2_5, MIXED_10_20] });
  await addGuest({ minutesAgo: 6, games: [HOLDEM_1_3] }, riverside);
  await addGuest({ minutesAgo: 2, games: [HOLDEM_1_3] }, riverside);

  setMinutesAgo(evening, 1);
  await accounts.supervisor.executeCommand('callWaitlistEntry', {
    venueId: northRoom.venueId,
    entryId: String(calledEntryId),
  });
}
