import type { TeamInvite } from '@floorcall/domain/memberships/types';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';

export function InviteStatusIcon({ status }: Pick<TeamInvite, 'status'>): ReactNode {
  return status === 'pending' ? (
    <IconTile icon="mail-outline" tone="info" />
  ) : (
    <IconTile icon="hourglass-outline" tone="warning" />
  );
}
