import { formatCampaignRule } from '@floorcall/domain/campaigns/rules';
import type { Campaign } from '@floorcall/domain/campaigns/types';
import { formatShortSchedule } from '@floorcall/domain/engage/schedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { useCommand } from '../../hooks/useCommand';
import { usePagedDocuments } from '../../hooks/useFetch';
import { createVenueQuery } from '../../services/database';
import { useVenue } from '../../stores/sessionStore';
import { EARLIEST_END_FIRST, LATEST_END_FIRST, PublicationLists } from '../engage/PublicationLists';
import { PublicationRow } from '../engage/PublicationRow';

function CampaignRow({ campaign }: { campaign: Campaign }): ReactNode {
  const navigation = useNavigation();
  const venue = useVenue();
  const publishCampaign = useCommand('publishCampaign');
  const ruleText = formatCampaignRule(campaign.rule);
  return (
    <PublicationRow
      publication={campaign}
      subtitle={`${formatShortSchedule(campaign, venue.timeZone)}\n${ruleText}`}
      leading={
        <IconTile
          icon="megaphone-outline"
          tone={campaign.status === 'published' ? 'accent' : 'textSecondary'}
        />
      }
      publishing={{
        consequence: `While it runs, guests with ${ruleText} see it in the player app.`,
        execute: () => publishCampaign.execute({ venueId: venue.id, campaignId: campaign.id }),
        buttonProps: publishCampaign.buttonProps,
      }}
      onPress={() => navigation.navigate('CampaignEditor', { campaign })}
    />
  );
}

export function CampaignLists({ createAction }: { createAction: ButtonProps }): ReactNode {
  const campaignsQuery = createVenueQuery(useVenue().id, 'campaigns');
  const publishedCampaigns = usePagedDocuments({
    ...campaignsQuery,
    ...EARLIEST_END_FIRST,
    filters: [['status', '==', 'published']],
  });
  const draftCampaigns = usePagedDocuments({
    ...campaignsQuery,
    ...EARLIEST_END_FIRST,
    filters: [['status', '==', 'draft']],
  });
  const endedCampaigns = usePagedDocuments({
    ...campaignsQuery,
    ...LATEST_END_FIRST,
    filters: [['status', '==', 'ended']],
  });

  return (
    <PublicationLists
      sections={[
        { label: 'Live and upcoming', result: publishedCampaigns },
        { label: 'Drafts', result: draftCampaigns },
        { label: 'Past', result: endedCampaigns },
      ]}
      renderRow={(campaign) => <CampaignRow campaign={campaign} />}
      emptyState={
        <EmptyState
          picture="megaphone-outline"
          title="No campaigns yet"
          message="Write to your regulars. Only guests with enough visits see a campaign."
          action={{ ...createAction, label: 'Create a campaign' }}
        />
      }
    />
  );
}
