import { splitIntoChunks } from '@floorcall/domain/arrays/splitIntoChunks';
import { MAX_GUESTS_PER_COMMAND } from '@floorcall/domain/attendance/api';
import { getSortedTables } from '@floorcall/domain/floor/selectors';
import { isTableRunning } from '@floorcall/domain/tables/rules';
import { formatCount } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

/** While no table is running, offers to check out the guests who remain. */
export function ClosingCard(): ReactNode {
  const venueId = useVenue().id;
  const requestConfirmation = useConfirm();
  const checkOutGuests = useCommand('checkOutGuests');
  const remainingCount = useFloorStore((floor) =>
    getSortedTables(floor).some(isTableRunning) ? 0 : floor.guests.size,
  );

  async function confirmCheckOut(): Promise<void> {
    const remainingIds = [...useFloorStore.getState().guests.keys()];
    const isConfirmed = await requestConfirmation({
      title: `Check out ${formatCount(remainingIds.length, 'guest')}?`,
      message: 'Their visits end, and every waitlist is cleared, call-ins included.',
      confirmLabel: 'Check out everyone',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    let checkedOutCount = 0;
    for (const guestIds of splitIntoChunks(remainingIds, MAX_GUESTS_PER_COMMAND)) {
      const result = await checkOutGuests.execute({ venueId, guestIds });
      if (!result) return;
      checkedOutCount += result.checkedOutCount;
    }
    showToast({ message: `${formatCount(checkedOutCount, 'guest')} checked out` });
  }

  if (remainingCount === 0) return null;
  return (
    <ListGroup>
      <ListRow
        title="Closing the room?"
        subtitle={`${formatCount(remainingCount, 'guest')} still checked in or listed`}
        leading={<IconTile icon="moon-outline" />}
        isLoading={checkOutGuests.isPending}
        isDisabled={checkOutGuests.isDisabled}
        onPress={confirmCheckOut}
      />
    </ListGroup>
  );
}
