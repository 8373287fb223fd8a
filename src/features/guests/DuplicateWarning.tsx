import { getNameKey, getPhoneKey } from '@floorcall/domain/guests/search';
import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFetch } from '../../hooks/useFetch';
import { createVenueQuery } from '../../services/database';
import { useServices } from '../../services/services';
import { useVenue } from '../../stores/sessionStore';

import { GuestRow } from './GuestRow';
import type { GuestForm } from './useGuestForm';

const MAX_DUPLICATES_PER_FIELD = 3;

function useGuestsByKey(field: 'nameKey' | 'phoneKey', key: string | null): Guest[] {
  const { database } = useServices();
  const debouncedKey = useDebouncedValue(key);
  const query = createVenueQuery(useVenue().id, 'guests', {
    filters: [[field, '==', debouncedKey]],
    limit: MAX_DUPLICATES_PER_FIELD,
  });
  const { data = [] } = useFetch(['duplicateGuests', query], () => database.fetch(query), {
    isEnabled: Boolean(debouncedKey),
  });
  return data.filter((guest) => guest[field] === key);
}

interface DuplicateWarningProps {
  form: GuestForm;
  /** The guest being edited. */
  excludedGuestId?: string;
  onSelect?: (guest: Guest) => unknown;
}

/** Lists the guests who have the form's name or phone. It never blocks saving. */
export function DuplicateWarning({
  form,
  excludedGuestId,
  onSelect,
}: DuplicateWarningProps): ReactNode {
  const [firstName, lastName, phone] = useWatch({
    control: form.control,
    name: ['firstName', 'lastName', 'phone'],
  });
  const nameKey = firstName && lastName ? getNameKey({ firstName, lastName }) : null;
  const nameMatches = useGuestsByKey('nameKey', nameKey);
  const phoneMatches = useGuestsByKey('phoneKey', getPhoneKey(phone ?? null));
  const guests = [
    ...nameMatches,
    ...phoneMatches.filter((guest) => !nameMatches.some(({ id }) => id === guest.id)),
  ].filter((guest) => guest.id !== excludedGuestId);
  if (guests.length === 0) return null;

  const fieldName = guests.some((guest) => guest.nameKey === nameKey) ? 'name' : 'phone number';
  const advice = onSelect ? 'If it’s the same person, tap them instead.' : 'Check before you save.';
  return (
    <>
      <Notice
        tone="warning"
        icon="people"
        title="Possible duplicate"
        message={`This ${fieldName} is already registered. ${advice}`}
      />
      <ListGroup>
        {guests.map((guest) => (
          <GuestRow key={guest.id} guest={guest} onPress={onSelect && (() => onSelect(guest))} />
        ))}
      </ListGroup>
    </>
  );
}
