import { formatDateRange } from '@floorcall/domain/insights/format';
import { getPreviousRange } from '@floorcall/domain/insights/periods';
import { hasActivity } from '@floorcall/domain/insights/totals';
import type { InsightsSummary } from '@floorcall/domain/insights/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';

import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { FetchedContent } from '../../components/LoadStates';
import { RefetchErrorNotice } from '../../components/RefetchErrorNotice';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';

import { useAutoRefresh } from './useAutoRefresh';
import type { PeriodSelection } from './usePeriod';

function InsightsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <ButtonRow>
        <SkeletonBlock height={70} />
        <SkeletonBlock height={70} />
      </ButtonRow>
      <SkeletonBlock height={246} />
      <SkeletonBlock height={144} />
    </Skeleton>
  );
}

interface InsightsContentProps<Summary> {
  selection: PeriodSelection;
  result: UseQueryResult<Summary>;
  /** Stays reachable under the empty state. */
  emptyFooter?: ReactNode;
  children: (summary: Summary) => ReactNode;
}

/** The loading, error and empty states around the figures of a period. */
export function InsightsContent<Summary extends InsightsSummary>({
  selection,
  result,
  emptyFooter,
  children,
}: InsightsContentProps<Summary>): ReactNode {
  useAutoRefresh(result.refetch, selection.period.dayCount !== undefined);
  if (selection.errorMessage !== null) return null;

  function renderSummary(summary: Summary): ReactNode {
    const { range, totals } = summary;
    if (!hasActivity(totals)) {
      return (
        <>
          <EmptyState
            picture="bar-chart-outline"
            title="No activity in this range"
            message="Choose other days. Figures appear once tables open and guests check in."
          />
          {emptyFooter}
        </>
      );
    }
    // The key clears what was selected in the charts of another range.
    return (
      <Fragment key={`${range.startDate}/${range.endDate}`}>
        {children(summary)}
        <Text variant="caption" color="textSecondary" isCentered>
          Arrows compare with {formatDateRange(getPreviousRange(range))}. A day runs from 6&nbsp;AM
          to 6&nbsp;AM venue time, and today counts up to now.
        </Text>
      </Fragment>
    );
  }

  return (
    <FetchedContent result={result} skeleton={<InsightsSkeleton />}>
      {(summary) => (
        <>
          <RefetchErrorNotice error={result.error} />
          {renderSummary(summary)}
        </>
      )}
    </FetchedContent>
  );
}
