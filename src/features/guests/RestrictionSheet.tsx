import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { checkRestrictionEndDate } from '@floorcall/domain/guests/restrictions';
import {
  getActiveRestriction,
  getFullName,
  RESTRICTION_LABELS,
} from '@floorcall/domain/guests/rules';
import { RESTRICTION_TYPES, type Guest } from '@floorcall/domain/guests/types';
import { addCalendarDays, getCalendarDate } from '@floorcall/domain/time/calendar';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { DateTimeFields } from '../../components/DateTimeFields';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { getServerTime } from '../../stores/clockStore';
import { useMembership, useVenue } from '../../stores/sessionStore';

import { describeCheckOut } from './guestStatus';
import { useLiveGuest } from './useLiveGuest';

const SHEET_TITLE = 'Restrict admission';
const INITIAL_DURATION_DAYS = 30;

const TYPE_DESCRIPTIONS = {
  barred: 'The house refuses this guest',
  selfExcluded: 'The guest asked to be kept out',
};

const DURATION_SEGMENTS = [
  { value: 'indefinite', label: 'No end date' },
  { value: 'dated', label: 'Until a date' },
] as const;

function RestrictionForm({ guest }: { guest: Guest }): ReactNode {
  const { id: venueId, timeZone } = useVenue();
  const { role } = useMembership();
  const closeSheet = useClose();
  const restrictGuest = useCommand('restrictGuest', { errorDisplay: 'inline' });
  const now = getServerTime();
  const today = getCalendarDate(now, timeZone);
  const currentRestriction = getActiveRestriction(guest, timeZone, now);
  const [type, setType] = useState(currentRestriction?.type ?? 'barred');
  const [endDate, setEndDate] = useState(currentRestriction?.endDate ?? null);
  const refusal = checkRestrictionEndDate(guest, endDate, role, timeZone, now);

  async function submitRestriction(): Promise<void> {
    if (!(await restrictGuest.execute({ venueId, guestId: guest.id, type, endDate }))) return;
    closeSheet();
    showToast({ message: `${getFullName(guest)} is ${RESTRICTION_LABELS[type].toLowerCase()}` });
  }

  return (
    <Sheet
      title={SHEET_TITLE}
      subtitle={`${getFullName(guest)} · only a manager can lift it`}
      footer={
        <>
          <Notice message={restrictGuest.errorMessage} />
          <Button
            label={currentRestriction ? 'Save restriction' : 'Restrict guest'}
            variant="danger"
            isLoading={restrictGuest.isPending}
            isDisabled={restrictGuest.isDisabled || refusal !== null}
            onPress={submitRestriction}
          />
        </>
      }
    >
      <ListGroup>
        {RESTRICTION_TYPES.map((option) => (
          <ListRow
            key={option}
            title={RESTRICTION_LABELS[option]}
            subtitle={TYPE_DESCRIPTIONS[option]}
            isSelected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </ListGroup>
      <SegmentedControl
        segments={DURATION_SEGMENTS}
        value={endDate === null ? 'indefinite' : 'dated'}
        onChange={(duration) =>
          setEndDate(
            duration === 'dated'
              ? (endDate ?? addCalendarDays(today, INITIAL_DURATION_DAYS))
              : null,
          )
        }
      />
      {endDate !== null && (
        <DateTimeFields
          fields={[
            {
              label: 'Last day',
              mode: 'date',
              value: endDate,
              minimumDate: today,
              errorMessage: refusal && getErrorMessage(refusal),
              onChange: setEndDate,
            },
          ]}
        />
      )}
      {guest.isOnFloor && (
        <Notice
          tone="warning"
          title="They’ll be checked out"
          message={describeCheckOut(guest) ?? 'Their visit ends now.'}
        />
      )}
    </Sheet>
  );
}

export function RestrictionSheet({ route }: RouteProps<'GuestRestriction'>): ReactNode {
  const { guest, fallback } = useLiveGuest(route.params.guestId);
  return guest ? <RestrictionForm guest={guest} /> : <Sheet title={SHEET_TITLE}>{fallback}</Sheet>;
}
