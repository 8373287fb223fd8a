import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import {
  checkGuestAdmission,
  getActiveRestriction,
  RESTRICTION_LABELS,
} from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { formatGame } from '@floorcall/domain/tables/games';
import { formatCalendarDate, formatClockTime } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsWritable } from '../../hooks/useIsWritable';
import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';

import { AttendanceButton } from './AttendanceButton';
import { CutoffReviewCard } from './CutoffReviewCard';

function SeatAndEntries({ guest: { seat, activeEntries } }: { guest: Guest }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useVenue();
  if (!seat && activeEntries.length === 0) return null;
  return (
    <>
      <SectionLabel label="Right now" />
      <ListGroup>
        {seat && (
          <ListRow
            title={`Table ${seat.tableLabel}, seat ${seat.seatNo}`}
            subtitle={`Since ${formatClockTime(seat.seatedAt, timeZone)}`}
            leading={<IconTile icon="grid" tone="success" />}
            onPress={() => navigation.navigate('TableDetail', { tableId: seat.tableId })}
          />
        )}
        {activeEntries.map((entry) => (
          <ListRow
            key={entry.entryId}
            title={formatGame(entry)}
            subtitle={entry.arrivalDeadlineAt === null ? 'On the waitlist' : 'Listed, not here yet'}
            leading={<IconTile icon="list" tone="info" />}
            onPress={() => navigation.navigate('WaitlistEntry', { entryId: entry.entryId })}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** What staff can do with the guest on the floor, or why the guest may not be admitted. */
export function GuestFloorActions({ guest }: { guest: Guest }): ReactNode {
  const navigation = useNavigation();
  const venue = useVenue();
  const isDisabled = !useIsWritable();
  const now = getServerTime();
  const restriction = getActiveRestriction(guest, venue.timeZone, now);
  if (restriction) {
    const { type, endDate } = restriction;
    const period = endDate ? `through ${formatCalendarDate(endDate)}` : 'with no end date';
    return (
      <Notice
        icon="ban"
        title={`${RESTRICTION_LABELS[type]} ${period}`}
        message="Can’t be checked in, listed or seated, and gets no event or campaign notices."
      />
    );
  }

  const refusal = checkGuestAdmission(guest, venue, now);
  const guestId = guest.id;
  return (
    <>
      <Notice message={refusal && getErrorMessage(refusal)} />
      {guest.needsCutoffReview ? (
        <CutoffReviewCard guests={[guest]} />
      ) : (
        <AttendanceButton guest={guest} />
      )}
      <ButtonRow>
        <Button
          label={guest.seat ? 'Move' : 'Seat'}
          icon={guest.seat ? 'swap-horizontal' : 'grid-outline'}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('PickSeat', { guestId })}
        />
        <Button
          label="Waitlist"
          accessibilityLabel="Add to waitlist"
          icon="add"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('AddToWaitlist', { guestId })}
        />
      </ButtonRow>
      <SeatAndEntries guest={guest} />
    </>
  );
}
