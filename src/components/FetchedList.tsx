import { hasErrorCode } from '@floorcall/domain/errors/DomainError';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FetchedContent } from './LoadStates';
import { ScreenScrollView } from './Screen';

interface FetchedListProps<Data> {
  result: UseQueryResult<Data>;
  /** Returns a list or a scroll view. */
  children: (data: Data) => ReactNode;
}

/** FetchedContent for content that scrolls by itself. Its other states scroll too, for a small phone. */
export function FetchedList<Data>({ result, children }: FetchedListProps<Data>): ReactNode {
  const content = <FetchedContent result={result}>{children}</FetchedContent>;
  const showsData = result.data !== undefined && !hasErrorCode(result.error, 'noAccess');
  return showsData ? content : <ScreenScrollView>{content}</ScreenScrollView>;
}
