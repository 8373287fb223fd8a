import { randomUUID } from 'node:crypto';

import type { GameStakes } from '@floorcall/domain/tables/types';

import { addMember } from '../backend/account';
import type { LocalAccount, LocalBackend } from '../backend/LocalBackend';
import { chooseEveningTimeZone } from '../seed/chooseEveningTimeZone';

export const ROOM_GAMES: GameStakes[] = [
  { game: 'holdem', stakesLabel: '1/2' },
  { game: 'holdem', stakesLabel: '2/5' },
  { game: 'omaha', stakesLabel: '2/5' },
];

export interface RoomSize {
  tableCount: number;
  maxSeats: number;
  seatedCount: number;
  /** Registered guests who are not in the room. */
  absentCount: number;
  supervisorCount: number;
  dealerCount: number;
}

export interface LargeRoom {
  organizationId: string;
  venueId: string;
  owner: LocalAccount;
  supervisors: LocalAccount[];
  /** All are clocked on, without a table. */
  dealers: LocalAccount[];
  tableIds: string[];
  /** The seated guests, then the absent ones. */
  guestIds: string[];
}

const CONCURRENCY = 6;

/** Runs `runTask` for each index below `count`, a few at a time, and returns the results in order. */
export async function runConcurrently<Result>(
  count: number,
  runTask: (index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let nextIndex = 0;
  async function runWorker(): Promise<void> {
    while (nextIndex < count) {
      const index = nextIndex++;
      results[index] = await runTask(index);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return results;
}

export function createUniqueAccount(
  backend: LocalBackend,
  displayName: string,
): Promise<LocalAccount> {
  return backend.createAccount({ displayName, email: `${randomUUID()}@example.com` });
}

/** Builds a room through the real commands. Seat 1 of every table fills first, then seat 2, and so on. */
export async function createLargeRoom(backend: LocalBackend, size: RoomSize): Promise<LargeRoom> {
  const owner = await createUniqueAccount(backend, 'Alex Moreau');
  const { organizationId } = await owner.executeCommand('createOrganization', {
    name: 'Harbor Card Rooms',
  });
  const { venueId } = await owner.executeCommand('createVenue', {
    organizationId,
    name: 'Main Room',
    timeZone: chooseEveningTimeZone(backend.getTime()),
    addressText: '',
  });

  const supervisors = await runConcurrently(size.supervisorCount, (index) =>
    createUniqueAccount(backend, `Supervisor ${index + 1}`),
  );
  const dealers = await runConcurrently(size.dealerCount, (index) =>
    createUniqueAccount(backend, `Dealer ${index + 1}`),
  );
  for (const account of supervisors)
    await addMember(owner, account, { organizationId, role: 'supervisor', venueIds: [venueId] });
  for (const account of dealers) {
    await addMember(owner, account, { organizationId, role: 'dealer', venueIds: [venueId] });
    await account.executeCommand('startShift', { venueId });
  }

  const tableIds: string[] = [];
  for (let index = 0; index < size.tableCount; index += 1) {
    const fields = { label: `T${index + 1}`, maxSeats: size.maxSeats, ...getTableGame(index) };
    tableIds.push((await owner.executeCommand('openTable', { venueId, ...fields })).tableId);
  }

  const guestIds = await runConcurrently(size.seatedCount + size.absentCount, async (index) => {
    const name = { firstName: `Guest${index}`, lastName: `Family${index % 97}` };
    const { guestId } = await owner.executeCommand('createGuest', {
      venueId,
      ...name,
      memberNo: String(index + 1),
    });
    if (index < size.seatedCount) {
      const location = {
        tableId: String(tableIds[index % size.tableCount]),
        seatNo: Math.floor(index / size.tableCount) + 1,
      };
      await owner.executeCommand('seatGuest', { venueId, guestId, ...location });
    }
    return guestId;
  });
  return { organizationId, venueId, owner, supervisors, dealers, tableIds, guestIds };
}

/** Lists new guests for the first table's game, and returns their entries' ids. */
export async function fillWaitlist(
  { owner, venueId }: LargeRoom,
  entryCount: number,
): Promise<string[]> {
  const results = await runConcurrently(entryCount, async (index) => {
    const { guestId } = await owner.executeCommand('createGuest', {
      venueId,
      firstName: 'Waiting',
      lastName: `Player${index}`,
    });
    return owner.executeCommand('addWaitlistEntries', {
      venueId,
      guestId,
      waitlistKeys: [getTableGame(0)],
    });
  });
  return results.flatMap(({ entryIds }) => entryIds);
}

export function getTableGame(tableIndex: number): GameStakes {
  return ROOM_GAMES[tableIndex % ROOM_GAMES.length] as GameStakes;
}
