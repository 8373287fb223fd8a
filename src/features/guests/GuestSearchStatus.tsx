import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';

import type { GuestSearch } from './useGuestSearch';

/** Stands in for the list while a search has no results. */
export function GuestSearchEmptyState({
  search,
  action,
}: {
  search: GuestSearch;
  action?: ButtonProps;
}): ReactNode {
  switch (search.status) {
    case 'loading':
      return <ListSkeleton rowCount={3} />;
    case 'failed':
      return <ErrorState error={search.error} onRetry={search.retry} />;
    case 'offline':
      return (
        <EmptyState
          picture="cloud-offline-outline"
          tone="warning"
          title="No match in the room"
          message="Other guests can be searched when you reconnect."
        />
      );
    case 'truncated':
      return (
        <EmptyState
          picture="search-outline"
          tone="textSecondary"
          title="Keep typing"
          message="Many names start like this. Type the whole first name, or the member number."
        />
      );
    case 'complete':
      return (
        <EmptyState
          picture="search-outline"
          tone="textSecondary"
          title="No guest found"
          message="Check the spelling, try the member number, or register them."
          action={action}
        />
      );
  }
}

/** Says under the results why they may be incomplete. */
export function GuestSearchFooter({ search }: { search: GuestSearch }): ReactNode {
  if (search.status === 'failed') {
    return (
      <>
        <Notice title="Some guests may be missing" message={getErrorMessage(search.error)} />
        <Button label="Retry" icon="refresh" variant="secondary" onPress={search.retry} />
      </>
    );
  }
  if (search.status !== 'offline' && search.status !== 'truncated') return null;
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {search.status === 'offline'
        ? 'Other guests can be searched when you reconnect.'
        : 'There may be more matches. Keep typing to narrow them down.'}
    </Text>
  );
}
