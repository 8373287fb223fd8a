import { reauthenticationSchema } from '@floorcall/domain/auth/schemas';
import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useServices } from '../../services/services';
import { PasswordField } from '../auth/CredentialFields';
import { SIGN_IN_METHODS } from '../auth/signInMethods';

import { useDeleteAccount, type IdentityProof } from './useDeleteAccount';

function Consequences(): ReactNode {
  return (
    <ListGroup>
      <ListRow
        title="Your details are deleted"
        subtitle="Your name, email, sign-in, devices, invites and privacy requests."
        leading={<IconTile icon="person-remove-outline" tone="danger" />}
      />
      <ListRow
        title="Your access ends now"
        subtitle="You leave every team, and an open shift is clocked off."
        leading={<IconTile icon="lock-closed-outline" tone="danger" />}
      />
      <ListRow
        title="Venues keep their records"
        subtitle="Past shifts and log entries stay, without your name."
        leading={<IconTile icon="time-outline" />}
      />
    </ListGroup>
  );
}

export function DeleteAccountForm({ header }: { header: ReactNode }): ReactNode {
  const { auth, socialSignIn } = useServices();
  const isWritable = useIsWritable();
  const requestConfirmation = useConfirm();
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    resolver: yupResolver(reauthenticationSchema),
    defaultValues: { password: '' },
  });
  const methods = auth.getSignInMethods();
  // Apple is first in `providers`, and only a sign-in with it lets the app revoke its token.
  const provider = socialSignIn.providers.find((candidate) => methods.includes(candidate));
  const isPasswordIncorrect = hasErrorCode(deleteAccount.error, 'passwordIncorrect');

  async function confirmDeletion(proof: IdentityProof): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: 'This can’t be undone. To come back, you’d need a new account and a new invite.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount.execute(proof);
  }

  const submitForm = provider
    ? () => confirmDeletion({ provider })
    : form.handleSubmit(confirmDeletion);

  return (
    <FormScreen
      header={header}
      footer={
        <>
          <Notice message={isPasswordIncorrect ? null : deleteAccount.errorMessage} />
          <Button
            label="Delete my account"
            icon="trash-outline"
            variant="danger"
            isLoading={deleteAccount.isPending}
            isDisabled={!isWritable}
            onPress={submitForm}
          />
        </>
      }
    >
      <Consequences />
      <SectionLabel label="Confirm it’s you" />
      {provider ? (
        <Text color="textSecondary">
          {SIGN_IN_METHODS[provider].label} will ask you to sign in once more.
        </Text>
      ) : (
        <PasswordField
          control={form.control}
          name="password"
          errorMessage={isPasswordIncorrect ? deleteAccount.errorMessage : null}
          enterKeyHint="done"
          onChange={deleteAccount.clearError}
        />
      )}
    </FormScreen>
  );
}
