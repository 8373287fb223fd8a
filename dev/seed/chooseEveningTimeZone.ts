import { formatZonedTime } from '@floorcall/domain/time/calendar';
import type { EpochMs } from '@floorcall/domain/time/types';

const TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Europe/London',
  'America/Sao_Paulo',
  'Europe/Athens',
  'Asia/Dubai',
  'Asia/Bangkok',
  'Australia/Sydney',
  'Asia/Tokyo',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Atlantic/Azores',
];

/** A zone in which it is between 19:00 and midnight, so that the sample floor is an evening's. */
export function chooseEveningTimeZone(now: EpochMs): string {
  return TIME_ZONES.find((timeZone) => Number(formatZonedTime(now, timeZone, 'H')) >= 19) ?? 'UTC';
}
