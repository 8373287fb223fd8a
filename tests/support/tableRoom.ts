import type { CommandInput, CommandName } from '@floorcall/domain/api';

import { readDocument } from './documents';
import { createTestRoom } from './testBackend';

/** A test room with a stopped clock and the Hold'em 1/2 tables T1 (`tableId`) and T2 (`otherTableId`). */
export async function createTableRoom() {
  const room = await createTestRoom({ time: '2027-01-10T20:00:00-05:00' });
  return {
    ...room,
    tableId: await room.openTable(),
    otherTableId: await room.openTable(),
    /** Sends a command as the owner, in this venue. */
    execute: <Name extends CommandName>(
      commandName: Name,
      input: Omit<CommandInput<Name>, 'venueId'>,
    ) =>
      room.owner.executeCommand(commandName, {
        venueId: room.venueId,
        ...input,
      } as CommandInput<Name>),
    readTransferRequest: (guestId: string) => readDocument(room.refs.transferRequests.doc(guestId)),
    readEntry: (entryId: string | undefined) =>
      readDocument(room.refs.waitlist.doc(String(entryId))),
  };
}

/** `applied` or the refusal's code for each command, sorted. */
export async function getOutcomes(commands: Promise<unknown>[]) {
  const results = await Promise.allSettled(commands);
  return results
    .map((result) =>
      result.status === 'fulfilled' ? 'applied' : (result.reason as { code: string }).code,
    )
    .sort();
}
