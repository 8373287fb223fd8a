import type { ActivityDetails } from '@floorcall/domain/activity/types';
import type { Guest } from '@floorcall/domain/guests/types';
import type { Table } from '@floorcall/domain/tables/types';
import { findGuestEntry } from '@floorcall/domain/waitlist/rules';

import type { VenueWriteContext } from '../pipeline/context';
import { getListQuery } from '../waitlist/entryReads';

/**
 * The log's record of the guests in the room who were ahead of `guest` on the list for the table's
 * game. It takes no lock, since a query in the transaction would make seatings wait for each other.
 */
export async function loadSkipDetails(
  { lockFreeReader, refs }: VenueWriteContext,
  guest: Guest,
  table: Table,
): Promise<Pick<ActivityDetails, 'skippedCount'>> {
  const guestEntry = findGuestEntry(guest, table);
  if (!guestEntry || guest.seat?.tableId === table.id) return {};
  const entry = await lockFreeReader.get(refs.waitlist.doc(guestEntry.entryId));
  if (!entry) return {};
  const skippedCount = await lockFreeReader.count(
    getListQuery(refs, entry)
      .where('arrivalDeadlineAt', '==', null)
      .where('position', '<', entry.position),
  );
  return skippedCount > 0 ? { skippedCount } : {};
}
