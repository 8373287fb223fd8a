import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';

import { GuestRow } from './GuestRow';
import { GuestSearchEmptyState, GuestSearchFooter } from './GuestSearchStatus';
import { useGuestSearch } from './useGuestSearch';

interface GuestSearchResultsProps {
  /** Nothing is rendered while it is blank. */
  query: string;
  onSelect: (guest: Guest) => unknown;
  /** The row that shows progress. */
  pendingGuestId?: string | null;
  isDisabled?: boolean;
  /** Offered when no guest matches. */
  emptyAction?: ButtonProps;
}

/** Search results for a Sheet, with their loading, empty, error and offline states. */
export function GuestSearchResults({
  query,
  onSelect,
  pendingGuestId,
  isDisabled,
  emptyAction,
}: GuestSearchResultsProps): ReactNode {
  const search = useGuestSearch(query);
  if (query.trim() === '') return null;
  if (search.guests.length === 0) {
    return <GuestSearchEmptyState search={search} action={emptyAction} />;
  }
  return (
    <>
      <ListGroup>
        {search.guests.map((guest) => (
          <GuestRow
            key={guest.id}
            guest={guest}
            isLoading={guest.id === pendingGuestId}
            isDisabled={isDisabled}
            onPress={() => onSelect(guest)}
          />
        ))}
      </ListGroup>
      <GuestSearchFooter search={search} />
    </>
  );
}
