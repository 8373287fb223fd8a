import { passwordChangeSchema, type PasswordChangeFields } from '@floorcall/domain/auth/schemas';
import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormIntroduction } from '../../components/FormIntroduction';
import { FormScreen } from '../../components/FormScreen';
import { playHaptic } from '../../components/haptics';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useServices } from '../../services/services';
import { PasswordField } from '../auth/CredentialFields';

export function ChangePasswordScreen(): ReactNode {
  const { auth } = useServices();
  const closeScreen = useClose();
  const isWritable = useIsWritable();
  const form = useForm({
    resolver: yupResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const changePassword = useAction(
    async ({ currentPassword, newPassword }: PasswordChangeFields) => {
      await auth.reauthenticateWithPassword(currentPassword);
      await auth.updatePassword(newPassword);
      playHaptic('success');
      allowLeaving();
      closeScreen();
      showToast({ message: 'Password changed' });
    },
    { errorDisplay: 'inline' },
  );
  const isPasswordIncorrect = hasErrorCode(changePassword.error, 'passwordIncorrect');
  const submitForm = form.handleSubmit(changePassword.execute);

  return (
    <FormScreen
      header={<BackHeader title="Change password" />}
      footer={
        <>
          <Notice message={isPasswordIncorrect ? null : changePassword.errorMessage} />
          <Button
            label="Save password"
            isLoading={changePassword.isPending}
            isDisabled={!isWritable}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormIntroduction
        icon="key-outline"
        message="After the change, your other devices are signed out within an hour."
      />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        errorMessage={isPasswordIncorrect ? changePassword.errorMessage : null}
        onChange={changePassword.clearError}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
