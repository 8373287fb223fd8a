import { createCampaign, deleteCampaign, publishCampaign, updateCampaign } from './campaignEditing';
import { endCampaign, endDueCampaigns } from './campaignEnding';
import { getEligibleGuests } from './getEligibleGuests';
import { getPlayerCampaigns } from './getPlayerCampaigns';

export const campaignCommands = {
  createCampaign,
  updateCampaign,
  publishCampaign,
  endCampaign,
  deleteCampaign,
};

export const campaignQueries = { getEligibleGuests, getPlayerCampaigns };

export const campaignJobs = { endDueCampaigns };
