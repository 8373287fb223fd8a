import type { Floor } from '@floorcall/domain/floor/types';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { useFloorStore } from '../../stores/floorStore';
import { GuestRow } from '../guests/GuestRow';
import { GuestSearchResults } from '../guests/GuestSearchResults';
import { RegisterGuestSheet } from '../guests/RegisterGuestSheet';

import { JoinFields } from './JoinFields';
import { useJoinForm } from './useJoinForm';
import { useSelectedList, useWaitlists } from './useWaitlists';

const MAX_IDLE_GUESTS = 5;

/** Guests who are checked in and neither seated nor listed, the latest arrival first. */
function selectIdleGuests(floor: Floor): Guest[] {
  return [...floor.guests.values()]
    .filter((guest) => !guest.seat && guest.activeEntries.length === 0)
    .sort((first, second) => (second.lastVisitAt ?? 0) - (first.lastVisitAt ?? 0))
    .slice(0, MAX_IDLE_GUESTS);
}

/** A tap on a guest adds them to the chosen lists, which start as the one that the tab shows. */
export function FindGuestSheet(): ReactNode {
  const lists = useWaitlists();
  const selectedList = useSelectedList(lists);
  const form = useJoinForm(selectedList);
  const idleGuests = useFloorStore(useShallow(selectIdleGuests));
  const [query, setQuery] = useState('');
  const [isRegistering, setIsRegistering] = useState(false);
  const { command } = form;
  const isDisabled = command.isDisabled || !form.hasChosenList;
  const games = selectedList
    ? [selectedList, ...lists.filter((list) => list !== selectedList)]
    : [];

  function addGuest(guest: Guest): Promise<void> {
    return form.addGuest(guest.id, getFullName(guest));
  }

  function changeQuery(text: string): void {
    command.clearError();
    form.collapseNewList();
    setQuery(text);
  }

  function changeMode(nextIsRegistering: boolean): void {
    command.clearError();
    form.collapseNewList();
    setIsRegistering(nextIsRegistering);
  }

  if (isRegistering) {
    return (
      <RegisterGuestSheet
        subtitle="For the waitlist"
        initialQuery={query}
        submitLabel="Register and add"
        isSubmitting={command.isPending}
        errorMessage={command.errorMessage}
        onCreated={form.addGuest}
        onBack={() => changeMode(false)}
      >
        <JoinFields form={form} games={games} />
      </RegisterGuestSheet>
    );
  }

  return (
    <Sheet
      title="Add to waitlist"
      subtitle="Choose the lists, then tap a guest"
      isTall
      header={
        <SearchField
          label="Name or member number"
          value={query}
          onChange={changeQuery}
          autoFocus={selectedList !== undefined}
        />
      }
      footer={
        <>
          <Notice message={command.errorMessage} />
          <Button
            label="Register a new guest"
            icon="person-add-outline"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => changeMode(true)}
          />
        </>
      }
    >
      <JoinFields form={form} games={games} />
      <GuestSearchResults
        query={query}
        pendingGuestId={command.pendingInput?.guestId}
        isDisabled={isDisabled}
        onSelect={addGuest}
      />
      {query.trim() === '' && idleGuests.length === 0 && !form.options.hasNewList && (
        <EmptyState
          picture="search-outline"
          tone="textSecondary"
          title="Find the guest"
          message="Type a name or member number. A guest who is in the room is checked in too."
        />
      )}
      {query.trim() === '' && idleGuests.length > 0 && (
        <>
          <SectionLabel label="Checked in, not playing" />
          <ListGroup>
            {idleGuests.map((guest) => (
              <GuestRow
                key={guest.id}
                guest={guest}
                isLoading={guest.id === command.pendingInput?.guestId}
                isDisabled={isDisabled}
                onPress={() => addGuest(guest)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
