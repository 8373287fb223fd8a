import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useClose } from '../../components/Sheet';
import {
  selectCurrentVenue,
  useAccess,
  useHasPermission,
  useSessionStore,
} from '../../stores/sessionStore';
import { useShareVenueId } from '../venues/useShareVenueId';
import { VenueList } from '../venues/VenueList';

/** More venues than this would push the account's rows off the screen. */
const MAX_LISTED_VENUES = 4;

export function VenueSection(): ReactNode {
  const navigation = useNavigation();
  const closeSettings = useClose();
  const venueCount = useAccess().venues.length;
  const currentVenue = useSessionStore(selectCurrentVenue);
  const canManageVenue = useHasPermission('manageVenue');
  const canOperateFloor = useHasPermission('operateFloor');
  const shareVenueId = useShareVenueId();

  /** A manager shares the id from House settings, which a supervisor cannot open. */
  function renderCurrentVenueRow(): ReactNode {
    if (!currentVenue || !canOperateFloor) return null;
    return canManageVenue ? (
      <ListRow
        title="House settings"
        subtitle="Timers, minimum age, player app"
        leading={<IconTile icon="options-outline" />}
        onPress={() => navigation.navigate('VenueSettings')}
      />
    ) : (
      <ListRow
        title="Share venue ID"
        subtitle="Lets a guest find you in the player app"
        leading={<IconTile icon="share-outline" />}
        hasChevron={false}
        onPress={() => shareVenueId.execute(currentVenue)}
      />
    );
  }

  if (venueCount > 0 && venueCount <= MAX_LISTED_VENUES) {
    return (
      <>
        <SectionLabel label="Venue" />
        <VenueList onSelect={closeSettings}>{renderCurrentVenueRow()}</VenueList>
      </>
    );
  }
  // Without an open venue, the screen under Settings already lists them all.
  if (!currentVenue) return null;
  return (
    <>
      <SectionLabel label="Venue" />
      <ListGroup>
        <ListRow
          title={currentVenue.name}
          subtitle={`Switch between ${venueCount} venues`}
          leading={<IconTile icon="business" tone="accent" />}
          onPress={() => navigation.navigate('VenueSwitcher')}
        />
        {renderCurrentVenueRow()}
      </ListGroup>
    </>
  );
}
