import { findDealerShift } from '@floorcall/domain/floor/selectors';
import type { TeamMember } from '@floorcall/domain/memberships/types';
import { formatClockTime } from '@floorcall/domain/time/format';

import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';
import type { Tone } from '../../theme/colors';

import { useManagedVenues } from './useTeam';

interface DutyState {
  description: string;
  /** Set while the dealer is on duty in the current venue. */
  badge: { label: string; tone: Tone } | null;
  tableLabel: string | null;
}

/** Live for the current venue, and as of the last fetch for the user's other venues. */
export function useDutyState(dealer: TeamMember): DutyState {
  const venue = useVenue();
  const shiftVenue = useManagedVenues().find(({ id }) => id === dealer.shiftVenueId);
  const shift = useFloorStore((floor) => findDealerShift(floor, dealer.userId));
  const tableLabel = useFloorStore(
    (floor) => floor.tables.get(shift?.tableId ?? '')?.label ?? null,
  );

  if (shift) {
    const description = `On duty since ${formatClockTime(shift.clockOnAt, venue.timeZone)}`;
    if (tableLabel)
      return { description, tableLabel, badge: { label: tableLabel, tone: 'success' } };
    if (shift.isOnBreak)
      return { description, tableLabel, badge: { label: 'Break', tone: 'warning' } };
    return { description, tableLabel, badge: { label: 'No table', tone: 'info' } };
  }
  if (shiftVenue && shiftVenue.id !== venue.id) {
    return { description: `On duty at ${shiftVenue.name}`, badge: null, tableLabel };
  }
  const description = dealer.hasOtherVenues ? 'Not on duty here' : 'Off duty';
  return { description, badge: null, tableLabel };
}
