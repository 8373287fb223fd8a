import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { formatSeat } from '@floorcall/domain/seating/rules';
import { formatGame } from '@floorcall/domain/tables/games';
import { hasArrived } from '@floorcall/domain/waitlist/rules';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet, useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useSeatGuest } from '../seating/useSeatGuest';

import { EntryMoveButtons } from './EntryMoveButtons';
import { EntryStatus } from './EntryStatus';
import {
  useCallEntry,
  useEntryCommand,
  useRemoveEntry,
  useSuggestedSeating,
  type EntryAction,
} from './useEntryActions';

const INLINE_ERRORS = { errorDisplay: 'inline' } as const;

interface EntryActionsProps extends Pick<RouteProps<'WaitlistEntry'>, 'navigation'> {
  entry: WaitlistEntry;
  guest: Guest;
}

function EntryActions({ entry, guest, navigation }: EntryActionsProps): ReactNode {
  const closeSheet = useClose();
  const seating = useSuggestedSeating(entry, guest);
  const seatGuest = useSeatGuest(INLINE_ERRORS);
  const callEntry = useCallEntry(entry, guest, INLINE_ERRORS);
  const removeEntry = useRemoveEntry(entry, guest, INLINE_ERRORS);
  const checkIn = useCommand('checkInGuest', INLINE_ERRORS);
  const cancelCall = useEntryCommand(
    'cancelWaitlistCall',
    entry,
    { message: `Call cancelled. ${guest.firstName} keeps their spot.` },
    INLINE_ERRORS,
  );
  const isCalled = entry.status === 'called';
  const guestId = guest.id;
  const errorMessage = [seatGuest, callEntry, removeEntry, checkIn, cancelCall].find(
    (action) => action.errorMessage,
  )?.errorMessage;

  async function executeAndClose(action: EntryAction): Promise<void> {
    if (await action.execute()) closeSheet();
  }

  async function checkInGuest(): Promise<void> {
    if (!(await checkIn.execute({ venueId: entry.venueId, guestId }))) return;
    closeSheet();
    showToast({ message: `${getFullName(guest)} checked in` });
  }

  return (
    <Sheet
      title={getFullName(guest)}
      subtitle={
        <>
          {`${formatGame(entry)} · `}
          <EntryStatus entry={entry} guest={guest} />
        </>
      }
      footer={errorMessage && <Notice message={errorMessage} />}
    >
      {seating && (
        <Button
          label={`Seat at ${formatSeat({ tableLabel: seating.table.label, seatNo: seating.seatNo })}`}
          onPress={() => seatGuest.execute(seating)}
          {...seatGuest.buttonProps}
        />
      )}
      {!hasArrived(entry) && (
        <Button
          label="Check in"
          icon="log-in-outline"
          onPress={checkInGuest}
          {...checkIn.buttonProps}
        />
      )}
      <ButtonRow>
        <Button
          label={isCalled ? 'Call again' : 'Call'}
          icon="megaphone-outline"
          variant="secondary"
          onPress={() => executeAndClose(callEntry)}
          {...callEntry.buttonProps}
        />
        <Button
          label="Pick seat"
          icon="grid-outline"
          variant="secondary"
          isDisabled={seatGuest.isDisabled}
          onPress={() => navigation.replace('PickSeat', { guestId })}
        />
      </ButtonRow>
      <EntryMoveButtons entry={entry} />
      <ListGroup>
        {isCalled && (
          <ListRow
            title="Cancel the call"
            leading={<IconTile icon="arrow-undo-outline" />}
            hasChevron={false}
            onPress={() => executeAndClose(cancelCall)}
            {...cancelCall.buttonProps}
          />
        )}
        <ListRow
          title="Add to another list"
          leading={<IconTile icon="add" />}
          isDisabled={seatGuest.isDisabled}
          onPress={() => navigation.replace('AddToWaitlist', { guestId })}
        />
        <ListRow
          title="Guest profile"
          leading={<IconTile icon="person-outline" />}
          onPress={() => navigation.replace('GuestProfile', { guestId })}
        />
        <ListRow
          title="Remove from list"
          titleColor="danger"
          leading={<IconTile icon="trash-outline" tone="danger" />}
          hasChevron={false}
          onPress={() => executeAndClose(removeEntry)}
          {...removeEntry.buttonProps}
        />
      </ListGroup>
    </Sheet>
  );
}

/** Closes by itself when the entry leaves the list, on this device or another. */
export function EntryActionsSheet({ navigation, route }: RouteProps<'WaitlistEntry'>): ReactNode {
  const listedGuest = useFloorStore(
    useShallow((floor) => {
      const entry = floor.entries.get(route.params.entryId);
      const guest = entry && floor.guests.get(entry.guestId);
      return entry && guest && { entry, guest };
    }),
  );
  const subject = useSheetSubject(listedGuest);
  return subject && <EntryActions {...subject} navigation={navigation} />;
}
