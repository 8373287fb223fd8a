import { guestErrorMessages } from '@floorcall/domain/guests/errors';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { findGuestEntry, isGuestInRoom } from '@floorcall/domain/waitlist/rules';
import type { ReactNode } from 'react';

import { FindGuestSheet } from './FindGuestSheet';
import { JoinFields } from './JoinFields';
import { useJoinForm } from './useJoinForm';
import { useWaitlists } from './useWaitlists';
import { Button } from '../../components/Button';
import { FetchedContent } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import { useFetch } from '../../hooks/useFetch';
import type { RouteProps } from '../../navigation/routes';
import { createVenueQuery } from '../../services/database';
import { useServices } from '../../services/services';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

function ChooseListsSheet({ guest }: { guest: Guest }): ReactNode {
  const games = useWaitlists().filter((list) => !findGuestEntry(guest, list));
  const form = useJoinForm(games[0]);
  const name = getFullName(guest);
  return (
    <Sheet
      title="Add to waitlist"
      subtitle={name}
      footer={
        <>
          <Notice message={form.command.errorMessage} />
          <Button
            label="Add to list"
            isLoading={form.command.isPending}
            isDisabled={form.command.isDisabled || !form.hasChosenList}
            onPress={() => form.addGuest(guest.id, name)}
          />
        </>
      }
    >
      <JoinFields form={form} games={games} allowsCallIn={!isGuestInRoom(guest)} />
    </Sheet>
  );
}

/** The floor store holds only guests who are checked in, seated or listed; the rest are fetched. */
function KnownGuestSheet({ guestId }: { guestId: string }): ReactNode {
  const { database } = useServices();
  const floorGuest = useFloorStore((floor) => floor.guests.get(guestId));
  const query = createVenueQuery(useVenue().id, 'guests', { documentId: guestId });
  const result = useFetch(['documents', query], () => database.fetch(query), {
    isEnabled: !floorGuest,
  });
  const guest = floorGuest ?? result.data?.[0];
  if (guest) return <ChooseListsSheet guest={guest} />;
  return (
    <Sheet title="Add to waitlist">
      <FetchedContent result={result} skeleton={<ListSkeleton rowCount={2} />}>
        {() => <Notice message={guestErrorMessages.guestNotFound} />}
      </FetchedContent>
    </Sheet>
  );
}

export function AddToWaitlistSheet({ route }: RouteProps<'AddToWaitlist'>): ReactNode {
  const guestId = route.params?.guestId;
  return guestId ? <KnownGuestSheet guestId={guestId} /> : <FindGuestSheet />;
}
