import { newAccountSchema, type NewAccountFields } from '@floorcall/domain/auth/schemas';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { PendingInviteNotice } from '../memberships/PendingInviteNotice';

import { DisplayNameField, EmailField, PasswordField } from './CredentialFields';

export function CreateAccountScreen({ route }: RouteProps<'CreateAccount'>): ReactNode {
  const { auth, userDocuments } = useServices();
  const form = useForm({
    resolver: yupResolver(newAccountSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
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
      <Text color="textSecondary">
        Next, you’ll join your team with an invite code or set up your own card room.
      </Text>
      <DisplayNameField
        control={form.control}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        hint="If you were invited, use the address that got the invite."
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
