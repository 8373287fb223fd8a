import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';

import { describeCheckOut, getCheckOutConfirmation } from './guestStatus';

/** Checks the guest in or out. A check-out that frees a seat or waitlist entries asks first. */
export function AttendanceButton({
  guest,
  isCompact,
}: {
  guest: Guest;
  isCompact?: boolean;
}): ReactNode {
  const requestConfirmation = useConfirm();
  const checkInGuest = useCommand('checkInGuest');
  const checkOutGuest = useCommand('checkOutGuest');
  const input = { venueId: guest.venueId, guestId: guest.id };
  const name = getFullName(guest);

  async function submitCheckIn(): Promise<void> {
    if (await checkInGuest.execute(input)) showToast({ message: `${name} checked in` });
  }

  async function submitCheckOut(): Promise<void> {
    const isConfirmed =
      describeCheckOut(guest) === null ||
      (await requestConfirmation(getCheckOutConfirmation(guest)));
    if (isConfirmed && (await checkOutGuest.execute(input))) {
      showToast({ message: `${name} checked out` });
    }
  }

  const isCheckedIn = guest.openAttendance !== null;
  const label = isCheckedIn ? 'Check out' : 'Check in';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${name}`}
      variant={isCheckedIn ? 'secondary' : 'primary'}
      isCompact={isCompact}
      isDisabled={checkInGuest.isDisabled}
      isLoading={checkInGuest.isPending || checkOutGuest.isPending}
      onPress={isCheckedIn ? submitCheckOut : submitCheckIn}
    />
  );
}
