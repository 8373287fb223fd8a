import type { Role } from '@floorcall/domain/memberships/types';

import type { IconName } from '../../components/Icon';

export const ROLE_DETAILS: Record<Role, { icon: IconName; description: string }> = {
  owner: { icon: 'key-outline', description: 'Everything, in every venue' },
  manager: { icon: 'briefcase-outline', description: 'The floor, team, events and insights' },
  supervisor: { icon: 'grid-outline', description: 'Tables, waitlist, guests and requests' },
  dealer: { icon: 'albums-outline', description: 'Their own table and floor calls' },
};
