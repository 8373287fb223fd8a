import { getStartVenueId } from '@floorcall/domain/memberships/access';
import { formatRoleWithArticle } from '@floorcall/domain/memberships/invites';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { showToast } from '../../components/toast';
import { selectVenue, useAccess } from '../../stores/sessionStore';

/** Goes to the start screen of the Membership `membershipId`, once the session has received it. */
export function useOpenJoinedOrganization(membershipId: string | null): void {
  const navigation = useNavigation();
  const access = useAccess();
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    const membership = access.memberships.find(({ id }) => id === membershipId);
    const organization = access.organizations.find(({ id }) => id === membership?.organizationId);
    if (!membership || !organization || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    const venues = access.venues.filter(({ organizationId }) => organizationId === organization.id);
    navigation.dispatch(StackActions.popToTop());
    selectVenue(getStartVenueId({ ...access, venues }, null));
    showToast({
      message: `You joined ${organization.name} as ${formatRoleWithArticle(membership.role)}`,
    });
  }, [access, membershipId, navigation]);
}
