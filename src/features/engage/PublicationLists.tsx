import type { Publication } from '@floorcall/domain/engage/types';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { FetchedContent } from '../../components/LoadStates';
import { SectionLabel } from '../../components/SectionLabel';
import { ShowMoreButton } from '../../components/ShowMoreButton';

export const EARLIEST_END_FIRST = {
  orderBy: [
    ['endsAt', 'asc'],
    ['id', 'asc'],
  ],
  limit: 20,
} as const;

export const LATEST_END_FIRST = {
  orderBy: [
    ['endsAt', 'desc'],
    ['id', 'desc'],
  ],
  limit: 10,
} as const;

interface PublicationSection<Item> {
  label: string;
  result: UseInfiniteQueryResult<Item[]>;
}

interface PublicationListsProps<Item> {
  sections: PublicationSection<Item>[];
  renderRow: (item: Item) => ReactNode;
  /** Shown when every section is empty. */
  emptyState: ReactNode;
}

/** Paged lists under their labels, with one loading, error or empty state for all of them. */
export function PublicationLists<Item extends Publication>({
  sections,
  renderRow,
  emptyState,
}: PublicationListsProps<Item>): ReactNode {
  const results = sections.map((section) => section.result);
  const unloadedResult = results.find((result) => result.data === undefined);
  if (unloadedResult) {
    const refetchLists = (): unknown => results.map((result) => result.refetch());
    return (
      <FetchedContent result={{ ...unloadedResult, refetch: refetchLists }}>
        {() => null}
      </FetchedContent>
    );
  }

  const filledSections = sections.filter(({ result }) => result.data?.length);
  if (filledSections.length === 0) return emptyState;
  return filledSections.map(({ label, result }) => (
    <Fragment key={label}>
      <SectionLabel label={label} />
      <ListGroup>
        {result.data?.map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
      </ListGroup>
      <ShowMoreButton result={result} />
    </Fragment>
  ));
}
