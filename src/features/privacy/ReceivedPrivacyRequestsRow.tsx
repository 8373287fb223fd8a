import type { Organization } from '@floorcall/domain/organizations/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useServerQuery } from '../../hooks/useFetch';

/** An owner's way to an organization's requests, with the number still open. */
export function ReceivedPrivacyRequestsRow({
  organization,
}: {
  organization: Organization;
}): ReactNode {
  const navigation = useNavigation();
  const organizationId = organization.id;
  const { data } = useServerQuery('listReceivedPrivacyRequests', { organizationId });
  const openCount = data?.requests.filter((request) => request.status === 'open').length ?? 0;
  return (
    <ListRow
      title="Privacy inbox"
      subtitle={organization.name}
      leading={<IconTile icon="file-tray-outline" />}
      trailing={openCount > 0 && <Badge label={`${openCount} open`} tone="warning" />}
      onPress={() => navigation.navigate('ReceivedPrivacyRequests', { organizationId })}
    />
  );
}
