import { getAssignableRoles } from '@floorcall/domain/memberships/rules';
import { ROLE_LABELS, type AccessGrant, type Role } from '@floorcall/domain/memberships/types';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/Field';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useMembership } from '../../stores/sessionStore';

import { ROLE_DETAILS } from './roleDetails';
import { useManagedVenues } from './useTeam';

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
  /** Disables the other roles, and says why. */
  lockReason?: string;
}

export function RoleField({ value, onChange, lockReason }: RoleFieldProps): ReactNode {
  const roles = getAssignableRoles(useMembership().role).reverse();
  return (
    <Field label="Role" hint={lockReason}>
      <ListGroup>
        {roles.map((role) => (
          <ListRow
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={ROLE_DETAILS[role].description}
            leading={
              <IconTile
                icon={ROLE_DETAILS[role].icon}
                tone={role === value ? 'accent' : undefined}
              />
            }
            accessibilityLabel={`${ROLE_LABELS[role]}: ${ROLE_DETAILS[role].description}`}
            isSelected={role === value}
            isDisabled={lockReason !== undefined && role !== value}
            onPress={() => onChange(role)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}

interface VenuesFieldProps {
  grant: AccessGrant;
  onChange: (venueIds: string[]) => void;
  errorMessage?: string;
}

export function VenuesField({ grant, onChange, errorMessage }: VenuesFieldProps): ReactNode {
  const venues = useManagedVenues();
  const { role, venueIds } = grant;

  function toggleVenue(venueId: string): void {
    onChange(
      venueIds.includes(venueId) ? venueIds.filter((id) => id !== venueId) : [...venueIds, venueId],
    );
  }

  if (role === 'owner') {
    return (
      <Field label="Venues" hint="An owner has every venue, including ones added later.">
        {null}
      </Field>
    );
  }
  return (
    <Field label="Venues" errorMessage={errorMessage}>
      <ChipRow isWrapped>
        {venues.map((venue) => (
          <Chip
            key={venue.id}
            label={venue.name}
            icon={venueIds.includes(venue.id) ? 'checkmark' : 'add'}
            isMultiSelect
            isSelected={venueIds.includes(venue.id)}
            onPress={() => toggleVenue(venue.id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
