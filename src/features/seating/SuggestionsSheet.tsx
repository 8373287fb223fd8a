import { getFullName } from '@floorcall/domain/guests/rules';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { PickerSheet } from '../../components/PickerSheet';
import { useFloorStore } from '../../stores/floorStore';

import { selectSuggestions } from './suggestionSelectors';
import { SuggestionSummary } from './SuggestionSummary';

export function SuggestionsSheet(): ReactNode {
  const floor = useFloorStore();
  return (
    <PickerSheet
      title="Next up"
      subtitle="Table changes, must-moves, then the lists"
      isTall
      options={selectSuggestions(floor)}
      searchLabel="Guest or table"
      getSearchNames={({ guestId, tableId }) => {
        const guest = floor.guests.get(guestId);
        return [guest && getFullName(guest), floor.tables.get(tableId)?.label];
      }}
      renderOption={(suggestion) => (
        <SuggestionSummary key={suggestion.guestId} suggestion={suggestion} errorDisplay="inline" />
      )}
      emptyState={
        <EmptyState
          picture="checkmark-done"
          title="All caught up"
          message="Nobody in the room is waiting for a seat that is open."
        />
      }
    />
  );
}
