import { findVenueMembership, type Access } from '../memberships/access';
import { hasPermission, type MemberPermission } from '../memberships/permissions';
import type { Venue } from '../venues/types';

import type { PushData } from './types';

/** The other screens belong to the companion player app. */
const PERMISSIONS_BY_SCREEN: Partial<Record<PushData['screen'], MemberPermission>> = {
  Requests: 'operateFloor',
  DealerHome: 'deal',
};

/** The venue that a notification is about, if the user may still open its screen there. */
export function findPushVenue(access: Access, data: PushData): Venue | undefined {
  const venue = access.venues.find(({ id }) => id === data.venueId);
  const membership = venue && findVenueMembership(access, venue);
  const permission = PERMISSIONS_BY_SCREEN[data.screen];
  return membership && permission && hasPermission(membership.role, permission) ? venue : undefined;
}
