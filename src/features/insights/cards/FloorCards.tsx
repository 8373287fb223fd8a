import { getHeatRows } from '@floorcall/domain/insights/chartData';
import { formatHours, formatPercent, formatWait } from '@floorcall/domain/insights/format';
import { getAverageWaitMs, getOccupancy } from '@floorcall/domain/insights/totals';
import type { Insights, InsightsSummary, TableStats } from '@floorcall/domain/insights/types';
import { formatGame, getGameKey } from '@floorcall/domain/tables/games';
import { formatCount, formatNumber } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';

import { HeatMap } from '../charts/HeatMap';

import { FigureTable } from './FigureTable';
import { InsightCard } from './InsightCard';

export function BusiestHoursCard({ insights }: { insights: Insights }): ReactNode {
  return (
    <InsightCard
      title="Busiest hours"
      caption="Seated players"
      emptyMessage={insights.totals.occupiedSeatMs === 0 && 'Nobody was seated.'}
    >
      <HeatMap rows={getHeatRows(insights.seatedAverages)} />
    </InsightCard>
  );
}

export function TablesCard({ tables }: { tables: TableStats[] }): ReactNode {
  if (tables.length === 0) return null;
  const rows = tables.map((table) => ({
    key: table.tableId,
    label: table.tableLabel,
    ratio: getOccupancy(table) ?? 0,
    cells: [formatPercent(getOccupancy(table)), formatHours(table.openMs)],
  }));
  return (
    <InsightCard title="Table performance">
      <FigureTable headers={['Occupancy', 'Open']} rows={rows} itemName="tables" />
    </InsightCard>
  );
}

export function WaitsCard({ summary }: { summary: InsightsSummary }): ReactNode {
  const rows = summary.games
    .filter((game) => game.seatedEntryCount + game.abandonedEntryCount > 0)
    .map((game) => ({
      key: getGameKey(game),
      label: formatGame(game),
      cells: [
        formatWait(getAverageWaitMs(game)),
        formatNumber(game.seatedEntryCount),
        formatNumber(game.abandonedEntryCount),
      ],
    }));
  return (
    <InsightCard
      title="Waits by game"
      caption={formatCount(summary.totals.abandonedEntryCount, 'walk-away')}
      emptyMessage={rows.length === 0 && 'Nobody was seated from a list, and nobody left one.'}
    >
      <FigureTable headers={['Wait', 'Seated', 'Walked']} rows={rows} itemName="games" />
    </InsightCard>
  );
}
