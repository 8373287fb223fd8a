import type { SeatingSuggestion } from '@floorcall/domain/seating/suggestions';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useIsNarrow } from '../tables/useIsNarrow';

import { EntryWaitText } from './EntryWaitText';
import { useSuggestion } from './useSuggestion';

/** A suggestion, shown where the table is already named. */
export function SuggestionRow({ suggestion }: { suggestion: SeatingSuggestion }): ReactNode {
  const isNarrow = useIsNarrow();
  const details = useSuggestion(suggestion);
  if (!details) return null;
  const { guestName, entry, moveText, seatButtonProps } = details;
  return (
    <ListRow
      leading={!isNarrow && <Avatar name={guestName} />}
      title={guestName}
      subtitle={
        entry ? (
          <>
            Next up · <EntryWaitText entry={entry} />
          </>
        ) : (
          moveText
        )
      }
      action={<Button {...seatButtonProps} label={`Seat at ${suggestion.seatNo}`} />}
    />
  );
}
