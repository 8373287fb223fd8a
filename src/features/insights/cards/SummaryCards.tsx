import {
  getOccupancyChange,
  getTotalChange,
  getWaitChange,
} from '@floorcall/domain/insights/changes';
import {
  findPeakIndex,
  getAttendanceChart,
  getOpenTimeByGame,
} from '@floorcall/domain/insights/chartData';
import {
  formatDateRange,
  formatHours,
  formatPercent,
  formatWait,
} from '@floorcall/domain/insights/format';
import { getAverageWaitMs, getOccupancy } from '@floorcall/domain/insights/totals';
import type { InsightsSummary } from '@floorcall/domain/insights/types';
import { GAME_LABELS } from '@floorcall/domain/tables/games';
import { formatCount, formatNumber } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';

import { ButtonRow } from '../../../components/ButtonRow';
import { BarChart } from '../charts/BarChart';
import { BarRows } from '../charts/BarRows';

import { FigureTile } from './FigureTile';
import { InsightCard } from './InsightCard';

const ATTENDANCE_TITLES = {
  hour: 'Attendance by hour',
  day: 'Daily attendance',
  week: 'Weekly attendance',
};

interface SummaryProps {
  summary: InsightsSummary;
}

export function AverageTiles({ summary }: SummaryProps): ReactNode {
  return (
    <ButtonRow>
      <FigureTile
        label="Average occupancy"
        valueText={formatPercent(getOccupancy(summary.totals))}
        change={getOccupancyChange(summary)}
      />
      <FigureTile
        label="Average wait"
        valueText={formatWait(getAverageWaitMs(summary.totals))}
        change={getWaitChange(summary)}
      />
    </ButtonRow>
  );
}

export function TotalTiles({ summary }: SummaryProps): ReactNode {
  return (
    <ButtonRow>
      <FigureTile
        label="Check-ins"
        valueText={formatNumber(summary.totals.checkInCount)}
        change={getTotalChange(summary, 'checkInCount')}
      />
      <FigureTile
        label="Table hours"
        valueText={formatHours(summary.totals.openMs)}
        change={getTotalChange(summary, 'openMs')}
      />
    </ButtonRow>
  );
}

export function AttendanceCard({ summary }: SummaryProps): ReactNode {
  const { interval, bars } = getAttendanceChart(summary);
  const title = ATTENDANCE_TITLES[interval];
  const caption = `${formatCount(summary.totals.checkInCount, 'check-in')} · ${formatDateRange(summary.range)}`;
  const peakBar = bars[findPeakIndex(bars.map((bar) => bar.value))];
  const peakText = peakBar?.value ? ` Busiest: ${peakBar.description}` : '';
  return (
    <InsightCard
      title={title}
      caption={caption}
      emptyMessage={summary.totals.checkInCount === 0 && 'Nobody checked in.'}
    >
      <BarChart bars={bars} summary={`${title}: ${caption}.${peakText}`} />
    </InsightCard>
  );
}

export function GameHoursCard({ summary }: SummaryProps): ReactNode {
  const rows = getOpenTimeByGame(summary.games).map(({ game, openMs }) => ({
    key: game,
    label: GAME_LABELS[game],
    value: openMs,
    valueText: formatHours(openMs),
  }));
  return (
    <InsightCard
      title="Table hours by game"
      caption={formatHours(summary.totals.openMs)}
      emptyMessage={rows.length === 0 && 'No table was open.'}
    >
      <BarRows rows={rows} />
    </InsightCard>
  );
}
