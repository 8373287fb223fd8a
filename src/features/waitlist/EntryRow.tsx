import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFloorStore } from '../../stores/floorStore';
import { sizes, spacing } from '../../theme/layout';
import { useSeatGuest } from '../seating/useSeatGuest';

import { EntryStatus } from './EntryStatus';
import { useCallEntry, useSuggestedSeating } from './useEntryActions';

/** Seat for a guest who is next for an open seat or has been called; Call for the others. */
function EntryButton({ entry, guest }: { entry: WaitlistEntry; guest: Guest }): ReactNode {
  const navigation = useNavigation();
  const seating = useSuggestedSeating(entry, guest);
  const seatGuest = useSeatGuest();
  const callEntry = useCallEntry(entry, guest);
  const name = getFullName(guest);
  if (!seating && entry.status === 'waiting') {
    return (
      <Button
        label="Call"
        accessibilityLabel={`Call ${name}`}
        variant="secondary"
        isCompact
        onPress={callEntry.execute}
        {...callEntry.buttonProps}
      />
    );
  }
  return (
    <Button
      label="Seat"
      accessibilityLabel={`Seat ${name}`}
      variant={seating ? 'primary' : 'secondary'}
      isCompact
      onPress={() =>
        seating
          ? seatGuest.execute(seating)
          : navigation.navigate('PickSeat', { guestId: guest.id })
      }
      {...seatGuest.buttonProps}
    />
  );
}

/** Hidden from screen readers, which reorder through the row's actions. */
function DragHandle({ entryId }: { entryId: string }): ReactNode {
  return (
    <Sortable.Handle style={styles.handleSlot}>
      <View aria-hidden testID={`drag-handle-${entryId}`} style={styles.handle}>
        <Icon name="reorder-two-outline" size={22} color="textSecondary" />
      </View>
    </Sortable.Handle>
  );
}

interface EntryRowProps {
  entry: WaitlistEntry;
  index: number;
  /** Only inside SortableEntries. */
  isDraggable?: boolean;
}

export const EntryRow = memo(function EntryRow({
  entry,
  index,
  isDraggable,
}: EntryRowProps): ReactNode {
  const navigation = useNavigation();
  const guest = useFloorStore((floor) => floor.guests.get(entry.guestId));
  return (
    <ListRow
      title={guest ? getFullName(guest) : 'Guest'}
      subtitle={<EntryStatus entry={entry} guest={guest} />}
      leading={
        <Text
          variant="headline"
          color="textSecondary"
          isCentered
          isTabular
          style={isDraggable ? styles.number : styles.matchNumber}
        >
          {index + 1}
        </Text>
      }
      action={
        <>
          {guest && <EntryButton entry={entry} guest={guest} />}
          {isDraggable && <DragHandle entryId={entry.id} />}
        </>
      }
      onPress={() => navigation.navigate('WaitlistEntry', { entryId: entry.id })}
    />
  );
});

const styles = StyleSheet.create({
  number: { minWidth: 20 },
  // Search results mix numbers of one to three digits.
  matchNumber: { minWidth: 40 },
  // The touch target reaches over the row's gap and the card's padding, which leaves room for the name.
  handleSlot: { marginHorizontal: -spacing.sm },
  handle: {
    width: sizes.touchTarget,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
