import type { Game } from '@floorcall/domain/tables/types';
import { addCalendarDays, getBusinessDate } from '@floorcall/domain/time/calendar';
import { HOUR_MS } from '@floorcall/domain/time/types';

import type { Evening, SeededVenue } from './evening';
import type { SyntheticTable } from './syntheticDay';
import { writeHistory } from './writeHistory';

type TablePlan = [label: string, game: Game, stakesLabel: string, maxSeats: number];

const NORTH_ROOM_TABLES: TablePlan[] = [
  ['T1', 'holdem', '1/2', 9],
  ['T2', 'omaha', '2/5', 8],
  ['T3', 'holdem', '2/5', 9],
  ['T4', 'holdem', '1/2', 9],
  ['T6', 'stud', '4/8', 8],
  ['T5', 'holdem', '2/5', 9],
  ['T7', 'holdem', '1/2', 9],
  ['T8', 'mixed', '10/20', 6],
];

const RIVERSIDE_TABLES: TablePlan[] = [
  ['T1', 'holdem', '1/3', 9],
  ['T2', 'omaha', '1/2', 8],
  ['T3', 'holdem', '1/3', 9],
];

/** Opens and closes each table, so that its history has the id that tonight's game will reuse. */
async function createTables(
  evening: Evening,
  venueId: string,
  plans: TablePlan[],
): Promise<SyntheticTable[]> {
  const { manager } = evening.accounts;
  const tables: SyntheticTable[] = [];
  for (const [label, game, stakesLabel, maxSeats] of plans) {
    const { tableId } = await manager.executeCommand('openTable', {
      venueId,
      label,
      game,
      stakesLabel,
      maxSeats,
    });
    await manager.executeCommand('closeTable', { venueId, tableId });
    tables.push({ tableId, tableLabel: label, game, stakesLabel, maxSeats });
  }
  return tables;
}

async function seedVenueHistory(
  evening: Evening,
  venue: SeededVenue,
  plans: TablePlan[],
  attendanceLevel: number,
): Promise<void> {
  const { accounts, backend, northRoom, now } = evening;
  const { venueId, guestIds, dealers } = venue;
  await writeHistory(
    backend,
    {
      venueId,
      attendanceLevel,
      guestIds,
      tables: await createTables(evening, venueId, plans),
      dealerUserIds: dealers.map((dealer) => dealer.userId),
      recordedBy: (venue === northRoom ? accounts.supervisor : accounts.manager).userId,
    },
    now,
  );
}

/**
 * Leaves a correction and a void in yesterday's register. It runs after `seedTables`, because an
 * amendment recounts the stored day, which then includes the check-ins of the overnight players.
 */
export async function seedAmendments(evening: Evening): Promise<void> {
  const { manager } = evening.accounts;
  const { venueId, timeZone } = evening.northRoom;
  const businessDate = addCalendarDays(getBusinessDate(evening.now, timeZone), -1);

  const { records } = await manager.executeQuery('getAttendanceRegister', {
    venueId,
    businessDate,
  });
  const [, correctedRecord, , voidedRecord] = records.filter((record) => !record.isFlagged);
  if (!correctedRecord || !voidedRecord)
    throw new Error(`businessDate ${businessDate} has too few records`);
  await manager.executeCommand('correctAttendance', {
    venueId,
    attendanceId: correctedRecord.id,
    checkInAt: correctedRecord.checkInAt,
    checkOutAt: correctedRecord.checkInAt + 3 * HOUR_MS,
    reason: 'Left without checking out',
  });
  await manager.executeCommand('voidAttendance', {
    venueId,
    attendanceId: voidedRecord.id,
    reason: 'Checked in the wrong guest',
  });
}

export async function seedHistory(evening: Evening): Promise<void> {
  await Promise.all([
    seedVenueHistory(evening, evening.northRoom, NORTH_ROOM_TABLES, 58),
    seedVenueHistory(evening, evening.riverside, RIVERSIDE_TABLES, 21),
  ]);
}
