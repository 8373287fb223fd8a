import * as yup from 'yup';

import { formatZonedTime, getCalendarDate, getZonedTime } from '../time/calendar';
import type { EpochMs } from '../time/types';

import type { VisitTimes } from './amendments';
import { reasonFieldsSchema } from './api';

/** Dates are `YYYY-MM-DD` and times `HH:mm`, on the venue's clock. */
export const correctionFormSchema = reasonFieldsSchema.shape({
  checkInDate: yup.string().required(),
  checkInTime: yup.string().required(),
  checkOutDate: yup.string().required(),
  /** Null leaves an open check-in open. */
  checkOutTime: yup.string().nullable().defined(),
});

export type CorrectionForm = yup.InferType<typeof correctionFormSchema>;

function formatFormTime(time: EpochMs, timeZone: string): string {
  return formatZonedTime(time, timeZone, 'HH:mm');
}

export function createCorrectionForm(
  { checkInAt, checkOutAt }: VisitTimes,
  timeZone: string,
): CorrectionForm {
  return {
    checkInDate: getCalendarDate(checkInAt, timeZone),
    checkInTime: formatFormTime(checkInAt, timeZone),
    checkOutDate: getCalendarDate(checkOutAt ?? checkInAt, timeZone),
    checkOutTime: checkOutAt === null ? null : formatFormTime(checkOutAt, timeZone),
    reason: '',
  };
}

/** An untouched time keeps its seconds, and its side of a repeated daylight-saving hour. */
function parseFormTime(
  date: string,
  time: string,
  originalTime: EpochMs | null,
  timeZone: string,
): EpochMs {
  const isUntouched =
    originalTime !== null &&
    getCalendarDate(originalTime, timeZone) === date &&
    formatFormTime(originalTime, timeZone) === time;
  return isUntouched
    ? originalTime
    : getZonedTime(date, timeZone, Number(time.slice(0, 2)), Number(time.slice(3)));
}

export function getCorrectedTimes(
  form: CorrectionForm,
  original: VisitTimes,
  timeZone: string,
): VisitTimes {
  const { checkInDate, checkInTime, checkOutDate, checkOutTime } = form;
  return {
    checkInAt: parseFormTime(checkInDate, checkInTime, original.checkInAt, timeZone),
    checkOutAt:
      checkOutTime === null
        ? null
        : parseFormTime(checkOutDate, checkOutTime, original.checkOutAt, timeZone),
  };
}
