import { randomInt } from 'node:crypto';

import { DomainError } from '@floorcall/domain/errors/DomainError';
import { getMemberNumberId } from '@floorcall/domain/guests/rules';
import type { MemberNumber } from '@floorcall/domain/guests/types';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { VenueContext, VenueWriteContext } from '../pipeline/context';

export function getReservationRef(
  { refs }: VenueContext,
  memberNo: string,
): DocumentReference<MemberNumber> {
  return refs.memberNumbers.doc(getMemberNumberId(memberNo));
}

export function createMemberNoInUseError(memberNo: string, guestId: string): DomainError {
  return new DomainError('memberNoInUse', `memberNo ${memberNo} belongs to guestId ${guestId}`, {
    memberNo,
  });
}

/** Random, since a shared counter would make registrations wait on each other. */
export function createRandomMemberNo(): string {
  return String(randomInt(100_000, 1_000_000));
}

export async function generateMemberNo(context: VenueContext): Promise<string> {
  const memberNo = createRandomMemberNo();
  const reservation = await context.reader.get(getReservationRef(context, memberNo));
  return reservation ? generateMemberNo(context) : memberNo;
}

export async function reserveMemberNo(
  context: VenueWriteContext,
  memberNo: string,
  guestId: string,
): Promise<void> {
  const reservationRef = getReservationRef(context, memberNo);
  const reservation = await context.reader.get(reservationRef);
  if (reservation && reservation.guestId !== guestId) {
    throw createMemberNoInUseError(memberNo, reservation.guestId);
  }
  context.writes.set(reservationRef, { id: reservationRef.id, guestId });
}
