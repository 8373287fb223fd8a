import { formatHours, formatPercent, formatWait } from '@floorcall/domain/insights/format';
import { getAverageWaitMs, getOccupancy } from '@floorcall/domain/insights/totals';
import type { VenueTotals } from '@floorcall/domain/insights/types';
import { formatCount, formatNumber } from '@floorcall/domain/text/format';
import { useState, type ReactNode } from 'react';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { BarRows } from '../charts/BarRows';

import { FigureTable } from './FigureTable';
import { InsightCard } from './InsightCard';

const METRICS = [
  { value: 'checkInCount', label: 'Check-ins' },
  { value: 'guestCount', label: 'Guests' },
  { value: 'openMs', label: 'Hours' },
] as const;

type Metric = (typeof METRICS)[number]['value'];

/** Ranks the venues by a chosen total, then lists their averages. */
export function VenueComparisonCard({ venues }: { venues: VenueTotals[] }): ReactNode {
  const [metric, setMetric] = useState<Metric>('checkInCount');
  const formatValue = metric === 'openMs' ? formatHours : formatNumber;
  const barRows = venues
    .map(({ venueId, name, totals }) => ({
      key: venueId,
      label: name,
      value: totals[metric],
      valueText: formatValue(totals[metric]),
    }))
    .sort((first, second) => second.value - first.value);
  const averageRows = venues.map(({ venueId, name, totals }) => ({
    key: venueId,
    label: name,
    cells: [formatPercent(getOccupancy(totals)), formatWait(getAverageWaitMs(totals))],
  }));
  return (
    <>
      <InsightCard title="Side by side" caption={formatCount(venues.length, 'venue')}>
        <SegmentedControl segments={METRICS} value={metric} onChange={setMetric} />
        <BarRows rows={barRows} isStacked />
      </InsightCard>
      <InsightCard title="Averages by venue">
        <FigureTable headers={['Occupancy', 'Wait']} rows={averageRows} itemName="venues" />
      </InsightCard>
    </>
  );
}
