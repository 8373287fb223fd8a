import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from './Button';

/** Loads the next page of `result`, and renders nothing after the last one. */
export function ShowMoreButton({ result }: { result: UseInfiniteQueryResult }): ReactNode {
  return (
    result.hasNextPage && (
      <Button
        label={result.isFetchNextPageError ? 'Couldn’t load more. Retry' : 'Show more'}
        variant="secondary"
        isLoading={result.isFetchingNextPage}
        onPress={() => result.fetchNextPage()}
      />
    )
  );
}
