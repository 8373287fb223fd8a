import type { SearchNames } from '@floorcall/domain/floor/search';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { useOptionSearch } from '../hooks/useOptionSearch';

import { EmptyState } from './EmptyState';
import { ListGroup } from './ListGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface PickerSheetProps<Option> extends ComponentProps<typeof Sheet> {
  options: readonly Option[];
  searchLabel: string;
  getSearchNames: (option: Option) => SearchNames;
  /** Returns a row with a key. */
  renderOption: (option: Option) => ReactElement;
  /** A row above the options, which a search hides. */
  firstRow?: ReactElement;
  emptyState: ReactNode;
}

/** A Sheet with a list to choose from, and a search field once the list is long. `children` follow the list. */
export function PickerSheet<Option>({
  options,
  searchLabel,
  getSearchNames,
  renderOption,
  firstRow,
  emptyState,
  header,
  isTall,
  children,
  ...sheetProps
}: PickerSheetProps<Option>): ReactNode {
  const { isSearchable, query, setQuery, visibleOptions, hiddenCount } = useOptionSearch(
    options,
    getSearchNames,
  );

  function renderList(): ReactNode {
    if (options.length === 0) return emptyState;
    if (visibleOptions.length === 0) {
      return (
        <EmptyState
          picture="search-outline"
          tone="textSecondary"
          title="No matches"
          message={`Nothing on this list matches “${query.trim()}”.`}
        />
      );
    }
    return (
      <ListGroup>
        {query === '' && firstRow}
        {visibleOptions.map(renderOption)}
      </ListGroup>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isTall={isSearchable || isTall}
      header={
        <>
          {isSearchable && <SearchField label={searchLabel} value={query} onChange={setQuery} />}
          {header}
        </>
      }
    >
      {renderList()}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary" isCentered>
          {hiddenCount} more. Search to find one.
        </Text>
      )}
      {children}
    </Sheet>
  );
}
