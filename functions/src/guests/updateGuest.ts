import type { CommandInput } from '@floorcall/domain/api';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { checkBirthDate } from '@floorcall/domain/guests/rules';
import { getGuestIndexFields, isSameIdentity } from '@floorcall/domain/guests/search';
import type { Guest } from '@floorcall/domain/guests/types';

import type { VenueCommand, VenueCommandContext } from '../pipeline/definitions';

import { checkIdentityEditable } from './checkIdentityEditable';
import { setPrivateNote } from './guestNotes';
import { loadGuest } from './guestReads';
import { saveGuest } from './guestWrites';
import { generateMemberNo, getReservationRef, reserveMemberNo } from './memberNumbers';
import { checkIdentityAllowed } from './restrictedMatches';

/** An omitted field keeps its value. An empty one is cleared, or for `memberNo` generated. */
async function applyChanges(
  context: VenueCommandContext,
  guest: Guest,
  changes: CommandInput<'updateGuest'>,
): Promise<Guest> {
  const {
    firstName = guest.firstName,
    lastName = guest.lastName,
    memberNo = guest.memberNo,
    phone = guest.phone,
    birthDate = guest.birthDate,
  } = changes;
  const profile = {
    firstName,
    lastName,
    memberNo: memberNo || (await generateMemberNo(context)),
    phone: phone || null,
    birthDate,
  };
  return { ...guest, ...profile, ...getGuestIndexFields(profile) };
}

export const updateGuest: VenueCommand<'updateGuest'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, input) {
    const { now, refs, venue, writes } = context;
    const previousGuest = await loadGuest(context, input.guestId);
    const guest = await applyChanges(context, previousGuest, input);
    if (guest.birthDate !== previousGuest.birthDate) {
      throwIfRefused(checkBirthDate(guest.birthDate, venue, now));
    }
    if (!isSameIdentity(guest, previousGuest)) {
      throwIfRefused(checkIdentityEditable(context, previousGuest));
      throwIfRefused(await checkIdentityAllowed(context, guest));
    }

    const previousReservationRef = getReservationRef(context, previousGuest.memberNo);
    if (!previousReservationRef.isEqual(getReservationRef(context, guest.memberNo))) {
      await reserveMemberNo(context, guest.memberNo, guest.id);
      writes.delete(previousReservationRef);
    }
    if (guest.seat && guest.firstName !== previousGuest.firstName) {
      writes.update(refs.getSeatRef(guest.seat), { firstName: guest.firstName });
    }
    const { privateNote } = input;
    saveGuest(
      context,
      privateNote === undefined ? guest : setPrivateNote(context, guest, privateNote ?? ''),
    );
    return { activity: { action: 'guestUpdated', targetId: guest.id, guestIds: [guest.id] } };
  },
};
