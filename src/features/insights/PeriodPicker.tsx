import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { DateTimeFields } from '../../components/DateTimeFields';
import { Notice } from '../../components/Notice';

import type { PeriodSelection } from './usePeriod';

export const PERIOD_PRESETS = [
  { dayCount: 1, label: 'Today' },
  { dayCount: 7, label: '7 days' },
  { dayCount: 30, label: '30 days' },
];

export function PeriodChips({ selection }: { selection: PeriodSelection }): ReactNode {
  return (
    <ChipRow>
      {PERIOD_PRESETS.map(({ dayCount, label }) => (
        <Chip
          key={dayCount}
          label={label}
          isSelected={selection.period.dayCount === dayCount}
          onPress={() => selection.selectDayCount(dayCount)}
        />
      ))}
      <Chip
        label="Custom"
        isSelected={selection.customRange !== null}
        onPress={() => selection.selectCustomRange()}
      />
    </ChipRow>
  );
}

/** Renders nothing while a preset is selected. */
export function CustomRangeFields({ selection }: { selection: PeriodSelection }): ReactNode {
  const { customRange, errorMessage, today, selectCustomRange } = selection;
  if (!customRange) return null;
  return (
    <>
      <DateTimeFields
        fields={[
          {
            label: 'First day',
            mode: 'date',
            value: customRange.startDate,
            maximumDate: today,
            onChange: (startDate) => selectCustomRange({ ...customRange, startDate }),
          },
          {
            label: 'Last day',
            mode: 'date',
            value: customRange.endDate,
            maximumDate: today,
            onChange: (endDate) => selectCustomRange({ ...customRange, endDate }),
          },
        ]}
      />
      <Notice message={errorMessage} />
    </>
  );
}
