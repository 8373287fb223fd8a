import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import type { ReactNode } from 'react';

import { useIsOffline } from '../stores/connectionStore';
import { useFloorStore } from '../stores/floorStore';

import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

export function NoAccessState(): ReactNode {
  return (
    <EmptyState
      picture="lock-closed-outline"
      tone="textSecondary"
      title="No access"
      message="Your role doesn’t include this. Ask your manager if you need it."
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  if (hasErrorCode(error, 'noAccess')) return <NoAccessState />;
  return (
    <EmptyState
      picture="alert-circle-outline"
      tone="danger"
      title="That didn’t load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** The skeleton, or an explanation when there is no connection to load from. */
export function LoadingState({ skeleton = <ListSkeleton /> }: { skeleton?: ReactNode }): ReactNode {
  if (!useIsOffline()) return skeleton;
  return (
    <EmptyState
      picture="cloud-offline-outline"
      tone="warning"
      title="Not available offline"
      message="This loads by itself when you reconnect."
    />
  );
}

interface FetchedContentProps<Data> {
  result: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, offline, error or no-access state until a fetch has data. */
export function FetchedContent<Data>({
  result,
  skeleton,
  children,
}: FetchedContentProps<Data>): ReactNode {
  if (hasErrorCode(result.error, 'noAccess')) return <NoAccessState />;
  if (result.data !== undefined) return children(result.data);
  if (result.error && !result.isFetching)
    return <ErrorState error={result.error} onRetry={result.refetch} />;
  return <LoadingState skeleton={skeleton} />;
}

/** Shows the loading, offline or no-access state until the floor store has a floor. */
export function FloorContent({
  skeleton,
  children,
}: {
  skeleton?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const status = useFloorStore((floor) => floor.status);
  if (status === 'denied') return <NoAccessState />;
  return status === 'live' || status === 'saved' ? children : <LoadingState skeleton={skeleton} />;
}
