import { isCalendarDate } from '../time/calendar';
import type { CalendarDate } from '../time/types';

import { readOptionalCell } from './cells';
import type { DateOrder, ImportRow } from './types';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MONTH_COUNT = MONTH_NAMES.length;

const TIME_SUFFIX = /[T\s,]+\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;

/** The numbers and words of a date, without a weekday, a time of day or an ordinal's ending. */
function splitDate(text: string): string[] {
  const dateText = text
    .normalize('NFKC')
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(COMPACT_DATE, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/i, '$1');
  return dateText.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
}

/** Zero if `word` names no month. */
function getMonthNumber(word: string): number {
  return word.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
}

/** The order that a date such as `4/27/1990` proves. Null if the order makes no difference to it. */
function inferDateOrder([first = '', second = '']: string[]): DateOrder | 'ambiguous' | null {
  if (!/^\d{1,2} \d{1,2}$/.test(`${first} ${second}`) || Number(first) === Number(second)) {
    return null;
  }
  if (Number(first) > MONTH_COUNT) return Number(second) > MONTH_COUNT ? null : 'dayFirst';
  return Number(second) > MONTH_COUNT ? 'monthFirst' : 'ambiguous';
}

export interface DateOrderAnalysis {
  /** The order that the file's dates prove. Null if they prove none, or both. */
  provenOrder: DateOrder | null;
  /** A date that can be read in both orders, if the file has one. */
  ambiguousDate: string | null;
}

export function analyzeDateOrder(rows: readonly ImportRow[]): DateOrderAnalysis {
  const dates = rows.map((row) => readOptionalCell(row.cells.birthDate));
  const orders = dates.map((date) => inferDateOrder(splitDate(date)));
  const [provenOrder = null, contraryOrder] = (['monthFirst', 'dayFirst'] as const).filter(
    (order) => orders.includes(order),
  );
  return {
    provenOrder: contraryOrder ? null : provenOrder,
    ambiguousDate: dates[orders.indexOf('ambiguous')] ?? null,
  };
}

/** A two-digit year is the latest such year that is not in the future. */
function expandYear(year: string, today: CalendarDate): string {
  if (year.length !== 2) return year;
  const currentYear = Number(today.slice(0, 4));
  return String(currentYear - ((currentYear - Number(year)) % 100));
}

/** The year, month and day. Null for an ambiguous date without a `dateOrder`. */
function arrangeDateParts(parts: string[], dateOrder: DateOrder | null): string[] | null {
  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return [first, second, third];
  if (getMonthNumber(first) > 0) return [third, first, second];
  const inferredOrder = inferDateOrder(parts);
  const order = inferredOrder === 'ambiguous' ? dateOrder : (inferredOrder ?? 'dayFirst');
  if (order === null) return null;
  return order === 'monthFirst' ? [third, first, second] : [third, second, first];
}

/** Reads a date as spreadsheets write it. Null if `text` is not one. */
export function parseBirthDate(
  text: string,
  dateOrder: DateOrder | null,
  today: CalendarDate,
): CalendarDate | null {
  const parts = splitDate(text);
  const arrangedParts = parts.length === 3 ? arrangeDateParts(parts, dateOrder) : null;
  if (!arrangedParts) return null;
  const [year = '', month = '', day = ''] = arrangedParts;
  const monthNumber = String(getMonthNumber(month) || month);
  const date = `${expandYear(year, today)}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}
