import type { CampaignFields } from '@floorcall/domain/campaigns/api';
import type { Campaign, CampaignRule } from '@floorcall/domain/campaigns/types';
import type { ReactNode } from 'react';

import { Stack, type VenueAccess } from '../../navigation/stack';

import { CampaignEditorScreen } from './CampaignEditorScreen';
import { EligibleGuestsScreen } from './EligibleGuestsScreen';

export type CampaignRouteParams = {
  /** Edits `campaign`, or starts a new one, from `initialFields` for a duplicate. */
  CampaignEditor: { campaign?: Campaign; initialFields?: CampaignFields } | undefined;
  EligibleGuests: { rule: CampaignRule };
};

export function renderCampaignScreens({ canManageVenue }: VenueAccess): ReactNode {
  return (
    canManageVenue && (
      <>
        <Stack.Screen name="CampaignEditor" component={CampaignEditorScreen} />
        <Stack.Screen name="EligibleGuests" component={EligibleGuestsScreen} />
      </>
    )
  );
}
