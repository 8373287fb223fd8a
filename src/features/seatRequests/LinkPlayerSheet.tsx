import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { getPlayerName } from '@floorcall/domain/seatRequests/rules';
import type { SeatRequest } from '@floorcall/domain/seatRequests/types';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useConfirm } from '../../hooks/useConfirm';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { GuestSearchResults } from '../guests/GuestSearchResults';
import { RegisterGuestSheet } from '../guests/RegisterGuestSheet';

import { useAcceptRequest } from './useAcceptRequest';

function LinkPlayerForm({ request }: { request: SeatRequest }): ReactNode {
  const requestConfirmation = useConfirm();
  const acceptRequest = useAcceptRequest(request);
  const [query, setQuery] = useState(request.playerName ?? '');
  const [isRegistering, setIsRegistering] = useState(false);
  const playerName = getPlayerName(request);

  async function confirmAndLink(guest: Guest): Promise<void> {
    const guestName = getFullName(guest);
    const isConfirmed = await requestConfirmation({
      title: `Link to ${guestName}?`,
      message: `This player’s account will stand for member #${guest.memberNo} from now on. Make sure it’s the same person: two people can share a name.`,
      confirmLabel: 'Link and accept',
    });
    if (isConfirmed) await acceptRequest.execute(guest.id, guestName);
  }

  if (isRegistering) {
    return (
      <RegisterGuestSheet
        subtitle={`For ${playerName}’s request`}
        initialQuery={query}
        submitLabel="Register and accept"
        isSubmitting={acceptRequest.pendingGuestId !== undefined}
        errorMessage={acceptRequest.errorMessage}
        onCreated={acceptRequest.execute}
        onBack={() => setIsRegistering(false)}
      />
    );
  }

  return (
    <Sheet
      title={`Who is ${playerName}?`}
      subtitle="Link their first request to a guest"
      isTall
      header={<SearchField label="Name or member number" value={query} onChange={setQuery} />}
      footer={
        <>
          <Notice message={acceptRequest.errorMessage} />
          <Button
            label="Register a new guest"
            icon="person-add-outline"
            variant="secondary"
            isDisabled={acceptRequest.isDisabled}
            onPress={() => setIsRegistering(true)}
          />
        </>
      }
    >
      <GuestSearchResults
        query={query}
        pendingGuestId={acceptRequest.pendingGuestId}
        isDisabled={acceptRequest.isDisabled}
        onSelect={confirmAndLink}
      />
      {query.trim() === '' && (
        <EmptyState
          picture="search-outline"
          tone="textSecondary"
          title="Find the guest"
          message="Type their name or member number, or register them if they’re new here."
        />
      )}
    </Sheet>
  );
}

/** Closes by itself once the request is answered or cancelled. */
export function LinkPlayerSheet({ route }: RouteProps<'LinkPlayer'>): ReactNode {
  const request = useSheetSubject(
    useFloorStore((floor) => floor.seatRequests.get(route.params.requestId)),
  );
  return request && <LinkPlayerForm request={request} />;
}
