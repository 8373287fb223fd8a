import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useClose } from '../../components/Sheet';
import { useIsWritable } from '../../hooks/useIsWritable';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useHasPermission } from '../../stores/sessionStore';
import { GuestPrivacyActions } from '../privacy/GuestPrivacyActions';

import { GuestDetails, PrivateNote } from './GuestDetails';
import { GuestFloorActions } from './GuestFloorActions';
import { GuestProfileSkeleton } from './GuestSkeletons';
import { GuestSummaryCard } from './GuestSummaryCard';
import { RestrictionActions } from './RestrictionActions';
import { useLiveGuest } from './useLiveGuest';
import { RecentVisits } from './VisitHistory';

export function GuestProfileScreen({ route }: RouteProps<'GuestProfile'>): ReactNode {
  const { guestId } = route.params;
  const navigation = useNavigation();
  const closeScreen = useClose();
  const isDisabled = !useIsWritable();
  const canManageVenue = useHasPermission('manageVenue');
  const { guest: liveGuest, fallback } = useLiveGuest(guestId, <GuestProfileSkeleton />);
  // The floor's copy opens at once, and is all there is offline.
  const floorGuest = useFloorStore((floor) => floor.guests.get(guestId));
  const guest = liveGuest ?? floorGuest;

  const editButton = guest && (
    <IconButton
      icon="create-outline"
      label="Edit guest"
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('GuestEditor', { guestId })}
    />
  );

  return (
    <Screen header={<BackHeader title="Guest" actions={editButton} />}>
      {guest ? (
        <ScreenScrollView>
          <GuestSummaryCard guest={guest} />
          <GuestFloorActions guest={guest} />
          <PrivateNote guest={guest} />
          <GuestDetails guest={guest} />
          <RecentVisits guestId={guestId} />
          <RestrictionActions guest={guest} />
          {canManageVenue && <GuestPrivacyActions guest={guest} onErased={closeScreen} />}
        </ScreenScrollView>
      ) : (
        fallback
      )}
    </Screen>
  );
}
