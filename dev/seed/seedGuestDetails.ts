import { addCalendarDays, getCalendarDate } from '@floorcall/domain/time/calendar';

import { setMinutesAgo, type Evening } from './evening';

const NOTES = [
  'Prefers seat 1 or 9, away from the air vent. Hard of hearing on the left.',
  'Regular on Tuesdays. Text him when the 2/5 game starts.',
  'Warned on the 3rd about string bets. No trouble since.',
];

const SELF_EXCLUSION_DAYS = 180;

/** Notes on seated guests, two restrictions, and guests who are checked in but not playing. */
export async function seedGuestDetails(evening: Evening): Promise<void> {
  const { manager, supervisor } = evening.accounts;
  const { venueId, timeZone, guestIds, unusedGuestIds } = evening.northRoom;
  const seatedGuestIds = guestIds.filter((guestId) => !unusedGuestIds.includes(guestId));
  for (const [index, privateNote] of NOTES.entries()) {
    const guestId = String(seatedGuestIds[index]);
    await supervisor.executeCommand('updateGuest', { venueId, guestId, privateNote });
  }

  const endDate = addCalendarDays(getCalendarDate(evening.now, timeZone), SELF_EXCLUSION_DAYS);
  const restrictedGuests = [
    { firstName: 'Victor', lastName: 'Marlowe', restriction: { type: 'barred' } },
    { firstName: 'Paula', lastName: 'Reyes', restriction: { type: 'selfExcluded', endDate } },
  ] as const;
  for (const [index, { restriction, ...name }] of restrictedGuests.entries()) {
    const fields = { ...name, memberNo: `190${index}`, phone: `(415) 555-019${index}` };
    const { guestId } = await manager.executeCommand('createGuest', { venueId, ...fields });
    await manager.executeCommand('restrictGuest', { venueId, guestId, ...restriction });
  }

  for (const [index, guestId] of unusedGuestIds.splice(-3).entries()) {
    setMinutesAgo(evening, 35 - index * 12);
    await supervisor.executeCommand('checkInGuest', { venueId, guestId });
  }
}
