import type { Floor } from '@floorcall/domain/floor/types';
import {
  getSeatingSuggestions,
  type SeatingSuggestion,
} from '@floorcall/domain/seating/suggestions';

const suggestionsByFloor = new WeakMap<Floor, SeatingSuggestion[]>();

/** A floor store selector. However many components select it, it is computed once per change. */
export function selectSuggestions(floor: Floor): SeatingSuggestion[] {
  const suggestions = suggestionsByFloor.get(floor) ?? getSeatingSuggestions(floor);
  suggestionsByFloor.set(floor, suggestions);
  return suggestions;
}
