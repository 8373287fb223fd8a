import { formatVenueScope } from '@floorcall/domain/memberships/team';
import { ROLE_LABELS, type TeamMember } from '@floorcall/domain/memberships/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useIdentity } from '../../stores/sessionStore';

import { useDutyState } from './useDutyState';
import { useManagedVenues } from './useTeam';

export function MemberRow({ member }: { member: TeamMember }): ReactNode {
  const navigation = useNavigation();
  const isSelf = useIdentity().userId === member.userId;
  const venues = useManagedVenues();
  const duty = useDutyState(member);
  const isDealer = member.role === 'dealer';
  const subtitle = isDealer
    ? duty.description
    : `${ROLE_LABELS[member.role]} · ${formatVenueScope(member, venues)}`;
  const badge = isSelf ? { label: 'You' } : duty.badge;
  return (
    <ListRow
      title={member.displayName}
      subtitle={subtitle}
      leading={<Avatar name={member.displayName} />}
      trailing={badge && <Badge {...badge} />}
      accessibilityLabel={[member.displayName, subtitle, badge?.label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Member', { membershipId: member.membershipId })}
    />
  );
}
