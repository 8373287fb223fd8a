import type { QueryInput, QueryName, QueryResults } from '@floorcall/domain/api';
import type { CollectionName, Documents } from '@floorcall/domain/collections';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DatabaseQuery } from '../services/database';
import { useServices } from '../services/services';
import { useConnectionStore } from '../stores/connectionStore';

interface FetchOptions {
  isEnabled?: boolean;
  /** Shows the previous result while one for a changed input loads. */
  keepsPreviousData?: boolean;
}

/** Every command marks all results stale. A screen refetches only while it is focused and online. */
function useFetchOptions({ isEnabled = true, keepsPreviousData }: FetchOptions): {
  enabled: boolean;
  subscribed: boolean;
  placeholderData: typeof keepPreviousData | undefined;
} {
  const isOnline = useConnectionStore((state) => state.status === 'online');
  return {
    enabled: isEnabled && isOnline,
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

/** Runs any one-time read. */
export function useFetch<Data>(
  queryKey: readonly unknown[],
  fetchData: () => Promise<Data>,
  options: FetchOptions = {},
): UseQueryResult<Data> {
  return useQuery<Data>({ queryKey, queryFn: fetchData, ...useFetchOptions(options) });
}

/** Calls `executeQuery`. */
export function useServerQuery<Name extends QueryName>(
  queryName: Name,
  input: QueryInput<Name>,
  options?: FetchOptions,
): UseQueryResult<QueryResults[Name]> {
  const { api } = useServices();
  return useFetch([queryName, input], () => api.executeQuery(queryName, input), options);
}

export interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

/** Loads a list page by page. `data` is the items of all loaded pages. */
export function usePagedFetch<Item, Cursor>(
  queryKey: readonly unknown[],
  fetchPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
  options: Pick<FetchOptions, 'isEnabled'> = {},
): UseInfiniteQueryResult<Item[]> {
  const { enabled, subscribed } = useFetchOptions(options);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page: Page<Item, Cursor>) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled,
    subscribed,
  });
}

/** Pages through a collection. `orderBy` must be unique per document, so end it with `id` if need be. */
export function usePagedDocuments<Name extends CollectionName>(
  query: DatabaseQuery<Name> & Required<Pick<DatabaseQuery<Name>, 'orderBy' | 'limit'>>,
  options?: Pick<FetchOptions, 'isEnabled'>,
): UseInfiniteQueryResult<Documents[Name][]> {
  const { database } = useServices();
  return usePagedFetch<Documents[Name], unknown[]>(
    ['documents', query],
    async (cursor) => {
      const items = await database.fetch({ ...query, startAfter: cursor ?? undefined });
      const lastItem = items[query.limit - 1];
      return {
        items,
        nextCursor: lastItem ? query.orderBy.map(([field]) => lastItem[field]) : null,
      };
    },
    options,
  );
}
