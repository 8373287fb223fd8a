import { MAX_MESSAGE_LENGTH, type CampaignFields } from '@floorcall/domain/campaigns/api';
import { campaignFormSchema } from '@floorcall/domain/campaigns/formSchema';
import type { Campaign } from '@floorcall/domain/campaigns/types';
import { MAX_TITLE_LENGTH } from '@floorcall/domain/engage/schemas';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';
import { useCommand } from '../../hooks/useCommand';
import { useVenue } from '../../stores/sessionStore';
import { PublicationEditor, type SaveRequest } from '../engage/PublicationEditor';
import { PublicationPreview } from '../engage/PublicationPreview';
import { ScheduleFields } from '../engage/ScheduleFields';
import { useScheduleField } from '../engage/useScheduleField';

import { CampaignRuleFields } from './CampaignRuleFields';
import { useCampaignRemoval } from './useCampaignRemoval';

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
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: yupResolver(campaignFormSchema),
    defaultValues,
    mode: 'onChange',
  });
  const [title, message, rule] = useWatch({ control, name: ['title', 'message', 'rule'] });
  const scheduleField = useScheduleField(control);

  function saveCampaign({ shouldPublish, onSaved }: SaveRequest): Promise<void> {
    return handleSubmit(async (fields) => {
      const input = { venueId, ...fields, shouldPublish };
      const result = await (campaign
        ? updateCampaign.execute({ ...input, campaignId: campaign.id })
        : createCampaign.execute(input));
      if (result) onSaved();
    })();
  }

  return (
    <PublicationEditor
      noun="Campaign"
      publication={campaign}
      hasChanges={formState.isDirty}
      saving={campaign ? updateCampaign : createCampaign}
      onSave={saveCampaign}
      removal={removal}
      onDuplicate={onDuplicate}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Regulars’ night"
        lengthLimit={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('message')}
      />
      <FormTextField
        control={control}
        name="message"
        label="Message"
        placeholder="A thank-you or an invitation, with no money or chips"
        lengthLimit={MAX_MESSAGE_LENGTH}
        multiline
      />
      <CampaignRuleFields
        rule={rule}
        onChange={(nextRule) => setValue('rule', nextRule, { shouldDirty: true })}
      />
      <ScheduleFields {...scheduleField} />
      <PublicationPreview title={title} body={message} schedule={scheduleField.schedule} />
    </PublicationEditor>
  );
}
