import type { Role } from '@floorcall/domain/memberships/types';
import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';

import { AcceptInviteScreen } from './AcceptInviteScreen';
import { InviteCodeScreen } from './InviteCodeScreen';
import { InviteFormScreen } from './InviteFormScreen';
import { InviteSheet } from './InviteSheet';
import { MemberAccessSheet } from './MemberAccessSheet';
import { MemberScreen } from './MemberScreen';

export type MembershipRouteParams = {
  AcceptInvite: { inviteCode?: string } | undefined;
  InviteForm: undefined;
  /** The only place where a code is shown, since the server stores its hash alone. */
  InviteCode: { inviteCode: string; email: string; role: Role; isReissued?: boolean };
  Invite: { membershipId: string };
  Member: { membershipId: string };
  MemberAccess: { membershipId: string };
};

export function renderInviteScreens(): ReactNode {
  return <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />;
}

export function renderTeamScreens({ canManageVenue }: VenueAccess): ReactNode {
  return (
    canManageVenue && (
      <>
        <Stack.Screen name="InviteForm" component={InviteFormScreen} />
        <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
        <Stack.Screen name="Invite" component={InviteSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="Member" component={MemberScreen} />
        <Stack.Screen name="MemberAccess" component={MemberAccessSheet} options={SHEET_OPTIONS} />
      </>
    )
  );
}
