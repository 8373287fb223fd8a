import { DomainError, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import {
  checkGuestUnseated,
  checkSeatOffered,
  getRequiredSeat,
} from '@floorcall/domain/seating/rules';
import { checkTransferTarget } from '@floorcall/domain/seating/transfers';
import type { TransferRequest } from '@floorcall/domain/seating/types';
import type { Table } from '@floorcall/domain/tables/types';

import { admitAndLogGuest } from '../attendance/attendanceWrites';
import { loadGuest } from '../guests/guestReads';
import { saveGuest } from '../guests/guestWrites';
import type { VenueWriteContext } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';
import { loadTable } from '../tables/tableReads';

import { createSeatActivity } from './seatActivity';
import { allocateSeat } from './seatWrites';

/** The request keeps its turn. It stays ended if the table that it named no longer qualifies. */
async function restoreTransferRequest(
  { reader, refs, writes }: VenueWriteContext,
  request: TransferRequest,
  fromTable: Table,
): Promise<void> {
  if (request.toTableId !== null) {
    const toTable = await reader.get(refs.tables.doc(request.toTableId));
    if (!toTable || checkTransferTarget(fromTable, toTable)) return;
  }
  writes.set(refs.transferRequests.doc(request.id), request);
}

/** Undoes `unseatGuest`. Unlike `seatGuest`, it keeps the guest's entries, `seatedAt` and break. */
export const restoreSeat: VenueCommand<'restoreSeat'> = {
  permission: 'operateFloor',
  getPrefetchRefs: (refs, { guestId }) => [refs.guests.doc(guestId)],
  async execute(context, { guestId }) {
    const guest = await loadGuest(context, guestId);
    throwIfRefused(checkGuestUnseated(guest));
    if (!guest.previousSeat)
      throw new DomainError('seatNotRestorable', `guestId ${guestId} has no previousSeat`);
    const { tableId, seatNo, transferRequest } = guest.previousSeat;
    const table = await loadTable(context, tableId);
    throwIfRefused(checkSeatOffered(table, seatNo, tableId));

    const admittedGuest = admitAndLogGuest(context, guest);
    const seatedGuest = allocateSeat(context, admittedGuest, table, seatNo, guest.previousSeat);
    saveGuest(context, seatedGuest);
    if (transferRequest) await restoreTransferRequest(context, transferRequest, table);
    return { activity: createSeatActivity('seatRestored', guestId, getRequiredSeat(seatedGuest)) };
  },
};
