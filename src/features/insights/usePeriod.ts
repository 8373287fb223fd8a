import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import {
  checkDateRange,
  getRangeEndingOn,
  resolvePeriod,
} from '@floorcall/domain/insights/periods';
import type { DateRange, Period } from '@floorcall/domain/insights/types';
import { getBusinessDate } from '@floorcall/domain/time/calendar';
import type { CalendarDate } from '@floorcall/domain/time/types';
import { useState } from 'react';

import { useNow } from '../../hooks/useNow';

const INITIAL_DAY_COUNT = 7;

export interface PeriodSelection {
  period: Period;
  /** Set while one day is selected, which is today or a day chosen with `selectDate`. */
  singleDate: CalendarDate | null;
  /** Set while Custom is selected. */
  customRange: DateRange | null;
  /** Why the custom range cannot be shown. */
  errorMessage: string | null;
  today: CalendarDate;
  selectDayCount: (dayCount: number) => void;
  selectDate: (date: CalendarDate) => void;
  /** Without `range`, starts from the dates that are selected. */
  selectCustomRange: (range?: DateRange) => void;
}

export function usePeriod(timeZone: string): PeriodSelection {
  const today = useNow((now) => getBusinessDate(now, timeZone));
  const [presetPeriod, setPresetPeriod] = useState<Period>({ dayCount: INITIAL_DAY_COUNT });
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const presetRange = resolvePeriod(presetPeriod, today);
  const isSingleDay = !customRange && presetRange.startDate === presetRange.endDate;
  const refusal = customRange && checkDateRange(customRange);

  function selectPreset(period: Period): void {
    setPresetPeriod(period);
    setCustomRange(null);
  }

  return {
    period: customRange ?? presetPeriod,
    singleDate: isSingleDay ? presetRange.endDate : null,
    customRange,
    errorMessage: refusal && getErrorMessage(refusal),
    today,
    selectDayCount: (dayCount) => selectPreset({ dayCount }),
    selectDate: (date) =>
      selectPreset(date === today ? { dayCount: 1 } : getRangeEndingOn(date, 1)),
    selectCustomRange: (range) => setCustomRange(range ?? customRange ?? presetRange),
  };
}
