import { useCalendars } from 'expo-localization';

import { findTimeZoneOption, type TimeZoneOption } from './timeZones';

/** Undefined if the phone reports a zone that the list lacks. */
export function useDeviceTimeZone(): TimeZoneOption | undefined {
  const [calendar] = useCalendars();
  return findTimeZoneOption(calendar.timeZone);
}
