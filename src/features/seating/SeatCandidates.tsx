import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { getListEntries } from '@floorcall/domain/waitlist/rules';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useFloorStore } from '../../stores/floorStore';

import { EntryWaitText } from './EntryWaitText';
import { selectSuggestions } from './suggestionSelectors';

/** A guest further down a long list is quicker to find by search. */
const MAX_VISIBLE_ENTRIES = 25;

interface SeatCandidatesProps {
  table: Table;
  pendingGuestId: string | undefined;
  isDisabled: boolean;
  onSelect: (guest: Guest) => unknown;
}

interface CandidateRowProps extends SeatCandidatesProps {
  guestId: string;
  detail: ReactNode;
}

function CandidateRow({
  guestId,
  detail,
  table,
  pendingGuestId,
  isDisabled,
  onSelect,
}: CandidateRowProps): ReactNode {
  const guest = useFloorStore((floor) => floor.guests.get(guestId));
  const isNext = useFloorStore(
    (floor) =>
      selectSuggestions(floor).find(({ tableId }) => tableId === table.id)?.guestId === guestId,
  );
  if (!guest) return null;
  return (
    <ListRow
      leading={<Avatar name={getFullName(guest)} />}
      title={getFullName(guest)}
      subtitle={
        <>
          {guest.seat ? `At ${guest.seat.tableLabel}` : `#${guest.memberNo}`} · {detail}
        </>
      }
      trailing={isNext && <Badge label="Next up" tone="success" />}
      hasChevron={!isNext}
      isLoading={guestId === pendingGuestId}
      isDisabled={isDisabled}
      onPress={() => onSelect(guest)}
    />
  );
}

/** The players due to move to the table, then the guests who wait for its game. */
export function SeatCandidates(props: SeatCandidatesProps): ReactNode {
  const { table } = props;
  const moves = useFloorStore(selectSuggestions).filter(
    ({ tableId, source }) => tableId === table.id && source !== 'waitlist',
  );
  const entries = useFloorStore(
    useShallow((floor) => getListEntries(floor.entries.values(), table)),
  );
  if (moves.length === 0 && entries.length === 0) {
    return (
      <EmptyState
        picture="search-outline"
        tone="textSecondary"
        title="Nobody is waiting"
        message={`The ${formatGame(table)} list is empty. Search for a guest, or register a new one.`}
      />
    );
  }

  return (
    <>
      {moves.length > 0 && (
        <>
          <SectionLabel label="From other tables" />
          <ListGroup>
            {moves.map(({ guestId, source }) => (
              <CandidateRow
                key={guestId}
                {...props}
                guestId={guestId}
                detail={source === 'mustMove' ? 'must-move' : 'table change'}
              />
            ))}
          </ListGroup>
        </>
      )}
      {entries.length > 0 && (
        <>
          <SectionLabel label="On the waitlist" />
          <ListGroup>
            {entries.slice(0, MAX_VISIBLE_ENTRIES).map((entry) => (
              <CandidateRow
                key={entry.id}
                {...props}
                guestId={entry.guestId}
                detail={<EntryWaitText entry={entry} />}
              />
            ))}
          </ListGroup>
        </>
      )}
      {entries.length > MAX_VISIBLE_ENTRIES && (
        <Text variant="caption" color="textSecondary" isCentered>
          Search to find one of the other {entries.length - MAX_VISIBLE_ENTRIES}.
        </Text>
      )}
    </>
  );
}
