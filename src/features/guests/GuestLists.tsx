import { isInRoom } from '@floorcall/domain/attendance/rules';
import { getActiveRestriction } from '@floorcall/domain/guests/rules';
import { overlayFloorGuest } from '@floorcall/domain/guests/searchResults';
import type { Guest } from '@floorcall/domain/guests/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList, PagedList } from '../../components/PagedList';
import { usePagedDocuments } from '../../hooks/useFetch';
import { useIsWritable } from '../../hooks/useIsWritable';
import { createVenueQuery } from '../../services/database';
import { getServerTime } from '../../stores/clockStore';
import { useIsOffline } from '../../stores/connectionStore';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

import { AttendanceButton } from './AttendanceButton';
import { GuestRow } from './GuestRow';
import { GuestSearchEmptyState, GuestSearchFooter } from './GuestSearchStatus';
import { useFloorGuests } from './useFloorGuests';
import { useGuestSearch } from './useGuestSearch';

const PAGE_SIZE = 30;

function AttendanceRow({ listedGuest }: { listedGuest: Guest }): ReactNode {
  const navigation = useNavigation();
  const floorGuest = useFloorStore((floor) => floor.guests.get(listedGuest.id));
  const guest = overlayFloorGuest(listedGuest, floorGuest);
  const isRestricted = getActiveRestriction(guest, useVenue().timeZone, getServerTime()) !== null;
  return (
    <GuestRow
      guest={guest}
      onPress={() => navigation.navigate('GuestProfile', { guestId: guest.id })}
      // The key keeps a recycled row from showing another guest's progress.
      action={!isRestricted && <AttendanceButton key={guest.id} guest={guest} isCompact />}
    />
  );
}

const ROW_PROPS = {
  getKey: (guest: Guest) => guest.id,
  renderRow: (guest: Guest) => <AttendanceRow listedGuest={guest} />,
};

function useRegisterAction(initialQuery?: string): ButtonProps {
  const navigation = useNavigation();
  return {
    label: 'Register a guest',
    icon: 'person-add-outline',
    isDisabled: !useIsWritable(),
    onPress: () => navigation.navigate('GuestEditor', { initialQuery }),
  };
}

interface RoomGuestsListProps {
  query: string;
  /** Offered when the list is empty. */
  onShowAll?: () => void;
}

export function RoomGuestsList({ query, onShowAll }: RoomGuestsListProps): ReactNode {
  return (
    <GroupedList
      {...ROW_PROPS}
      items={useFloorGuests(isInRoom, query)}
      emptyState={
        <EmptyState
          picture="people-outline"
          tone="textSecondary"
          title={query ? 'No match in the room' : 'Nobody is checked in'}
          message="Find them among all guests and tap Check in."
          action={
            onShowAll && { label: 'Search all guests', variant: 'secondary', onPress: onShowAll }
          }
        />
      }
    />
  );
}

export function GuestSearchList({ query }: { query: string }): ReactNode {
  const search = useGuestSearch(query);
  return (
    <GroupedList
      {...ROW_PROPS}
      items={search.guests}
      footer={<GuestSearchFooter search={search} />}
      emptyState={<GuestSearchEmptyState search={search} action={useRegisterAction(query)} />}
    />
  );
}

export function AllGuestsList(): ReactNode {
  const isOffline = useIsOffline();
  const hasFloorGuests = useFloorStore((floor) => floor.guests.size > 0);
  const registerAction = useRegisterAction();
  const result = usePagedDocuments({
    ...createVenueQuery(useVenue().id, 'guests'),
    orderBy: [
      ['nameKey', 'asc'],
      ['id', 'asc'],
    ],
    limit: PAGE_SIZE,
  });
  if (isOffline && !result.data && hasFloorGuests) return <RoomGuestsList query="" />;
  return (
    <PagedList
      {...ROW_PROPS}
      result={result}
      emptyState={
        <EmptyState
          picture="people-outline"
          title="No guests yet"
          message="Register each guest once. After that, checking in is one tap."
          action={registerAction}
        />
      }
    />
  );
}
