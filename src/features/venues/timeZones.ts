import { matchesWordPrefixes } from '@floorcall/domain/text/normalize';
import { rawTimeZones } from '@vvo/tzdb';

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  /** Other IANA names that keep the same time. */
  aliases: string[];
  cityName: string;
  countryName: string;
  /** Such as `Eastern Time`. */
  genericName: string;
  searchText: string;
}

const UTC_OPTION: TimeZoneOption = {
  name: 'UTC',
  aliases: ['Etc/UTC'],
  cityName: 'UTC',
  countryName: 'Worldwide',
  genericName: 'Universal Time',
  searchText: 'UTC Coordinated Universal Time',
};

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export const TIME_ZONE_OPTIONS: TimeZoneOption[] = [
  ...rawTimeZones.map((zone) => ({
    name: zone.name,
    aliases: zone.group,
    cityName: getCityName(zone.name),
    countryName: zone.countryName,
    genericName: zone.alternativeName,
    searchText: [
      zone.name,
      zone.countryName,
      zone.alternativeName,
      zone.abbreviation,
      ...zone.mainCities,
      ...zone.group,
    ].join(' '),
  })),
  UTC_OPTION,
];

/** Also finds a zone by an older name, such as the `Asia/Calcutta` that phones still report. */
export function findTimeZoneOption(timeZone: string | null): TimeZoneOption | undefined {
  return (
    TIME_ZONE_OPTIONS.find((option) => option.name === timeZone) ??
    TIME_ZONE_OPTIONS.find((option) => option.aliases.some((alias) => alias === timeZone))
  );
}

/** `New York · Eastern Time` */
export function formatTimeZone(timeZone: string): string {
  const option = findTimeZoneOption(timeZone);
  return option ? `${option.cityName} · ${option.genericName}` : timeZone;
}

/** The matches of `query`: the selected zone, the device's, its country's, then west to east. */
export function searchTimeZones(
  query: string,
  deviceOption: TimeZoneOption | undefined,
  selectedOption?: TimeZoneOption,
): TimeZoneOption[] {
  function getRank(option: TimeZoneOption): number {
    if (option === selectedOption) return 0;
    if (option === deviceOption) return 1;
    return option.countryName === deviceOption?.countryName ? 2 : 3;
  }

  return TIME_ZONE_OPTIONS.filter((option) => matchesWordPrefixes(option.searchText, query)).sort(
    (first, second) => getRank(first) - getRank(second),
  );
}
