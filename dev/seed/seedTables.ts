import type { Game } from '@floorcall/domain/tables/types';
import { getBusinessDate, getBusinessDayRange } from '@floorcall/domain/time/calendar';
import { MINUTE_MS, type EpochMs } from '@floorcall/domain/time/types';

import { setMinutesAgo, type Evening, type SeededVenue } from './evening';

interface TablePlan {
  label: string;
  game: Game;
  stakesLabel: string;
  maxSeats: number;
  /** Null for a closed table. */
  emptySeatNumbers: number[] | null;
  breakSeatNo?: number;
  /** Seats whose players sat down before this morning's cutoff, and so await its review. */
  overnightSeatNumbers?: number[];
}

const NORTH_ROOM_TABLES: TablePlan[] = [
  { label: 'T1', game: 'holdem', stakesLabel: '1/2', maxSeats: 9, emptySeatNumbers: [] },
  {
    label: 'T2',
    game: 'omaha',
    stakesLabel: '2/5',
    maxSeats: 8,
    emptySeatNumbers: [],
    breakSeatNo: 5,
  },
  {
    label: 'T3',
    game: 'holdem',
    stakesLabel: '2/5',
    maxSeats: 9,
    emptySeatNumbers: [2, 3, 5, 6, 8, 9],
  },
  {
    label: 'T4',
    game: 'holdem',
    stakesLabel: '1/2',
    maxSeats: 9,
    emptySeatNumbers: [6],
    breakSeatNo: 2,
  },
  { label: 'T5', game: 'holdem', stakesLabel: '2/5', maxSeats: 9, emptySeatNumbers: [3, 8] },
  {
    label: 'T6',
    game: 'stud',
    stakesLabel: '4/8',
    maxSeats: 8,
    emptySeatNumbers: [3, 7],
    overnightSeatNumbers: [1, 2],
  },
  { label: 'T7', game: 'holdem', stakesLabel: '1/2', maxSeats: 9, emptySeatNumbers: [] },
  { label: 'T8', game: 'mixed', stakesLabel: '10/20', maxSeats: 6, emptySeatNumbers: null },
  { label: 'T9', game: 'holdem', stakesLabel: '5/10', maxSeats: 9, emptySeatNumbers: null },
];

const RIVERSIDE_TABLES: TablePlan[] = [
  { label: 'T1', game: 'holdem', stakesLabel: '1/3', maxSeats: 9, emptySeatNumbers: [4] },
  { label: 'T2', game: 'omaha', stakesLabel: '1/2', maxSeats: 8, emptySeatNumbers: [1, 5, 6] },
  { label: 'T3', game: 'holdem', stakesLabel: '1/3', maxSeats: 9, emptySeatNumbers: null },
];

function getLastCutoff({ now }: Evening, { timeZone }: SeededVenue): EpochMs {
  return getBusinessDayRange(getBusinessDate(now, timeZone), timeZone).startAt;
}

/** Seeding the history moved `nextCutoffAt` past this morning's cutoff, so it is moved back first. */
async function runLastCutoff(evening: Evening, venue: SeededVenue): Promise<void> {
  const { backend } = evening;
  const cutoffAt = getLastCutoff(evening, venue);
  await backend.rootRefs.venues.doc(venue.venueId).update({ nextCutoffAt: cutoffAt });
  backend.setTime(cutoffAt);
  await backend.runJobs();
}

async function seedTable(
  evening: Evening,
  venue: SeededVenue,
  plan: TablePlan,
  openedMinutesAgo: number,
): Promise<void> {
  const { emptySeatNumbers, breakSeatNo, overnightSeatNumbers, ...fields } = plan;
  const beforeCutoffAt = getLastCutoff(evening, venue) - MINUTE_MS;
  const { venueId } = venue;
  const staff =
    venue === evening.northRoom ? evening.accounts.supervisor : evening.accounts.manager;
  if (overnightSeatNumbers) evening.backend.setTime(beforeCutoffAt);
  else setMinutesAgo(evening, openedMinutesAgo);
  const { tableId } = await staff.executeCommand('openTable', { venueId, ...fields });
  venue.tableIdsByLabel[plan.label] = tableId;
  if (!emptySeatNumbers) {
    await staff.executeCommand('closeTable', { venueId, tableId });
    return;
  }
  for (let seatNo = 1; seatNo <= plan.maxSeats; seatNo += 1) {
    if (emptySeatNumbers.includes(seatNo)) continue;
    const guestId = String(venue.unusedGuestIds.pop());
    if (overnightSeatNumbers?.includes(seatNo)) evening.backend.setTime(beforeCutoffAt);
    else setMinutesAgo(evening, openedMinutesAgo - seatNo * 3);
    await staff.executeCommand('seatGuest', { venueId, guestId, tableId, seatNo });
    if (seatNo === breakSeatNo) {
      setMinutesAgo(evening, 12);
      await staff.executeCommand('startGuestBreak', { venueId, guestId });
    }
  }
}

export async function seedTables(evening: Evening): Promise<void> {
  for (const [index, plan] of NORTH_ROOM_TABLES.entries())
    await seedTable(evening, evening.northRoom, plan, 290 - index * 25);
  await runLastCutoff(evening, evening.northRoom);
  for (const [index, plan] of RIVERSIDE_TABLES.entries())
    await seedTable(evening, evening.riverside, plan, 200 - index * 40);
}
