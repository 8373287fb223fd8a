import type { Campaign } from '@floorcall/domain/campaigns/types';
import { checkCampaignWording } from '@floorcall/domain/campaigns/wording';
import { checkPublicationDeletion, checkPublicationEdit } from '@floorcall/domain/engage/rules';
import { parseSchedule } from '@floorcall/domain/engage/schedule';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';

import type { Activity } from '../activity/activityWrites';
import { createPublicationActivity, savePublication } from '../engage/publications';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { loadCampaign } from './campaignReads';

function saveCampaign(context: VenueWriteContext, campaign: Campaign): Activity {
  throwIfRefused(checkCampaignWording(campaign));
  savePublication(context, context.refs.campaigns, campaign);
  return createPublicationActivity(
    campaign.status === 'published' ? 'campaignPublished' : 'campaignSaved',
    campaign,
  );
}

export const createCampaign: VenueCommand<'createCampaign'> = {
  permission: 'manageVenue',
  execute(context, { shouldPublish, ...fields }) {
    const campaignId = context.refs.campaigns.doc().id;
    const activity = saveCampaign(context, {
      id: campaignId,
      ...fields,
      ...parseSchedule(fields),
      status: shouldPublish ? 'published' : 'draft',
      publishedAt: null,
    });
    return { result: { campaignId }, activity };
  },
};

export const updateCampaign: VenueCommand<'updateCampaign'> = {
  permission: 'manageVenue',
  async execute(context, { campaignId, shouldPublish, ...fields }) {
    const campaign = await loadCampaign(context, campaignId);
    throwIfRefused(checkPublicationEdit(campaign, context.now));
    const status = shouldPublish ? 'published' : campaign.status;
    return {
      activity: saveCampaign(context, { ...campaign, ...fields, ...parseSchedule(fields), status }),
    };
  },
};

export const publishCampaign: VenueCommand<'publishCampaign'> = {
  permission: 'manageVenue',
  async execute(context, { campaignId }) {
    const campaign = await loadCampaign(context, campaignId);
    throwIfRefused(checkPublicationEdit(campaign, context.now));
    return { activity: saveCampaign(context, { ...campaign, status: 'published' }) };
  },
};

export const deleteCampaign: VenueCommand<'deleteCampaign'> = {
  permission: 'manageVenue',
  async execute(context, { campaignId }) {
    const campaign = await loadCampaign(context, campaignId);
    throwIfRefused(checkPublicationDeletion(campaign));
    context.writes.delete(context.refs.campaigns.doc(campaignId));
    return { activity: createPublicationActivity('campaignDeleted', campaign) };
  },
};
