import { findStaffName } from '@floorcall/domain/activity/names';
import { includesVenue } from '@floorcall/domain/memberships/team';

import type { VenueQuery } from '../pipeline/definitions';

import { loadDirectory } from './activityReads';

/** The people by whom the log can be filtered. Revoked members stay, since their entries do. */
export const getActivityStaff: VenueQuery<'getActivityStaff'> = {
  permission: 'manageVenue',
  async execute(context) {
    const { reader, rootRefs, venue } = context;
    const memberships = await reader.query(
      rootRefs.memberships.where('organizationId', '==', venue.organizationId),
    );
    const userIds = memberships
      .filter((membership) => includesVenue(membership, venue.id))
      .flatMap((membership) => membership.userId ?? []);
    const directory = await loadDirectory(context, { userIds });
    const staff = userIds.flatMap((userId) => {
      const name = findStaffName(directory, userId);
      return name ? { userId, name } : [];
    });
    return { staff: staff.sort((first, second) => first.name.localeCompare(second.name)) };
  },
};
