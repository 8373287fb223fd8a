import { getGivenName } from '../dealers/rules';
import { DomainError } from '../errors/DomainError';
import type { Guest } from '../guests/types';
import { checkSeatInRange } from '../seating/rules';
import type { Table } from '../tables/types';
import { MINUTE_MS, type EpochMs } from '../time/types';

import { FLOOR_REQUEST_LABELS, type FloorRequest } from './types';

export const MAX_REQUEST_NOTE_LENGTH = 140;
const RESPONSE_TIMEOUT_MS = 2 * MINUTE_MS;

type RequestSubject = Pick<FloorRequest, 'type' | 'tableId' | 'seatNo'>;

/** `Call floor · T2` */
export function formatRequestTitle(request: Pick<FloorRequest, 'type' | 'tableLabel'>): string {
  return `${FLOOR_REQUEST_LABELS[request.type]} · ${request.tableLabel}`;
}

/** `Seat 7 · Leaving after this hand`; empty if the request has neither a seat nor a note. */
export function formatRequestDetails({ seatNo, note }: FloorRequest): string {
  return [seatNo && `Seat ${seatNo}`, note].filter(Boolean).join(' · ');
}

/** `Maya is on the way`, for an acknowledged request. */
export function formatAcknowledgement({ acknowledgedByName }: FloorRequest): string {
  return `${acknowledgedByName ? getGivenName(acknowledgedByName) : 'Floor'} is on the way`;
}

export function sortOldestFirst(requests: Iterable<FloorRequest>): FloorRequest[] {
  return [...requests].sort((first, second) => first.createdAt - second.createdAt);
}

export function isRequestOverdue(request: FloorRequest, now: EpochMs): boolean {
  return request.status === 'open' && now - request.createdAt >= RESPONSE_TIMEOUT_MS;
}

/** The request among a dealer's `unresolvedRequests` that `subject` would repeat. */
export function findRepeatedRequest(
  unresolvedRequests: readonly FloorRequest[],
  subject: RequestSubject,
): FloorRequest | undefined {
  return unresolvedRequests.find(
    ({ type, tableId, seatNo }) =>
      type === subject.type && tableId === subject.tableId && seatNo === subject.seatNo,
  );
}

export function checkRequestSeat(
  { type, seatNo }: RequestSubject,
  table: Table,
): DomainError | null {
  if (seatNo === null) return null;
  if (type !== 'playerChange') {
    return new DomainError('requestSeatNotAllowed', `type ${type} takes no seatNo`);
  }
  return checkSeatInRange(table, seatNo);
}

export function checkRequestUnresolved(request: FloorRequest): DomainError | null {
  if (request.status !== 'resolved') return null;
  return new DomainError('floorRequestResolved', `requestId ${request.id} is resolved`);
}

/** True while the guest whom the dealer meant still holds the seat that the request names. */
export function holdsRequestSeat(guest: Guest | undefined, request: FloorRequest): guest is Guest {
  return (
    guest?.id === request.guestId &&
    guest.seat?.tableId === request.tableId &&
    guest.seat.seatNo === request.seatNo
  );
}
