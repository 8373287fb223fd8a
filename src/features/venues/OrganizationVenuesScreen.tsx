import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Headers';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { NoAccessState } from '../../components/LoadStates';
import { GroupedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/routes';

import { formatTimeZone } from './timeZones';

/** An owner's list of venues to edit. It opens only for an organization that has some. */
export function OrganizationVenuesScreen({
  navigation,
  route,
}: RouteProps<'OrganizationVenues'>): ReactNode {
  const { organizationId } = route.params;
  const organization = useOrganization(organizationId);
  const isDisabled = !useIsWritable();
  return (
    <Screen
      header={<BackHeader title="Edit venues" subtitle={organization.name} />}
      footer={
        <Button
          label="Add a venue"
          icon="add"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('VenueForm', { organizationId })}
        />
      }
    >
      <GroupedList
        items={organization.venues}
        getKey={(venue) => venue.id}
        emptyState={<NoAccessState />}
        renderRow={(venue) => (
          <ListRow
            title={venue.name}
            subtitle={formatTimeZone(venue.timeZone)}
            leading={<IconTile icon="business-outline" />}
            trailing={!venue.active && <Badge tone="warning" label="Deactivated" />}
            onPress={() => navigation.navigate('VenueForm', { organizationId, venueId: venue.id })}
          />
        )}
      />
    </Screen>
  );
}
