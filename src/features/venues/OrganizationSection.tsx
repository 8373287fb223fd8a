import { hasPermission } from '@floorcall/domain/memberships/permissions';
import type { Membership } from '@floorcall/domain/memberships/types';
import type { Venue } from '@floorcall/domain/venues/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useOrganization } from '../../hooks/useOrganization';
import { getTeamDestination, useOpenDestination } from '../../navigation/venueDestination';
import { selectVenue } from '../../stores/sessionStore';

import { OrganizationTotalsCard } from './OrganizationTotalsCard';
import { VenueCard } from './VenueCard';

function NoVenuesState({ membership }: { membership: Membership }): ReactNode {
  const navigation = useNavigation();
  const isDisabled = !useIsWritable();
  const { organizationId, role } = membership;
  if (!hasPermission(role, 'ownOrganization')) {
    return (
      <EmptyState
        picture="business-outline"
        title="No venues yet"
        message="Ask your manager to add you to a venue."
      />
    );
  }
  return (
    <EmptyState
      picture="business-outline"
      title="Add your first venue"
      message="A venue is one card room, with its own tables, guests and staff."
      action={{
        label: 'Add a venue',
        icon: 'add',
        isDisabled,
        onPress: () => navigation.navigate('VenueForm', { organizationId }),
      }}
    />
  );
}

function DeactivatedVenues({ venues }: { venues: Venue[] }): ReactNode {
  return (
    <ListGroup>
      {venues.map((venue) => (
        <ListRow
          key={venue.id}
          title={venue.name}
          subtitle="Its history is kept"
          trailing={<Badge tone="warning" label="Deactivated" />}
          onPress={() => selectVenue(venue.id)}
        />
      ))}
    </ListGroup>
  );
}

/** The venues of one organization, and what the user's role there can do across them. */
export function OrganizationSection({ membership }: { membership: Membership }): ReactNode {
  const navigation = useNavigation();
  const openDestination = useOpenDestination();
  const { organizationId, role } = membership;
  const { venues } = useOrganization(organizationId);
  const [firstVenue] = venues;
  if (!firstVenue) return <NoVenuesState membership={membership} />;

  const activeVenues = venues.filter((venue) => venue.active);
  const inactiveVenues = venues.filter((venue) => !venue.active);
  const canViewInsights = hasPermission(role, 'viewInsights');
  return (
    <>
      {canViewInsights && activeVenues.length > 0 && (
        <OrganizationTotalsCard venueIds={activeVenues.map((venue) => venue.id)} />
      )}
      {activeVenues.map((venue) => (
        <VenueCard key={venue.id} venue={venue} role={role} />
      ))}
      {inactiveVenues.length > 0 && <DeactivatedVenues venues={inactiveVenues} />}
      {canViewInsights && (
        <ListGroup>
          {venues.length > 1 && (
            <ListRow
              title="Compare venues"
              subtitle="Insights across your venues"
              leading={<IconTile icon="stats-chart-outline" tone="info" />}
              onPress={() => navigation.navigate('OrganizationInsights', { organizationId })}
            />
          )}
          <ListRow
            title="Team"
            subtitle="Invite staff and change their access"
            leading={<IconTile icon="people-outline" tone="success" />}
            onPress={() => openDestination(getTeamDestination((activeVenues[0] ?? firstVenue).id))}
          />
          {hasPermission(role, 'ownOrganization') && (
            <ListRow
              title="Edit venues"
              subtitle="Add, rename, deactivate or reactivate"
              leading={<IconTile icon="create-outline" />}
              onPress={() => navigation.navigate('OrganizationVenues', { organizationId })}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
