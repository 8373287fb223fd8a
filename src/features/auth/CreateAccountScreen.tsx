import { newAccountSchema, type NewAccountFields } from '@floorcall/domain/auth/schemas';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormIntroduction } from '../../components/FormIntroduction';
import { FormScreen } from '../../components/FormScreen';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { PendingInviteNotice } from '../memberships/PendingInviteNotice';

import { DisplayNameField } from './CredentialFields';
import { EmailAndPasswordFields } from './EmailAndPasswordFields';

export function CreateAccountScreen({ route }: RouteProps<'CreateAccount'>): ReactNode {
  const { auth, userDocuments } = useServices();
  const form = useForm({
    resolver: yupResolver(newAccountSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  useDiscardGuard(form.formState.isDirty);
  const createAccount = useAction(
    async (fields: NewAccountFields) => userDocuments.saveProfile(await auth.createAccount(fields)),
    { errorDisplay: 'inline' },
  );
  const submitForm = form.handleSubmit(createAccount.execute);

  return (
    <FormScreen
      header={<BackHeader title="Create an account" />}
      footer={
        <>
          <Notice message={createAccount.errorMessage} />
          <Button label="Create account" isLoading={createAccount.isPending} onPress={submitForm} />
        </>
      }
    >
      <PendingInviteNotice />
      <FormIntroduction
        icon="person-add-outline"
        message="Next, you’ll join your team with an invite code or set up your own card room."
      />
      <DisplayNameField
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormProvider {...form}>
        <EmailAndPasswordFields
          emailHint="If you were invited, use the address that got the invite."
          isNewPassword
          onSubmit={submitForm}
        />
      </FormProvider>
    </FormScreen>
  );
}
