import Papa from 'papaparse';

import { readDocuments } from './documents';
import { createTestRoom, type TestRoom } from './testBackend';

/** An instant of June 2026 on New York's clock, such as `('05', '20:30')`. */
export function getJuneTime(day: string, time: string) {
  return Date.parse(`2026-06-${day}T${time}:00-04:00`);
}

/** A New York room created at noon on Friday 5 June 2026, with shorthands for its history. */
export async function createJuneRoom() {
  const room = await createTestRoom({ time: '2026-06-05T12:00:00-04:00' });
  const { backend, owner, venueId } = room;

  function setClock(day: string, time: string) {
    backend.setTime(getJuneTime(day, time));
  }

  /** Checks the guest in on that day, and out if `checkOutTime` is given. Returns the record's id. */
  async function recordVisit(
    guestId: string,
    day: string,
    checkInTime: string,
    checkOutTime?: string,
  ) {
    setClock(day, checkInTime);
    await owner.executeCommand('checkInGuest', { venueId, guestId });
    const attendanceId = (await room.readGuest(guestId)).openAttendance.id;
    if (checkOutTime) {
      setClock(day, checkOutTime);
      await owner.executeCommand('checkOutGuest', { venueId, guestId });
    }
    return attendanceId;
  }

  function getInsights(startDay: string, endDay = startDay) {
    return owner.executeQuery('getInsights', {
      venueId,
      startDate: `2026-06-${startDay}`,
      endDate: `2026-06-${endDay}`,
    });
  }

  return { ...room, setClock, recordVisit, getInsights };
}

export function readStoredDays(room: Pick<TestRoom, 'refs'>) {
  return readDocuments(room.refs.dailyStats.orderBy('businessDate'));
}

export function parseCsv(content: string) {
  return Papa.parse<Record<string, string>>(content, { header: true, skipEmptyLines: true }).data;
}
