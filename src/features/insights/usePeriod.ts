import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { checkDateRange, getRangeEndingOn } from '@floorcall/domain/insights/periods';
import type { DateRange, Period } from '@floorcall/domain/insights/types';
import { getBusinessDate } from '@floorcall/domain/time/calendar';
import type { CalendarDate } from '@floorcall/domain/time/types';
import { useState } from 'react';

import { useNow } from '../../hooks/useNow';

const INITIAL_DAY_COUNT = 7;

export interface PeriodSelection {
  period: Period;
  /** Null while one of the presets is selected. */
  customRange: DateRange | null;
  /** Why the custom range cannot be shown. */
  errorMessage: string | null;
  today: CalendarDate;
  selectDayCount: (dayCount: number) => void;
  /** Without `range`, starts from the dates of the selected preset. */
  selectCustomRange: (range?: DateRange) => void;
}

export function usePeriod(timeZone: string): PeriodSelection {
  const today = useNow((now) => getBusinessDate(now, timeZone));
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const refusal = customRange && checkDateRange(customRange);
  return {
    period: customRange ?? { dayCount },
    customRange,
    errorMessage: refusal && getErrorMessage(refusal),
    today,
    selectDayCount(newDayCount) {
      setDayCount(newDayCount);
      setCustomRange(null);
    },
    selectCustomRange: (range) =>
      setCustomRange(range ?? customRange ?? getRangeEndingOn(today, dayCount)),
  };
}
