import { venueCommandSchemas } from '@floorcall/domain/venues/api';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormIntroduction } from '../../components/FormIntroduction';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RouteProps } from '../../navigation/routes';

export function CreateOrganizationScreen({
  navigation,
}: RouteProps<'CreateOrganization'>): ReactNode {
  const createOrganization = useCommand('createOrganization', { errorDisplay: 'inline' });
  const form = useForm({
    resolver: yupResolver(venueCommandSchemas.createOrganization),
    defaultValues: { name: '' },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (fields) => {
    const result = await createOrganization.execute(fields);
    if (!result) return;
    allowLeaving();
    navigation.replace('VenueForm', { organizationId: result.organizationId });
  });

  return (
    <FormScreen
      header={<BackHeader title="New organization" />}
      footer={
        <>
          <Notice message={createOrganization.errorMessage} />
          <Button label="Continue" onPress={submitForm} {...createOrganization.buttonProps} />
        </>
      }
    >
      <FormIntroduction
        icon="business-outline"
        message="An organization holds your venues and your staff. You’ll be its owner, and add its first venue next."
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Organization name"
        placeholder="e.g. Harbor Card Rooms"
        autoFocus
        autoCapitalize="words"
        autoComplete="organization"
        textContentType="organizationName"
        enterKeyHint="next"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
