import type { PrivacyRequest } from '@floorcall/domain/privacy/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';

import { FetchedContent } from '../../components/LoadStates';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

const CARD_HEIGHT = 148;

interface PrivacyRequestListProps<Request> {
  result: UseQueryResult<{ requests: Request[] }>;
  emptyState: ReactNode;
  renderCard: (request: Request) => ReactNode;
}

/** Sent or received requests, with their loading, empty and error states. */
export function PrivacyRequestList<Request extends PrivacyRequest>({
  result,
  emptyState,
  renderCard,
}: PrivacyRequestListProps<Request>): ReactNode {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={CARD_HEIGHT} />
      <SkeletonBlock height={CARD_HEIGHT} />
    </Skeleton>
  );
  return (
    <FetchedContent result={result} skeleton={skeleton}>
      {({ requests }) =>
        requests.length === 0
          ? emptyState
          : requests.map((request) => <Fragment key={request.id}>{renderCard(request)}</Fragment>)
      }
    </FetchedContent>
  );
}
