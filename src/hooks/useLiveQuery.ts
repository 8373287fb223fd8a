import type { CollectionName, Documents } from '@floorcall/domain/collections';
import { useCallback, useSyncExternalStore } from 'react';

import type { DatabaseQuery } from '../services/database';
import { LOADING_RESULT, type LiveResult } from '../services/ListenerRegistry';
import { useServices } from '../services/services';

/** Follows a query outside the venue subscription. A null query stays `loading`. */
export function useLiveQuery<Name extends CollectionName>(
  query: DatabaseQuery<Name> | null,
): LiveResult<Documents[Name]> {
  const { listeners } = useServices();
  // The JSON is the dependency, so that callers need not memoize the query.
  const queryJson = query && JSON.stringify(query);
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryJson
        ? listeners.subscribe(JSON.parse(queryJson) as DatabaseQuery<Name>, onChange)
        : () => undefined,
    [listeners, queryJson],
  );
  return useSyncExternalStore(subscribe, () =>
    query ? listeners.getResult(query) : LOADING_RESULT,
  );
}
