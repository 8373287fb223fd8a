import { searchFloorItems, type SearchNames } from '@floorcall/domain/floor/search';
import { useState } from 'react';

/** This many options are quicker to scan than to search, and cheap to mount at once. */
export const MAX_VISIBLE_OPTIONS = 12;

interface OptionSearch<Option> {
  /** False while every option is visible without a search. */
  isSearchable: boolean;
  query: string;
  setQuery: (query: string) => void;
  visibleOptions: Option[];
  /** The matches that `visibleOptions` leaves out. */
  hiddenCount: number;
}

/** Narrows a choice among hundreds of tables or dealers to the first few that match a search. */
export function useOptionSearch<Option>(
  options: readonly Option[],
  getSearchNames: (option: Option) => SearchNames,
): OptionSearch<Option> {
  const [query, setQuery] = useState('');
  const matches = searchFloorItems(options, getSearchNames, query);
  const visibleOptions = matches.slice(0, MAX_VISIBLE_OPTIONS);
  return {
    isSearchable: options.length > MAX_VISIBLE_OPTIONS || query !== '',
    query,
    setQuery,
    visibleOptions,
    hiddenCount: matches.length - visibleOptions.length,
  };
}
