import { randomInt } from 'node:crypto';

import { DomainError } from '@floorcall/domain/errors/DomainError';
import { getMemberNumberId } from '@floorcall/domain/guests/rules';

import type { VenueContext, VenueWriteContext } from '../pipeline/context';

/** Random six-digit numbers, since a shared counter would make registrations wait on each other. */
export async function generateMemberNo(context: VenueContext): Promise<string> {
  const memberNo = String(randomInt(100_000, 1_000_000));
  const reservation = await context.reader.get(
    context.refs.memberNumbers.doc(getMemberNumberId(memberNo)),
  );
  return reservation ? generateMemberNo(context) : memberNo;
}

export async function reserveMemberNo(
  context: VenueWriteContext,
  memberNo: string,
  guestId: string,
): Promise<void> {
  const reservationRef = context.refs.memberNumbers.doc(getMemberNumberId(memberNo));
  const reservation = await context.reader.get(reservationRef);
  if (reservation && reservation.guestId !== guestId) {
    throw new DomainError(
      'memberNoInUse',
      `memberNo ${memberNo} belongs to guestId ${reservation.guestId}`,
      { memberNo },
    );
  }
  context.writes.set(reservationRef, { id: reservationRef.id, guestId });
}
