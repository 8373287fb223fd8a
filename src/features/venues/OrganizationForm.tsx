import { organizationFieldsSchema } from '@floorcall/domain/venues/api';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormIntroduction } from '../../components/FormIntroduction';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import type { Command } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

interface OrganizationFormProps<Result> {
  title: string;
  introduction: string;
  initialName?: string;
  submitLabel: string;
  command: Pick<Command<'createOrganization'>, 'buttonProps' | 'errorMessage'>;
  /** Resolves to null if the command failed. */
  saveName: (name: string) => Promise<Result | null>;
  onSaved: (result: Result) => void;
}

export function OrganizationForm<Result>({
  title,
  introduction,
  initialName = '',
  submitLabel,
  command,
  saveName,
  onSaved,
}: OrganizationFormProps<Result>): ReactNode {
  const form = useForm({
    resolver: yupResolver(organizationFieldsSchema),
    defaultValues: { name: initialName },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async ({ name }) => {
    const result = await saveName(name);
    if (!result) return;
    allowLeaving();
    onSaved(result);
  });

  return (
    <FormScreen
      header={<BackHeader title={title} />}
      footer={
        <>
          <Notice message={command.errorMessage} />
          <Button label={submitLabel} onPress={submitForm} {...command.buttonProps} />
        </>
      }
    >
      <FormIntroduction icon="business-outline" message={introduction} />
      <FormTextField
        control={form.control}
        name="name"
        label="Organization name"
        placeholder="e.g. Harbor Card Rooms"
        autoFocus
        autoCapitalize="words"
        autoComplete="organization"
        textContentType="organizationName"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
