import { canManageInvite } from '@floorcall/domain/memberships/rules';
import { ROLE_LABELS, type TeamInvite } from '@floorcall/domain/memberships/types';
import { formatRelativeDay } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/useNow';
import { useMembership, useVenue } from '../../stores/sessionStore';

import { insertEmailBreaks } from './emailBreaks';
import { InviteStatusIcon } from './InviteStatusIcon';

interface InviteRowProps {
  invite: TeamInvite;
  resendProps: Pick<ButtonProps, 'onPress' | 'isLoading' | 'isDisabled'>;
}

export function InviteRow({ invite, resendProps }: InviteRowProps): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useVenue();
  const canResend = canManageInvite(useMembership(), invite);
  const invitedDay = useNow((now) => formatRelativeDay(invite.createdAt, now, timeZone));
  const statusText = {
    pending: `invited ${invitedDay}`,
    expired: 'expired',
    unauthorized: 'no longer valid',
  }[invite.status];
  const subtitle = `${ROLE_LABELS[invite.role]} · ${statusText}`;
  return (
    <ListRow
      title={insertEmailBreaks(invite.email)}
      subtitle={subtitle}
      leading={<InviteStatusIcon status={invite.status} />}
      accessibilityLabel={`${invite.email}, ${subtitle}`}
      onPress={() => navigation.navigate('Invite', { membershipId: invite.membershipId })}
      action={
        canResend && (
          <Button
            label="Resend"
            accessibilityLabel={`Resend invite to ${invite.email}`}
            variant="secondary"
            isCompact
            {...resendProps}
          />
        )
      }
    />
  );
}
