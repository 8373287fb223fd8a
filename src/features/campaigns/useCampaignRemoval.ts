import type { Campaign } from '@floorcall/domain/campaigns/types';

import { useCommand } from '../../hooks/useCommand';
import { DRAFT_DELETION_TEXTS, type PublicationRemoval } from '../engage/PublicationActions';

/** Deleting for a draft, ending for a published campaign, and nothing for an unsaved one. */
export function useCampaignRemoval(campaign: Campaign | undefined): PublicationRemoval | undefined {
  const deleteCampaign = useCommand('deleteCampaign', { errorDisplay: 'inline' });
  const endCampaign = useCommand('endCampaign', { errorDisplay: 'inline' });
  if (!campaign) return undefined;

  const input = { venueId: campaign.venueId, campaignId: campaign.id };
  if (campaign.status === 'draft') {
    return {
      ...DRAFT_DELETION_TEXTS,
      command: deleteCampaign,
      execute: () => deleteCampaign.execute(input),
    };
  }
  return {
    label: 'End campaign',
    icon: 'stop-circle-outline',
    question: `End “${campaign.title}” now?`,
    consequence: 'It leaves the player app at once. To run it again later, duplicate it.',
    successMessage: 'Campaign ended',
    command: endCampaign,
    execute: () => endCampaign.execute(input),
  };
}
