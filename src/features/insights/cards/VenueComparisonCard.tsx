import { formatHours, formatPercent, formatWait } from '@floorcall/domain/insights/format';
import { getAverageWaitMs, getOccupancy } from '@floorcall/domain/insights/totals';
import type { Totals, VenueTotals } from '@floorcall/domain/insights/types';
import { formatCount, formatNumber } from '@floorcall/domain/text/format';
import { useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '../../../components/Chip';
import { BarRows } from '../charts/BarRows';

import { FigureTable } from './FigureTable';
import { InsightCard } from './InsightCard';

interface Metric {
  label: string;
  field: keyof Totals;
  formatValue: (value: number) => string;
}

const CHECK_INS: Metric = { label: 'Check-ins', field: 'checkInCount', formatValue: formatNumber };

const METRICS: Metric[] = [
  CHECK_INS,
  { label: 'Guests', field: 'guestCount', formatValue: formatNumber },
  { label: 'Table hours', field: 'openMs', formatValue: formatHours },
];

/** Ranks the venues by a chosen total, then lists their averages. */
export function VenueComparisonCard({ venues }: { venues: VenueTotals[] }): ReactNode {
  const [metric, setMetric] = useState(CHECK_INS);
  const barRows = venues
    .map(({ venueId, name, totals }) => ({
      key: venueId,
      label: name,
      value: totals[metric.field],
      valueText: metric.formatValue(totals[metric.field]),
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
        <ChipRow isWrapped>
          {METRICS.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option === metric}
              onPress={() => setMetric(option)}
            />
          ))}
        </ChipRow>
        <BarRows rows={barRows} />
      </InsightCard>
      <InsightCard title="Averages by venue">
        <FigureTable headers={['Occupancy', 'Wait']} rows={averageRows} itemName="venues" />
      </InsightCard>
    </>
  );
}
