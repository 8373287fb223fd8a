import { isInRoom } from '@floorcall/domain/attendance/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { formatNumber } from '@floorcall/domain/text/format';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { VenueHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { FloorContent } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useFloorStore } from '../../stores/floorStore';
import { useHasPermission } from '../../stores/sessionStore';

import { CutoffReviewList } from './CutoffReviewList';
import { AllGuestsList, GuestSearchList, RoomGuestsList } from './GuestLists';

type GuestFilter = 'all' | 'inRoom' | 'flagged';

function useFloorGuestCount(isIncluded: (guest: Guest) => boolean): number {
  return useFloorStore((floor) => [...floor.guests.values()].filter(isIncluded).length);
}

function GuestFilterChips({
  filter,
  onChange,
}: {
  filter: GuestFilter;
  onChange: (filter: GuestFilter) => void;
}): ReactNode {
  const inRoomCount = useFloorGuestCount(isInRoom);
  const flaggedCount = useFloorGuestCount((guest) => guest.needsCutoffReview);
  return (
    <ChipRow>
      <Chip label="All" isSelected={filter === 'all'} onPress={() => onChange('all')} />
      <Chip
        label={`In the room · ${formatNumber(inRoomCount)}`}
        isSelected={filter === 'inRoom'}
        onPress={() => onChange('inRoom')}
      />
      <Chip
        label={`Flagged · ${formatNumber(flaggedCount)}`}
        icon={flaggedCount > 0 ? 'flag' : undefined}
        isSelected={filter === 'flagged'}
        onPress={() => onChange('flagged')}
      />
    </ChipRow>
  );
}

export function GuestsScreen(): ReactNode {
  const navigation = useNavigation();
  const isDisabled = !useIsWritable();
  const canImport = useHasPermission('manageVenue');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<GuestFilter>('all');

  function renderList(): ReactNode {
    if (filter === 'flagged') return <CutoffReviewList query={query} />;
    if (filter === 'inRoom')
      return <RoomGuestsList query={query} onShowAll={() => setFilter('all')} />;
    return query.trim() === '' ? <AllGuestsList /> : <GuestSearchList query={query} />;
  }

  const actions = (
    <>
      {canImport && (
        <IconButton
          icon="cloud-upload-outline"
          label="Import guests"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('GuestImport')}
        />
      )}
      <IconButton
        icon="add"
        label="Add guest"
        variant="primary"
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('GuestEditor')}
      />
    </>
  );

  return (
    <Screen header={<VenueHeader title="Guests" actions={actions} />}>
      <SearchField label="Name or member number" value={query} onChange={setQuery} />
      <GuestFilterChips filter={filter} onChange={setFilter} />
      <FloorContent>{renderList()}</FloorContent>
    </Screen>
  );
}
