import { ACTIVITY_KIND_LABELS, ACTIVITY_KINDS } from '@floorcall/domain/activity/rules';
import { getFullName } from '@floorcall/domain/guests/rules';
import { sortTables } from '@floorcall/domain/tables/rules';
import { useState, type ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Chip, ChipRow } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { FetchedContent } from '../../components/LoadStates';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useServerQuery } from '../../hooks/useFetch';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';
import { GuestSearchResults } from '../guests/GuestSearchResults';

import { KIND_ICONS } from './ActivityRow';
import type { FilterChoice } from './filterChoices';

interface OptionsProps {
  selectedValue: string | undefined;
  onSelect: (choice: FilterChoice) => void;
}

export function KindOptions({ selectedValue, onSelect }: OptionsProps): ReactNode {
  return (
    <ListGroup>
      {ACTIVITY_KINDS.map((kind) => (
        <ListRow
          key={kind}
          title={ACTIVITY_KIND_LABELS[kind]}
          accessibilityLabel={ACTIVITY_KIND_LABELS[kind]}
          leading={<IconTile {...KIND_ICONS[kind]} />}
          isSelected={kind === selectedValue}
          onPress={() => onSelect({ value: kind, label: ACTIVITY_KIND_LABELS[kind] })}
        />
      ))}
    </ListGroup>
  );
}

export function StaffOptions({ selectedValue, onSelect }: OptionsProps): ReactNode {
  const result = useServerQuery('getActivityStaff', { venueId: useVenue().id });
  return (
    <FetchedContent result={result}>
      {({ staff }) => (
        <ListGroup>
          {staff.map(({ userId, name }) => (
            <ListRow
              key={userId}
              title={name}
              accessibilityLabel={name}
              leading={<Avatar name={name} />}
              isSelected={userId === selectedValue}
              onPress={() => onSelect({ value: userId, label: name })}
            />
          ))}
        </ListGroup>
      )}
    </FetchedContent>
  );
}

export function GuestOptions({ onSelect }: OptionsProps): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label="Name or member number" value={query} onChange={setQuery} autoFocus />
      {query.trim() === '' && (
        <Text color="textSecondary" isCentered>
          Find a guest to see everything logged about them.
        </Text>
      )}
      <GuestSearchResults
        query={query}
        onSelect={(guest) => onSelect({ value: guest.id, label: getFullName(guest) })}
      />
    </>
  );
}

export function TableOptions({ selectedValue, onSelect }: OptionsProps): ReactNode {
  const tables = useFloorStore((floor) => floor.tables);
  if (tables.size === 0) return <Text color="textSecondary">This venue has no tables yet.</Text>;
  return (
    <ChipRow isWrapped>
      {sortTables(tables.values()).map(({ id, label }) => (
        <Chip
          key={id}
          label={label}
          isSelected={id === selectedValue}
          onPress={() => onSelect({ value: id, label })}
        />
      ))}
    </ChipRow>
  );
}
