import { hasPermission } from '@floorcall/domain/memberships/permissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useAccess } from '../../stores/sessionStore';
import { ReceivedPrivacyRequestsRow } from '../privacy/ReceivedPrivacyRequestsRow';

export function OrganizationsSection(): ReactNode {
  const navigation = useNavigation();
  const { memberships, organizations } = useAccess();
  const ownedOrganizations = organizations.filter(({ id }) =>
    memberships.some(
      ({ organizationId, role }) => organizationId === id && hasPermission(role, 'ownOrganization'),
    ),
  );
  return (
    <>
      <SectionLabel label="Organizations" />
      <ListGroup>
        {ownedOrganizations.map((organization) => (
          <ReceivedPrivacyRequestsRow key={organization.id} organization={organization} />
        ))}
        {ownedOrganizations.map(({ id, name }) => (
          <ListRow
            key={id}
            title="Rename organization"
            subtitle={name}
            leading={<IconTile icon="create-outline" />}
            onPress={() => navigation.navigate('RenameOrganization', { organizationId: id, name })}
          />
        ))}
        <ListRow
          title="Join with an invite code"
          leading={<IconTile icon="ticket-outline" />}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
        <ListRow
          title="Create an organization"
          leading={<IconTile icon="add-circle-outline" />}
          onPress={() => navigation.navigate('CreateOrganization')}
        />
        {ownedOrganizations.map(({ id, name }) => (
          <ListRow
            key={id}
            title="Close organization"
            titleColor="danger"
            subtitle={name}
            leading={<IconTile icon="close-circle-outline" tone="danger" />}
            hasChevron={false}
            onPress={() => navigation.navigate('CloseOrganization', { organizationId: id, name })}
          />
        ))}
      </ListGroup>
    </>
  );
}
