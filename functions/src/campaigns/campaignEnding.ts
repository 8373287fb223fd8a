import type { Campaign } from '@floorcall/domain/campaigns/types';
import { checkPublicationWithdrawal } from '@floorcall/domain/engage/rules';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';

import { logActivity } from '../activity/activityWrites';
import { getCollectionGroup, getVenueRefs } from '../database/refs';
import { createPublicationActivity } from '../engage/publications';
import type { WriteContext } from '../pipeline/context';
import type { ScheduledJob, VenueCommand } from '../pipeline/definitions';
import { runIsolated } from '../pipeline/runIsolated';
import { runTransaction } from '../pipeline/runTransaction';

import { loadCampaign } from './campaignReads';

export const endCampaign: VenueCommand<'endCampaign'> = {
  permission: 'manageVenue',
  async execute(context, { campaignId }) {
    const { now, refs, writes } = context;
    const campaign = await loadCampaign(context, campaignId);
    throwIfRefused(checkPublicationWithdrawal(campaign, now));

    // One that never started keeps its schedule, so that `endsAt` stays after `startsAt`.
    const endsAt = now > campaign.startsAt ? now : campaign.endsAt;
    writes.update(refs.campaigns.doc(campaignId), { status: 'ended', endsAt });
    return { activity: createPublicationActivity('campaignEnded', campaign) };
  },
};

async function endCampaignIfDue(context: WriteContext, { id, venueId }: Campaign): Promise<void> {
  const campaignRef = getVenueRefs(context.rootRefs, venueId).campaigns.doc(id);
  const campaign = await context.reader.get(campaignRef);
  if (campaign?.status !== 'published' || campaign.endsAt > context.now) return;

  context.writes.update(campaignRef, { status: 'ended' });
  logActivity(
    { ...context, now: campaign.endsAt },
    { ...createPublicationActivity('campaignEnded', campaign), venueIds: [venueId] },
  );
}

export const endDueCampaigns: ScheduledJob = async (context) => {
  const campaigns = await context.reader.query(
    getCollectionGroup(context.dependencies.firestore, 'campaigns')
      .where('status', '==', 'published')
      .where('endsAt', '<=', context.now),
  );
  for (const campaign of campaigns) {
    await runIsolated(context, `ending campaignId ${campaign.id}`, () =>
      runTransaction(context, (writeContext) => endCampaignIfDue(writeContext, campaign)),
    );
  }
};
