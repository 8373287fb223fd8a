import {
  compareVisitCounts,
  ELIGIBLE_GUEST_PAGE_SIZE,
  getQualifyingVisitCounts,
  getWindowStart,
} from '@floorcall/domain/campaigns/eligibility';
import type { CampaignRule, EligibleGuest } from '@floorcall/domain/campaigns/types';
import { getFullName } from '@floorcall/domain/guests/rules';

import { isGuestRestricted } from '../engage/publications';
import type { VenueContext } from '../pipeline/context';
import type { VenueQuery } from '../pipeline/definitions';

import { loadCheckIns } from './checkInReads';

/** Reads the window's check-ins, and the guests who have enough of them. */
async function loadEligibleGuests(
  context: VenueContext,
  rule: CampaignRule,
): Promise<EligibleGuest[]> {
  const { now, reader, refs } = context;
  const checkIns = await loadCheckIns(context, getWindowStart(rule.windowDays, now));
  const visitCounts = getQualifyingVisitCounts(checkIns, rule, now);
  const guests = await reader.getAll(visitCounts.map(({ guestId }) => refs.guests.doc(guestId)));
  const guestsById = new Map(guests.map((guest) => [guest.id, guest]));

  return visitCounts.flatMap(({ guestId, visitCount }) => {
    // An erased guest's check-ins outlive the guest.
    const guest = guestsById.get(guestId);
    if (!guest || isGuestRestricted(context, guest)) return [];
    return {
      guestId,
      visitCount,
      fullName: getFullName(guest),
      memberNo: guest.memberNo,
      hasPlayerApp: guest.playerAppUserId !== null,
    };
  });
}

export const getEligibleGuests: VenueQuery<'getEligibleGuests'> = {
  permission: 'manageVenue',
  async execute(context, { rule, cursor }) {
    const eligibleGuests = await loadEligibleGuests(context, rule);
    const remainingGuests = eligibleGuests.filter(
      (guest) => !cursor || compareVisitCounts(guest, cursor) > 0,
    );
    const guests = remainingGuests.slice(0, ELIGIBLE_GUEST_PAGE_SIZE);
    const lastGuest = remainingGuests.length > guests.length ? guests.at(-1) : undefined;
    return {
      eligibleCount: eligibleGuests.length,
      playerAppCount: eligibleGuests.filter((guest) => guest.hasPlayerApp).length,
      guests,
      nextCursor: lastGuest
        ? { guestId: lastGuest.guestId, visitCount: lastGuest.visitCount }
        : null,
    };
  },
};
