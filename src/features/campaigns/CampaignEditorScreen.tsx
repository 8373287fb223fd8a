import {
  DEFAULT_CAMPAIGN_RULE,
  formatCampaignRule,
  getCampaignFields,
  getDefaultCampaignSchedule,
} from '@floorcall/domain/campaigns/rules';
import { getPublicationPhase, isFinishedPhase } from '@floorcall/domain/engage/rules';
import { serializeSchedule } from '@floorcall/domain/engage/schedule';
import { useState, type ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { RouteProps } from '../../navigation/routes';
import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';
import { FinishedPublication } from '../engage/FinishedPublication';

import { CampaignForm } from './CampaignForm';

export function CampaignEditorScreen({
  navigation,
  route,
}: RouteProps<'CampaignEditor'>): ReactNode {
  const { campaign, initialFields } = route.params ?? {};
  // Fixed, so that a campaign that ends during an edit does not take the typed text with it.
  const [openedAt] = useState(getServerTime);
  const defaultSchedule = getDefaultCampaignSchedule(useVenue().timeZone, openedAt);

  function openDuplicate(): void {
    if (!campaign) return;
    navigation.replace('CampaignEditor', {
      initialFields: getCampaignFields({ ...campaign, ...defaultSchedule }),
    });
  }

  if (campaign && isFinishedPhase(getPublicationPhase(campaign, openedAt))) {
    return (
      <FinishedPublication
        noun="Campaign"
        publication={campaign}
        body={campaign.message}
        onDuplicate={openDuplicate}
      >
        <ListGroup>
          <ListRow
            title={formatCampaignRule(campaign.rule)}
            subtitle="Who it was for"
            leading={<IconTile icon="people-outline" />}
          />
        </ListGroup>
      </FinishedPublication>
    );
  }
  const newFields = initialFields ?? {
    title: '',
    message: '',
    rule: DEFAULT_CAMPAIGN_RULE,
    ...serializeSchedule(defaultSchedule),
  };
  return (
    <CampaignForm
      campaign={campaign}
      defaultValues={campaign ? getCampaignFields(campaign) : newFields}
      onDuplicate={openDuplicate}
    />
  );
}
