import { errorMessages } from '@floorcall/domain/errors/errorMessages';
import { findDealerShift } from '@floorcall/domain/floor/selectors';
import { accessFieldsSchema } from '@floorcall/domain/memberships/api';
import { isSameAccessGrant, normalizeAccessGrant } from '@floorcall/domain/memberships/rules';
import { getAccessChangeWarning } from '@floorcall/domain/memberships/team';
import type { AccessGrant, TeamMember } from '@floorcall/domain/memberships/types';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useMembership } from '../../stores/sessionStore';

import { RoleField, VenuesField } from './AccessFields';
import { useManagedVenues, useTeam } from './useTeam';

function MemberAccessForm({ member }: { member: TeamMember }): ReactNode {
  const actor = useMembership();
  const venues = useManagedVenues();
  const closeSheet = useClose();
  const liveShift = useFloorStore((floor) => findDealerShift(floor, member.userId));
  const updateMembership = useCommand('updateMembership', { errorDisplay: 'inline' });
  const { control, handleSubmit } = useForm<AccessGrant>({
    resolver: yupResolver(accessFieldsSchema),
    defaultValues: {
      role: member.role,
      venueIds: member.role === 'owner' ? venues.map((venue) => venue.id) : member.venueIds,
    },
  });
  const role = useController({ control, name: 'role' });
  const venueIds = useController({ control, name: 'venueIds' });
  const grant = { role: role.field.value, venueIds: venueIds.field.value };
  const warning = getAccessChangeWarning(
    { ...member, shiftVenueId: liveShift?.venueId ?? member.shiftVenueId },
    grant,
    member.membershipId === actor.id,
  );

  const submitForm = handleSubmit(async (fields) => {
    const input = { organizationId: actor.organizationId, membershipId: member.membershipId };
    if (!(await updateMembership.execute({ ...input, ...fields }))) return;
    closeSheet();
    showToast({ message: `Access updated for ${member.displayName}` });
  });

  return (
    <Sheet
      title="Role and venues"
      subtitle={member.displayName}
      footer={
        <>
          <Notice
            tone={updateMembership.errorMessage ? 'danger' : 'warning'}
            message={updateMembership.errorMessage ?? warning}
          />
          <Button
            label="Save changes"
            isLoading={updateMembership.isPending}
            isDisabled={
              updateMembership.isDisabled || isSameAccessGrant(member, normalizeAccessGrant(grant))
            }
            onPress={submitForm}
          />
        </>
      }
    >
      <RoleField
        value={grant.role}
        onChange={role.field.onChange}
        lockReason={member.hasOtherVenues ? errorMessages.memberHasOtherVenues : undefined}
      />
      <VenuesField
        grant={grant}
        onChange={venueIds.field.onChange}
        errorMessage={venueIds.fieldState.error?.message}
      />
    </Sheet>
  );
}

export function MemberAccessSheet({ route }: RouteProps<'MemberAccess'>): ReactNode {
  const member = useTeam().data?.members.find(
    ({ membershipId }) => membershipId === route.params.membershipId,
  );
  if (member) return <MemberAccessForm member={member} />;
  return (
    <Sheet title="Role and venues">
      <Notice tone="info" message={errorMessages.memberNotFound} />
    </Sheet>
  );
}
