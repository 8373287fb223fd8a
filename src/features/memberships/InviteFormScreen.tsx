import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { inviteFieldsSchema } from '@floorcall/domain/memberships/api';
import { includesVenue } from '@floorcall/domain/memberships/team';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { InferType } from 'yup';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RouteProps } from '../../navigation/routes';
import { useVenue } from '../../stores/sessionStore';

import { RoleField, VenuesField } from './AccessFields';
import { setShowsAllVenues } from './teamScopeStore';
import { useReissueInvite } from './useReissueInvite';
import { useOrganizationName } from './useTeam';

export function InviteFormScreen({ navigation }: RouteProps<'InviteForm'>): ReactNode {
  const venue = useVenue();
  const organizationName = useOrganizationName();
  const createInvite = useCommand('createInvite', { errorDisplay: 'inline' });
  const reissue = useReissueInvite({ errorDisplay: 'inline' });
  const { control, formState, handleSubmit } = useForm<InferType<typeof inviteFieldsSchema>>({
    resolver: yupResolver(inviteFieldsSchema),
    defaultValues: { email: '', role: 'dealer', venueIds: [venue.id] },
  });
  const role = useController({ control, name: 'role' });
  const venueIds = useController({ control, name: 'venueIds' });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const isEmailRefused =
    hasErrorCode(createInvite.error, 'inviteeAlreadyMember') ||
    hasErrorCode(createInvite.error, 'inviteeAlreadyInvited');

  const submitForm = handleSubmit(async (fields) => {
    reissue.clearError();
    const result = await createInvite.execute({ organizationId: venue.organizationId, ...fields });
    const inviteCode =
      result && (result.inviteCode ?? (await reissue.requestCode(result.membershipId)));
    if (!inviteCode) return;
    if (!includesVenue(fields, venue.id)) setShowsAllVenues(venue.id, true);
    allowLeaving();
    navigation.replace('InviteCode', { inviteCode, email: fields.email, role: fields.role });
  });

  return (
    <FormScreen
      header={<BackHeader title="Invite someone" subtitle={organizationName} />}
      footer={
        <>
          <Notice
            message={isEmailRefused ? null : (createInvite.errorMessage ?? reissue.errorMessage)}
          />
          <Button
            label="Create invite"
            isDisabled={createInvite.isDisabled}
            isLoading={createInvite.isPending || reissue.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        hint="They sign in with this address to accept."
        errorMessage={isEmailRefused ? createInvite.errorMessage : null}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChange={createInvite.clearError}
      />
      <RoleField value={role.field.value} onChange={role.field.onChange} />
      <VenuesField
        grant={{ role: role.field.value, venueIds: venueIds.field.value }}
        onChange={venueIds.field.onChange}
        errorMessage={venueIds.fieldState.error?.message}
      />
    </FormScreen>
  );
}
