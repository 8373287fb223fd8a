import { MAX_MESSAGE_LENGTH, type CampaignFields } from '@floorcall/domain/campaigns/api';
import { campaignFormSchema } from '@floorcall/domain/campaigns/formSchema';
import type { Campaign } from '@floorcall/domain/campaigns/types';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useCommand } from '../../hooks/useCommand';
import { useVenue } from '../../stores/sessionStore';
import { PublicationEditor } from '../engage/PublicationEditor';
import { PublicationFields } from '../engage/PublicationFields';

import { CampaignRuleFields } from './CampaignRuleFields';
import { useCampaignRemoval } from './useCampaignRemoval';

const MESSAGE_FIELD = {
  name: 'message',
  label: 'Message',
  placeholder: 'A thank-you or an invitation, with no money or chips',
  lengthLimit: MAX_MESSAGE_LENGTH,
} as const;

interface CampaignFormProps {
  /** Undefined for a new campaign. */
  campaign: Campaign | undefined;
  defaultValues: CampaignFields;
  onDuplicate: () => void;
}

export function CampaignForm({
  campaign,
  defaultValues,
  onDuplicate,
}: CampaignFormProps): ReactNode {
  const venueId = useVenue().id;
  const createCampaign = useCommand('createCampaign', { errorDisplay: 'inline' });
  const updateCampaign = useCommand('updateCampaign', { errorDisplay: 'inline' });
  const removal = useCampaignRemoval(campaign);
  const form = useForm<CampaignFields>({
    resolver: yupResolver(campaignFormSchema),
    defaultValues,
    mode: 'onChange',
  });
  const rule = useWatch({ control: form.control, name: 'rule' });

  function saveCampaign(fields: CampaignFields, shouldPublish: boolean): Promise<object | null> {
    const input = { venueId, ...fields, shouldPublish };
    return campaign
      ? updateCampaign.execute({ ...input, campaignId: campaign.id })
      : createCampaign.execute(input);
  }

  return (
    <PublicationEditor
      noun="Campaign"
      publication={campaign}
      form={form}
      saving={campaign ? updateCampaign : createCampaign}
      onSave={saveCampaign}
      removal={removal}
      onDuplicate={onDuplicate}
    >
      <PublicationFields titlePlaceholder="e.g. Regulars’ night" bodyField={MESSAGE_FIELD}>
        <CampaignRuleFields
          rule={rule}
          onChange={(nextRule) => form.setValue('rule', nextRule, { shouldDirty: true })}
        />
      </PublicationFields>
    </PublicationEditor>
  );
}
