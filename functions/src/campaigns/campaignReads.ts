import type { Campaign } from '@floorcall/domain/campaigns/types';
import { DomainError } from '@floorcall/domain/errors/DomainError';

import type { VenueContext } from '../pipeline/context';

export async function loadCampaign(
  { reader, refs }: VenueContext,
  campaignId: string,
): Promise<Campaign> {
  const campaign = await reader.get(refs.campaigns.doc(campaignId));
  if (!campaign)
    throw new DomainError('campaignNotFound', `campaignId ${campaignId} does not exist`);
  return campaign;
}
