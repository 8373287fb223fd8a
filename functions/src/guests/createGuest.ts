import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import type { GuestFields } from '@floorcall/domain/guests/api';
import { buildGuest, checkBirthDate } from '@floorcall/domain/guests/rules';
import { getGuestIdentity } from '@floorcall/domain/guests/search';

import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { setPrivateNote } from './guestNotes';
import { saveGuest } from './guestWrites';
import { generateMemberNo, reserveMemberNo } from './memberNumbers';
import { checkIdentityAllowed } from './restrictedMatches';

/** Writes a new guest with their member number and note, and returns the guest's id. */
export async function registerGuest(
  context: VenueWriteContext,
  { firstName, lastName, phone, birthDate, privateNote }: GuestFields,
  memberNo: string,
): Promise<string> {
  const guestId = context.refs.guests.doc().id;
  await reserveMemberNo(context, memberNo, guestId);
  const guest = buildGuest(
    guestId,
    context.venue.id,
    { firstName, lastName, memberNo, phone: phone || null, birthDate: birthDate ?? null },
    context.now,
  );
  saveGuest(context, setPrivateNote(context, guest, privateNote ?? ''));
  return guestId;
}

export const createGuest: VenueCommand<'createGuest'> = {
  permission: 'operateFloor',
  async execute(context, input) {
    const identity = getGuestIdentity(input);
    throwIfRefused(checkBirthDate(identity.birthDate, context.venue, context.now));
    throwIfRefused(await checkIdentityAllowed(context, identity));

    const memberNo = input.memberNo || (await generateMemberNo(context));
    const guestId = await registerGuest(context, input, memberNo);
    return {
      result: { guestId },
      activity: { action: 'guestCreated', targetId: guestId, guestIds: [guestId] },
    };
  },
};
