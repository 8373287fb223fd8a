import { getFloorVenueIds } from '@floorcall/domain/memberships/access';
import type { Venue } from '@floorcall/domain/venues/types';
import type { ReactNode } from 'react';

import { BackHeader } from '../../components/Headers';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useServices } from '../../services/services';
import { saveProfile } from '../../stores/saveProfile';
import { useAccess, useIdentity } from '../../stores/sessionStore';

import { PermissionCard } from './PermissionCard';

function VenueAlertSwitches({ venues }: { venues: Venue[] }): ReactNode {
  const { userDocuments } = useServices();
  const identity = useIdentity();
  const { profile } = useAccess();
  const isWritable = useIsWritable();
  const saveMutedVenues = useAction((mutedVenueIds: string[]) =>
    saveProfile(userDocuments, identity, { mutedVenueIds }),
  );
  const mutedVenueIds = saveMutedVenues.pendingInput ?? profile.mutedVenueIds;

  function setVenueAlerts(venueId: string, isEnabled: boolean): void {
    const otherVenueIds = mutedVenueIds.filter((id) => id !== venueId);
    void saveMutedVenues.execute(isEnabled ? otherVenueIds : [...otherVenueIds, venueId]);
  }

  return (
    <ListGroup>
      {venues.map((venue) => {
        const isEnabled = !mutedVenueIds.includes(venue.id);
        return (
          <ListRow
            key={venue.id}
            title={venue.name}
            subtitle={isEnabled ? 'Alerts on' : 'Muted'}
            leading={<IconTile icon={isEnabled ? 'business-outline' : 'moon-outline'} />}
            action={
              <Switch
                label={`Alerts from ${venue.name}`}
                value={isEnabled}
                isDisabled={!isWritable || saveMutedVenues.isPending}
                onChange={(value) => setVenueAlerts(venue.id, value)}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const access = useAccess();
  const floorVenueIds = getFloorVenueIds(access);
  const floorVenues = access.venues.filter(
    (venue) => venue.active && floorVenueIds.includes(venue.id),
  );
  const isDealer = access.memberships.some((membership) => membership.role === 'dealer');
  return (
    <Screen header={<BackHeader title="Notifications" />}>
      <ScreenScrollView>
        <PermissionCard />
        {floorVenues.length > 0 && (
          <>
            <SectionLabel label="Floor requests" />
            <VenueAlertSwitches venues={floorVenues} />
            <Text variant="caption" color="textSecondary">
              Mute a venue when you’re off duty. Its requests still show while you have it open.
            </Text>
          </>
        )}
        {isDealer && (
          <>
            <SectionLabel label="Dealing" />
            <ListGroup>
              <ListRow
                title="Table assignments"
                subtitle="Sent only while you’re clocked on"
                leading={<IconTile icon="swap-horizontal" />}
              />
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
