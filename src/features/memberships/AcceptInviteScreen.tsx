import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { membershipCommandSchemas } from '@floorcall/domain/memberships/api';
import { findLinkedInviteCode, formatInviteCode } from '@floorcall/domain/memberships/invites';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { FormIntroduction } from '../../components/FormIntroduction';
import { FormScreen } from '../../components/FormScreen';
import { BackHeader } from '../../components/Headers';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useAccess, useIdentity } from '../../stores/sessionStore';
import { signOutUser } from '../../stores/signOut';

import { usePendingInviteStore } from './pendingInviteStore';
import { useOpenJoinedOrganization } from './useOpenJoinedOrganization';

function AcceptInviteForm({ linkedCode }: { linkedCode: string }): ReactNode {
  const services = useServices();
  const { email } = useIdentity();
  const { displayName } = useAccess().profile;
  const [membershipId, setMembershipId] = useState<string | null>(null);
  const acceptInvite = useCommand('acceptInvite', { errorDisplay: 'inline' });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(membershipCommandSchemas.acceptInvite),
    defaultValues: { inviteCode: formatInviteCode(linkedCode) },
  });
  const { field, fieldState } = useController({ control, name: 'inviteCode' });
  const switchAccount = useAction(async (inviteCode: string) => {
    await signOutUser(services);
    usePendingInviteStore.setState({ inviteCode });
  });
  useOpenJoinedOrganization(membershipId);

  const submitForm = handleSubmit(async (fields) => {
    const result = await acceptInvite.execute(fields);
    if (result) setMembershipId(result.membershipId);
  });

  function changeCode(text: string): void {
    acceptInvite.clearError();
    field.onChange(findLinkedInviteCode(text) ?? text);
  }

  return (
    <FormScreen
      header={<BackHeader title="Join a team" />}
      footer={
        <Button
          label="Accept invite"
          isDisabled={acceptInvite.isDisabled}
          isLoading={acceptInvite.isPending || membershipId !== null}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        icon="mail-open-outline"
        message={
          linkedCode
            ? 'Your code is filled in. Accept the invite to get access to the venue.'
            : 'Type the code that your manager sent you, or paste the invite link.'
        }
      />
      <TextField
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        value={field.value}
        onChangeText={changeCode}
        onBlur={field.onBlur}
        errorMessage={fieldState.error?.message ?? acceptInvite.errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <SectionLabel label="Joining as" />
      <ListGroup>
        <ListRow title={displayName} subtitle={email} leading={<Avatar name={displayName} />} />
      </ListGroup>
      {hasErrorCode(acceptInvite.error, 'inviteEmailMismatch') && (
        <Button
          label="Use another account"
          variant="secondary"
          isLoading={switchAccount.isPending}
          onPress={() => switchAccount.execute(field.value)}
        />
      )}
    </FormScreen>
  );
}

export function AcceptInviteScreen({ route }: RouteProps<'AcceptInvite'>): ReactNode {
  const linkedCode = route.params?.inviteCode ?? '';
  // The key starts a new form when another link opens while this screen shows.
  return <AcceptInviteForm key={linkedCode} linkedCode={linkedCode} />;
}
