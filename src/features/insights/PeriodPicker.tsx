import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { DateTimeFields } from '../../components/DateTimeFields';
import { Notice } from '../../components/Notice';

import { DayPicker } from './DayPicker';
import type { PeriodSelection } from './usePeriod';

const PRESET_DAY_COUNTS = [7, 30];

export function PeriodChips({ selection }: { selection: PeriodSelection }): ReactNode {
  const { singleDate, today } = selection;
  return (
    <ChipRow>
      <Chip
        label={singleDate === null || singleDate === today ? 'Today' : '1 day'}
        isSelected={singleDate !== null}
        onPress={() => selection.selectDate(today)}
      />
      {PRESET_DAY_COUNTS.map((dayCount) => (
        <Chip
          key={dayCount}
          label={`${dayCount} days`}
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

/** The date controls of a single day or a custom range. The other presets have none. */
export function PeriodFields({ selection }: { selection: PeriodSelection }): ReactNode {
  const { singleDate, customRange, errorMessage, today, selectDate, selectCustomRange } = selection;
  if (singleDate) return <DayPicker date={singleDate} today={today} onChange={selectDate} />;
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
