import { countFloor } from '@floorcall/domain/floor/selectors';
import type { Floor } from '@floorcall/domain/floor/types';
import { UNRESOLVED_REQUEST_STATUSES } from '@floorcall/domain/floorRequests/types';
import { getSeatId } from '@floorcall/domain/seating/rules';
import { getGameKey, getSummaryKey } from '@floorcall/domain/tables/games';
import { ACTIVE_ENTRY_STATUSES } from '@floorcall/domain/waitlist/types';
import type { Query } from 'firebase-admin/firestore';

import type { LocalBackend } from '../../dev/backend/LocalBackend';
import { getCollectionGroup } from '../../functions/src/database/refs';

import { readDocument, readDocuments } from './documents';

async function readById<Data extends { id: string }>(query: Query<Data>) {
  return new Map((await readDocuments(query)).map((document) => [document.id, document]));
}

/** What the venue subscription should hold, read straight from the database. */
export async function readFloor(backend: LocalBackend, venueId: string): Promise<Floor> {
  const refs = backend.getVenueRefs(venueId);
  const queries = {
    tables: refs.tables,
    seats: getCollectionGroup(backend.dependencies.firestore, 'seats').where(
      'venueId',
      '==',
      venueId,
    ),
    guests: refs.guests.where('isOnFloor', '==', true),
    entries: refs.waitlist.where('status', 'in', ACTIVE_ENTRY_STATUSES),
    seatRequests: refs.seatRequests.where('status', '==', 'pending'),
    transferRequests: refs.transferRequests,
    shifts: refs.dealerShifts.where('clockOffAt', '==', null),
    rotations: refs.rotations,
    floorRequests: refs.floorRequests.where('status', 'in', UNRESOLVED_REQUEST_STATUSES),
  };
  return Object.fromEntries(
    await Promise.all(
      Object.entries(queries).map(async ([name, query]) => [name, await readById(query)]),
    ),
  );
}

async function readVenueState(backend: LocalBackend, venueId: string) {
  const refs = backend.getVenueRefs(venueId);
  const { memberships, venues, venueSummaries } = backend.rootRefs;
  const { organizationId } = await readDocument(venues.doc(venueId));
  const [floor, summary, attendance, tableSessions, seatSessions, assignments, owners] =
    await Promise.all([
      readFloor(backend, venueId),
      readDocument(venueSummaries.doc(venueId)),
      readDocuments(refs.attendance.where('checkOutAt', '==', null).where('isVoided', '==', false)),
      readDocuments(refs.tableSessions.where('endedAt', '==', null)),
      readDocuments(refs.seatSessions.where('endedAt', '==', null)),
      readDocuments(refs.dealerAssignments.where('endedAt', '==', null)),
      readDocuments(
        memberships
          .where('organizationId', '==', organizationId)
          .where('role', '==', 'owner')
          .where('status', '==', 'active'),
      ),
    ]);
  const lists = Object.fromEntries(
    Object.entries(floor).map(([name, documents]) => [name, [...documents.values()]]),
  );
  return { ...lists, floor, summary, attendance, tableSessions, seatSessions, assignments, owners };
}

/** The keys that occur more than once. */
function findDuplicates(keys: string[]) {
  const seenKeys = new Set();
  return keys.filter((key) => seenKeys.has(key) || !seenKeys.add(key));
}

/** The keys that are in one list and not in the other. */
function findDifferences(firstKeys: string[], secondKeys: string[]) {
  const [first, second] = [new Set(firstKeys), new Set(secondKeys)];
  return [
    ...firstKeys.filter((key) => !second.has(key)),
    ...secondKeys.filter((key) => !first.has(key)),
  ];
}

function countEntriesByList(entries) {
  const counts = {};
  for (const entry of entries)
    counts[getSummaryKey(entry)] = (counts[getSummaryKey(entry)] ?? 0) + 1;
  return counts;
}

function formatCounters(counters: object) {
  return Object.entries(counters)
    .filter(([, count]) => count !== 0)
    .map(([name, count]) => `${name}=${count}`);
}

/** Each invariant returns the keys of the documents that violate it. */
const INVARIANTS = {
  'a guest has at most one seat': ({ seats }) => findDuplicates(seats.map((seat) => seat.guestId)),
  'a guest has at most one open check-in': ({ attendance }) =>
    findDuplicates(attendance.map((record) => record.guestId)),
  'a guest has at most one entry per list': ({ entries }) =>
    findDuplicates(entries.map((entry) => `${entry.guestId} ${getGameKey(entry)}`)),
  'seats and guests agree': ({ seats, guests }) =>
    findDifferences(
      seats.map((seat) => `${seat.guestId} ${seat.id}`),
      guests.filter((guest) => guest.seat).map((guest) => `${guest.id} ${getSeatId(guest.seat)}`),
    ),
  'check-ins and guests agree': ({ attendance, guests }) =>
    findDifferences(
      attendance.map((record) => record.id),
      guests.flatMap((guest) => guest.openAttendance?.id ?? []),
    ),
  'entries and guests agree': ({ entries, guests }) =>
    findDifferences(
      entries.map((entry) => entry.id),
      guests.flatMap((guest) => guest.activeEntries.map((entry) => entry.entryId)),
    ),
  'nobody sits at a closed table or past maxSeats': ({ seats, floor }) =>
    seats
      .filter(
        ({ tableId, seatNo }) =>
          !(
            floor.tables.get(tableId)?.status !== 'closed' &&
            seatNo <= floor.tables.get(tableId)?.maxSeats
          ),
      )
      .map((seat) => seat.id),
  'a transfer request belongs to a guest at its table': ({ transferRequests, floor }) =>
    transferRequests
      .filter((request) => floor.guests.get(request.guestId)?.seat?.tableId !== request.fromTableId)
      .map((request) => request.id),
  'a table label is unique': ({ tables }) => findDuplicates(tables.map((table) => table.labelKey)),
  'a table has at most one dealer': ({ shifts }) =>
    findDuplicates(shifts.flatMap((shift) => shift.tableId ?? [])),
  'a dealer has at most one table': ({ tables }) =>
    findDuplicates(tables.flatMap((table) => table.dealerUserId ?? [])),
  'a dealer has at most one open shift': ({ shifts }) =>
    findDuplicates(shifts.map((shift) => shift.userId)),
  'tables and shifts agree': ({ tables, shifts }) =>
    findDifferences(
      tables
        .filter((table) => table.dealerUserId)
        .map((table) => `${table.id} ${table.dealerUserId}`),
      shifts.filter((shift) => shift.tableId).map((shift) => `${shift.tableId} ${shift.userId}`),
    ),
  'a closed table has no dealer': ({ tables }) =>
    tables
      .filter((table) => table.status === 'closed' && table.dealerUserId)
      .map((table) => table.id),
  'open history records are those of the live floor': (state) =>
    findDifferences(
      [...state.tableSessions, ...state.seatSessions, ...state.assignments].map(
        (record) => record.id,
      ),
      [
        ...state.tables.flatMap((table) => table.sessionId ?? []),
        ...state.guests.flatMap((guest) => guest.seat?.sessionId ?? []),
        ...state.shifts.flatMap((shift) => shift.assignmentId ?? []),
      ],
    ),
  'the summary equals a recount': ({ floor, entries, summary }) => {
    const recount = countFloor(floor);
    const storedCounters = Object.fromEntries(
      Object.keys(recount).map((name) => [name, summary[name]]),
    );
    return findDifferences(
      formatCounters({ ...storedCounters, ...summary.entryCounts }),
      formatCounters({ ...recount, ...countEntriesByList(entries) }),
    );
  },
  'the organization has an owner': ({ owners }) => (owners.length > 0 ? [] : ['none']),
};

/** Returns one line per violated invariant. Call it while no command is running. */
export async function findInvariantViolations(backend: LocalBackend, venueId: string) {
  const state = await readVenueState(backend, venueId);
  return Object.entries(INVARIANTS).flatMap(([description, findViolations]) => {
    const keys = findViolations(state);
    return keys.length > 0 ? [`${description}: ${keys.join(', ')}`] : [];
  });
}

export interface CommandRecord {
  commandName: string;
  /** The user's id and the `commandId`, with which the audit entry's id starts. */
  executionId: string;
  /** `unknown` is a success that may have been a repetition, which changes nothing. */
  effect: 'applied' | 'none' | 'unknown';
}

/** Every applied command has its audit entry, and no refused one does. */
export async function findAuditViolations(
  backend: LocalBackend,
  venueId: string,
  records: CommandRecord[],
) {
  const { docs } = await backend.getVenueRefs(venueId).activityLog.select().get();
  const loggedIds = new Set(docs.map((entry) => entry.id.replace(/_\d+$/, '')));
  return records
    .filter(
      ({ effect, executionId }) =>
        effect !== 'unknown' && loggedIds.has(executionId) !== (effect === 'applied'),
    )
    .map(
      ({ commandName, effect, executionId }) =>
        `audit entry of ${commandName} ${executionId} contradicts effect ${effect}`,
    );
}
