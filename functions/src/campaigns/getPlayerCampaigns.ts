import { getQualifyingVisitCounts, getWindowStart } from '@floorcall/domain/campaigns/eligibility';
import type { Campaign } from '@floorcall/domain/campaigns/types';

import { isGuestRestricted, loadCurrentPublications } from '../engage/publications';
import type { VenueContext } from '../pipeline/context';
import type { AccountQuery } from '../pipeline/definitions';
import { findLinkedGuest, scopeToPlayerVenue } from '../players/playerReads';

async function loadGuestCampaigns(context: VenueContext, guestId: string): Promise<Campaign[]> {
  const { now, reader, refs } = context;
  const campaigns = (await loadCurrentPublications(context, refs.campaigns)).filter(
    (campaign) => campaign.startsAt <= now,
  );
  if (campaigns.length === 0) return [];

  const longestWindowDays = Math.max(...campaigns.map(({ rule }) => rule.windowDays));
  const checkIns = await reader.query(
    refs.attendance
      .where('guestId', '==', guestId)
      .where('checkInAt', '>=', getWindowStart(longestWindowDays, now))
      .orderBy('checkInAt', 'desc'),
  );
  return campaigns.filter(({ rule }) => getQualifyingVisitCounts(checkIns, rule, now).length > 0);
}

export const getPlayerCampaigns: AccountQuery<'getPlayerCampaigns'> = {
  permission: 'player',
  async execute(playerContext, { venueId }) {
    const context = await scopeToPlayerVenue(playerContext, venueId);
    const guest = await findLinkedGuest(context, context.caller.userId);
    if (!guest || isGuestRestricted(context, guest)) return { campaigns: [] };

    const campaigns = await loadGuestCampaigns(context, guest.id);
    return {
      campaigns: campaigns.map(({ id, title, message, startsAt, endsAt }) => ({
        campaignId: id,
        title,
        message,
        startsAt,
        endsAt,
      })),
    };
  },
};
