import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { useFloorStore } from '../../stores/floorStore';

import { selectSuggestions } from './suggestionSelectors';
import { SuggestionSummary } from './SuggestionSummary';

export function SuggestionsSheet(): ReactNode {
  const suggestions = useFloorStore(selectSuggestions);
  return (
    <Sheet title="Next up" subtitle="Table changes, must-moves, then the lists" isTall>
      {suggestions.length === 0 ? (
        <EmptyState
          picture="checkmark-done"
          title="All caught up"
          message="Nobody in the room is waiting for a seat that is open."
        />
      ) : (
        <ListGroup>
          {suggestions.map((suggestion) => (
            <SuggestionSummary
              key={suggestion.guestId}
              suggestion={suggestion}
              errorDisplay="inline"
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
