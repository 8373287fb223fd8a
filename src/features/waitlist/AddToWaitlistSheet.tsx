import { isInRoom } from '@floorcall/domain/attendance/rules';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { findGuestEntry } from '@floorcall/domain/waitlist/rules';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import type { RouteProps } from '../../navigation/routes';
import { useLiveGuest } from '../guests/useLiveGuest';

import { FindGuestSheet } from './FindGuestSheet';
import { JoinFields } from './JoinFields';
import { useJoinForm } from './useJoinForm';
import { useSelectedList, useWaitlists } from './useWaitlists';

function ChooseListsSheet({ guest }: { guest: Guest }): ReactNode {
  const games = useWaitlists().filter((list) => !findGuestEntry(guest, list));
  const form = useJoinForm(useSelectedList(games));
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
      <JoinFields form={form} games={games} isWrapped allowsCallIn={!isInRoom(guest)} />
    </Sheet>
  );
}

function KnownGuestSheet({ guestId }: { guestId: string }): ReactNode {
  const { guest, fallback } = useLiveGuest(guestId, <ListSkeleton rowCount={2} />);
  return guest ? (
    <ChooseListsSheet guest={guest} />
  ) : (
    <Sheet title="Add to waitlist">{fallback}</Sheet>
  );
}

export function AddToWaitlistSheet({ route }: RouteProps<'AddToWaitlist'>): ReactNode {
  const guestId = route.params?.guestId;
  return guestId ? <KnownGuestSheet guestId={guestId} /> : <FindGuestSheet />;
}
