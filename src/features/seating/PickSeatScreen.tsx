import { getFullName } from '@floorcall/domain/guests/rules';
import { formatSeat } from '@floorcall/domain/seating/rules';
import type { ReactNode } from 'react';

import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { MAX_VISIBLE_OPTIONS } from '../../hooks/useOptionSearch';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useLiveGuest } from '../guests/useLiveGuest';

import { DestinationPicker } from './DestinationPicker';

export function PickSeatScreen({ route, navigation }: RouteProps<'PickSeat'>): ReactNode {
  const { guestId, tableId } = route.params;
  const floorGuest = useFloorStore((floor) => floor.guests.get(guestId));
  // The floor store lacks a guest who is not in the room yet.
  const { guest: liveGuest, fallback } = useLiveGuest(guestId);
  const guest = floorGuest ?? liveGuest;
  const hasSearch = useFloorStore((floor) => floor.tables.size > MAX_VISIBLE_OPTIONS);

  return (
    <Screen
      header={
        <BackHeader
          title={guest ? `${guest.seat ? 'Move' : 'Seat'} ${getFullName(guest)}` : 'Pick a seat'}
          subtitle={guest?.seat ? `From ${formatSeat(guest.seat)}` : 'Pick a table and a seat'}
          actions={
            hasSearch && (
              <IconButton
                icon="search-outline"
                label="Find a table"
                onPress={() => navigation.navigate('PickTable', { guestId })}
              />
            )
          }
        />
      }
    >
      {guest ? (
        <DestinationPicker
          guest={guest}
          selectedTableId={tableId}
          onSelect={(table) => navigation.setParams({ tableId: table.id })}
        />
      ) : (
        fallback
      )}
    </Screen>
  );
}
