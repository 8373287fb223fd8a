import { findLinkedInviteCode } from '@floorcall/domain/memberships/invites';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';

import { useOpenInvite } from '../../navigation/inviteDestination';
import { useSessionStore } from '../../stores/sessionStore';

import { usePendingInviteStore } from './pendingInviteStore';

function storeLinkedInvite(url: string | null): void {
  const inviteCode = url && findLinkedInviteCode(url);
  // The lobby board is public, so a link opened there is dropped.
  if (inviteCode && !useSessionStore.getState().isDisplayMode) {
    usePendingInviteStore.setState({ inviteCode });
  }
}

/** Opens AcceptInvite for an invite link, after sign-in if the link came before it. */
export function InviteLinkHandler(): ReactNode {
  const openInvite = useOpenInvite();
  const inviteCode = usePendingInviteStore((state) => state.inviteCode);
  const canOpenInvite = useSessionStore((state) => state.access !== null && !state.isDisplayMode);

  useEffect(() => {
    void getInitialURL().then(storeLinkedInvite);
    const subscription = addEventListener('url', ({ url }) => storeLinkedInvite(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!inviteCode || !canOpenInvite) return;
    usePendingInviteStore.setState({ inviteCode: null });
    openInvite(inviteCode);
  }, [inviteCode, canOpenInvite, openInvite]);

  return null;
}
