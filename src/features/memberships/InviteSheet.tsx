import { errorMessages } from '@floorcall/domain/errors/errorMessages';
import { canManageInvite } from '@floorcall/domain/memberships/rules';
import type { TeamInvite } from '@floorcall/domain/memberships/types';
import { formatZonedTime } from '@floorcall/domain/time/calendar';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import type { RouteProps } from '../../navigation/routes';
import { useMembership, useVenue } from '../../stores/sessionStore';

import { AccessRows } from './AccessRows';
import { insertEmailBreaks } from './emailBreaks';
import { InviteStatusIcon } from './InviteStatusIcon';
import { useReissueInvite } from './useReissueInvite';
import { useTeam } from './useTeam';

function describeInviteStatus({ status, expiresAt }: TeamInvite, timeZone: string): string {
  if (status === 'unauthorized')
    return 'No longer valid: its sender can’t give this access any more';
  const expiry = formatZonedTime(expiresAt, timeZone, "EEE, MMM d 'at' h:mm a");
  return status === 'expired' ? `Expired ${expiry}` : `Expires ${expiry}`;
}

export function InviteSheet({ navigation, route }: RouteProps<'Invite'>): ReactNode {
  const { membershipId } = route.params;
  const { organizationId, timeZone } = useVenue();
  const actor = useMembership();
  const closeSheet = useClose();
  const requestConfirmation = useConfirm();
  const invite = useTeam().data?.invites.find((entry) => entry.membershipId === membershipId);
  const reissue = useReissueInvite({ errorDisplay: 'inline' });
  const cancelInvite = useCommand('cancelInvite', { errorDisplay: 'inline' });

  async function resendInvite({ email, role }: TeamInvite): Promise<void> {
    cancelInvite.clearError();
    const inviteCode = await reissue.requestCode(membershipId);
    if (inviteCode) navigation.replace('InviteCode', { inviteCode, email, role, isReissued: true });
  }

  async function confirmCancellation({ email }: TeamInvite): Promise<void> {
    reissue.clearError();
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this invite?',
      message: `The code for ${email} stops working. You can invite them again later.`,
      confirmLabel: 'Cancel invite',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed || !(await cancelInvite.execute({ organizationId, membershipId }))) return;
    closeSheet();
    showToast({ message: 'Invite cancelled' });
  }

  if (!invite) {
    return (
      <Sheet title="Invite">
        <Notice tone="info" message={errorMessages.inviteNotPending} />
      </Sheet>
    );
  }
  const canManage = canManageInvite(actor, invite);
  return (
    <Sheet
      title="Invite"
      footer={
        canManage && (
          <>
            <Notice message={reissue.errorMessage ?? cancelInvite.errorMessage} />
            <Button
              label="Resend with a new code"
              onPress={() => resendInvite(invite)}
              {...reissue.buttonProps}
            />
            <Button
              label="Cancel invite"
              variant="danger"
              onPress={() => confirmCancellation(invite)}
              {...cancelInvite.buttonProps}
            />
          </>
        )
      }
    >
      <ListGroup>
        <ListRow
          title={insertEmailBreaks(invite.email)}
          subtitle={describeInviteStatus(invite, timeZone)}
          leading={<InviteStatusIcon status={invite.status} />}
        />
      </ListGroup>
      <AccessRows entry={invite} />
      <Text variant="caption" color="textSecondary">
        {canManage
          ? 'Resending stops the code that was already sent.'
          : 'Ask an owner to resend or cancel this invite.'}
      </Text>
    </Sheet>
  );
}
