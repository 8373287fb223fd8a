import { splitIntoChunks } from '@floorcall/domain/arrays/splitIntoChunks';
import { MAX_GUESTS_PER_COMMAND, type CutoffResolution } from '@floorcall/domain/attendance/api';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { formatCount } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useVenue } from '../../stores/sessionStore';

import { describeCheckOut } from './guestStatus';

/** "Still here" and "Gone", for one flagged guest or for many. */
export function CutoffReviewButtons({ guests }: { guests: readonly Guest[] }): ReactNode {
  const venueId = useVenue().id;
  const requestConfirmation = useConfirm();
  const resolveCutoffReview = useCommand('resolveCutoffReview');
  const onlyGuest = guests.length === 1 ? guests[0] : undefined;
  const subject = onlyGuest ? getFullName(onlyGuest) : formatCount(guests.length, 'guest');

  async function submitResolution(resolution: CutoffResolution): Promise<void> {
    let refusedCount = 0;
    for (const chunk of splitIntoChunks(guests, MAX_GUESTS_PER_COMMAND)) {
      const guestIds = chunk.map((guest) => guest.id);
      const result = await resolveCutoffReview.execute({ venueId, guestIds, resolution });
      if (!result) return;
      refusedCount += result.refusedCount;
    }
    if (refusedCount > 0) {
      const message = `${formatCount(refusedCount, 'guest')} can’t be admitted. Their profile says why.`;
      showToast({ message, tone: 'danger' });
    } else {
      showToast({ message: `${subject} ${resolution === 'present' ? 'checked in' : 'cleared'}` });
    }
  }

  async function confirmAbsence(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Mark ${subject} as gone?`,
      message:
        (onlyGuest && describeCheckOut(onlyGuest)) ??
        'This frees their seats and takes them off every waitlist.',
      confirmLabel: 'Mark as gone',
      isDestructive: true,
    });
    if (isConfirmed) await submitResolution('absent');
  }

  const { isDisabled, pendingInput } = resolveCutoffReview;
  return (
    <ButtonRow>
      <Button
        label={onlyGuest ? 'Still here' : 'All still here'}
        accessibilityLabel={onlyGuest && `${subject} is still here`}
        isCompact
        isDisabled={isDisabled}
        isLoading={pendingInput?.resolution === 'present'}
        onPress={() => submitResolution('present')}
      />
      <Button
        label={onlyGuest ? 'Gone' : 'All gone'}
        accessibilityLabel={onlyGuest && `${subject} is gone`}
        variant="secondary"
        isCompact
        isDisabled={isDisabled}
        isLoading={pendingInput?.resolution === 'absent'}
        onPress={confirmAbsence}
      />
    </ButtonRow>
  );
}
