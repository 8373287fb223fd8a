import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { LoadingState, NoAccessState } from '../../components/LoadStates';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { createVenueQuery } from '../../services/database';
import { useVenue } from '../../stores/sessionStore';

interface LiveGuest {
  guest: Guest | undefined;
  /** What to render while `guest` is undefined: the loading, offline, no-access or erased state. */
  fallback: ReactNode;
}

/** Follows one guest's document, whether or not they are on the floor. */
export function useLiveGuest(guestId: string, skeleton?: ReactNode): LiveGuest {
  const { status, documents } = useLiveQuery(
    createVenueQuery(useVenue().id, 'guests', { documentId: guestId }),
  );
  const guest = documents.get(guestId);
  if (status === 'denied') return { guest: undefined, fallback: <NoAccessState /> };
  if (status !== 'live') return { guest, fallback: <LoadingState skeleton={skeleton} /> };
  return {
    guest,
    fallback: (
      <EmptyState
        picture="person-remove-outline"
        tone="textSecondary"
        title="This record is gone"
        message="The guest’s personal data was erased. Register them again if they return."
      />
    ),
  };
}
