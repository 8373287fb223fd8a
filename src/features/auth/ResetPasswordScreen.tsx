import { passwordResetSchema } from '@floorcall/domain/auth/schemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormIntroduction } from '../../components/FormIntroduction';
import { FormScreen } from '../../components/FormScreen';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useClose } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';

import { EmailField } from './CredentialFields';

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>): ReactNode {
  const { auth } = useServices();
  const closeScreen = useClose();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: yupResolver(passwordResetSchema),
    defaultValues: { email: route.params.email },
  });
  const sendReset = useAction(
    async ({ email }: { email: string }) => {
      await auth.sendPasswordReset(email);
      setRecipient(email);
    },
    { errorDisplay: 'inline' },
  );
  const submitForm = form.handleSubmit(sendReset.execute);
  const header = <BackHeader title="Reset password" />;

  if (recipient) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button label="Back to sign-in" onPress={closeScreen} />
            <Button
              label="No email? Try again"
              variant="plain"
              onPress={() => setRecipient(null)}
            />
          </>
        }
      >
        <ScreenScrollView>
          <EmptyState
            picture="mail-open-outline"
            title="Check your email"
            message={`If ${recipient} has an account, a reset link is on its way. Look in your spam folder too.`}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <FormScreen
      header={header}
      footer={
        <>
          <Notice message={sendReset.errorMessage} />
          <Button label="Send reset link" isLoading={sendReset.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormIntroduction
        icon="key-outline"
        message="Enter the email you sign in with. We’ll send you a link to choose a new password."
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
