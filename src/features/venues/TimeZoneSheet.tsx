import { formatClockTime } from '@floorcall/domain/time/format';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { RouteProps } from '../../navigation/routes';

import { findTimeZoneOption, searchTimeZones } from './timeZones';
import { useDeviceTimeZone } from './useDeviceTimeZone';

const MAX_ROW_COUNT = 20;

/** Returns the chosen zone to the venue form, as a route parameter. */
export function TimeZoneSheet({ navigation, route }: RouteProps<'TimeZonePicker'>): ReactNode {
  const deviceOption = useDeviceTimeZone();
  const [query, setQuery] = useState('');
  const selectedOption = findTimeZoneOption(route.params.timeZone ?? null);
  const options = searchTimeZones(query, deviceOption, selectedOption);

  return (
    <Sheet
      title="Time zone"
      isTall
      header={<SearchField label="City, country or time zone" value={query} onChange={setQuery} />}
    >
      {options.length === 0 ? (
        <EmptyState
          picture="globe-outline"
          tone="textSecondary"
          title="No time zone found"
          message="Try the country, or the nearest large city."
        />
      ) : (
        <ListGroup>
          {options.slice(0, MAX_ROW_COUNT).map((option) => (
            <ListRow
              key={option.name}
              title={option.cityName}
              subtitle={`${option === deviceOption ? 'This phone' : option.countryName} · ${option.genericName}`}
              trailing={
                <Text variant="caption" color="textSecondary" isTabular>
                  <LiveText getText={(now) => formatClockTime(now, option.name)} />
                </Text>
              }
              isSelected={option === selectedOption}
              onPress={() =>
                navigation.popTo('VenueForm', { ...route.params, timeZone: option.name })
              }
            />
          ))}
        </ListGroup>
      )}
      {options.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textSecondary" isCentered>
          Search to find the other {options.length - MAX_ROW_COUNT}.
        </Text>
      )}
    </Sheet>
  );
}
