import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';

import { usePendingInviteStore } from './pendingInviteStore';

/** Tells a signed-out person who opened an invite link what to do first. */
export function PendingInviteNotice(): ReactNode {
  const hasInvite = usePendingInviteStore((state) => state.inviteCode !== null);
  return (
    hasInvite && (
      <Notice
        tone="info"
        icon="mail-open"
        title="You have an invite"
        message="Sign in or create an account with the email address it was sent to."
      />
    )
  );
}
