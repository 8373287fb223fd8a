import { FLOOR_REQUEST_LABELS } from '@floorcall/domain/floorRequests/types';
import { getResponseChange } from '@floorcall/domain/insights/changes';
import { formatHours, formatResponse } from '@floorcall/domain/insights/format';
import { getAverageResponseMs } from '@floorcall/domain/insights/totals';
import type { Insights } from '@floorcall/domain/insights/types';
import { formatNumber } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';

import { FigureTable } from './FigureTable';
import { Figure } from './FigureTile';
import { InsightCard } from './InsightCard';

export function RequestsCard({ insights }: { insights: Insights }): ReactNode {
  const rows = insights.requests.map((request) => ({
    key: request.type,
    label: FLOOR_REQUEST_LABELS[request.type],
    cells: [
      formatResponse(getAverageResponseMs(request)),
      formatNumber(request.answeredRequestCount),
    ],
  }));
  return (
    <InsightCard
      title="Floor requests"
      caption={`${formatNumber(insights.totals.answeredRequestCount)} answered`}
      emptyMessage={rows.length === 0 && 'No request was answered.'}
    >
      <Figure
        label="Average response"
        valueText={formatResponse(getAverageResponseMs(insights.totals))}
        change={getResponseChange(insights)}
      />
      <FigureTable headers={['Response', 'Answered']} rows={rows} itemName="kinds" />
    </InsightCard>
  );
}

export function DealersCard({ insights }: { insights: Insights }): ReactNode {
  const rows = insights.dealers.map((dealer) => ({
    key: dealer.userId,
    label: dealer.name,
    cells: [
      formatHours(dealer.shiftMs),
      formatHours(dealer.assignmentMs),
      formatNumber(dealer.assignmentCount),
    ],
  }));
  return (
    <InsightCard
      title="Dealer hours"
      caption={formatHours(insights.totals.shiftMs)}
      emptyMessage={rows.length === 0 && 'No dealer was on duty.'}
    >
      <FigureTable headers={['On duty', 'Dealing', 'Downs']} rows={rows} itemName="dealers" />
    </InsightCard>
  );
}
