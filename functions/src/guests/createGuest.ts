import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { buildGuest, checkBirthDate } from '@floorcall/domain/guests/rules';

import { setPrivateNote } from './guestNotes';
import { saveGuest } from './guestWrites';
import { generateMemberNo, reserveMemberNo } from './memberNumbers';
import type { VenueCommand } from '../pipeline/definitions';

export const createGuest: VenueCommand<'createGuest'> = {
  permission: 'operateFloor',
  async execute(context, input) {
    const { now, refs, venue } = context;
    const birthDate = input.birthDate ?? null;
    throwIfRefused(checkBirthDate(birthDate, venue, now));

    const guestId = refs.guests.doc().id;
    const memberNo = input.memberNo || (await generateMemberNo(context));
    await reserveMemberNo(context, memberNo, guestId);
    const { firstName, lastName } = input;
    const guest = buildGuest(
      guestId,
      venue.id,
      { firstName, lastName, memberNo, phone: input.phone || null, birthDate },
      now,
    );
    saveGuest(context, setPrivateNote(context, guest, input.privateNote ?? ''));
    return {
      result: { guestId },
      activity: { action: 'guestCreated', targetId: guestId, guestIds: [guestId] },
    };
  },
};
