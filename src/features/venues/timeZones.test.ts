import { isTimeZone } from '@floorcall/domain/time/calendar';

import { findTimeZoneOption, searchTimeZones, TIME_ZONE_OPTIONS } from './timeZones';

describe('the time zone list', () => {
  it('offers only zones that the server accepts', () => {
    expect(TIME_ZONE_OPTIONS.filter(({ name }) => !isTimeZone(name))).toEqual([]);
  });

  it('finds a zone by the older name that a phone reports', () => {
    expect(findTimeZoneOption('Asia/Calcutta')?.name).toBe('Asia/Kolkata');
  });

  it('lists the zone of the device first', () => {
    const [firstOption] = searchTimeZones('', findTimeZoneOption('Europe/Berlin'));

    expect(firstOption?.name).toBe('Europe/Berlin');
  });

  it('lists the selected zone before the zone of the device', () => {
    const [firstOption] = searchTimeZones(
      '',
      findTimeZoneOption('Europe/Berlin'),
      findTimeZoneOption('Asia/Tokyo'),
    );

    expect(firstOption?.name).toBe('Asia/Tokyo');
  });

  it.each([
    ['new york', 'America/New_York'],
    ['SÃO paulo', 'America/Sao_Paulo'],
    ['japan', 'Asia/Tokyo'],
    ['pacific time united', 'America/Los_Angeles'],
    ['Europe/London', 'Europe/London'],
  ])('finds "%s"', (query, expectedName) => {
    expect(searchTimeZones(query, undefined).map(({ name }) => name)).toContain(expectedName);
  });
});
