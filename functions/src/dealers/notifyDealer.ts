import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';

import { notifyUsers } from '../notifications/notify';
import type { VenueWriteContext } from '../pipeline/context';

/** After the commit, sends the dealer to `table`, or on break if it is null. */
export function notifyDealer(
  { afterCommit, venue }: VenueWriteContext,
  userId: string,
  table: Table | null,
): void {
  afterCommit((context) =>
    notifyUsers(context, [userId], {
      title: table ? `You’re dealing ${table.label}` : 'You’re on break',
      body: table ? `${formatGame(table)} at ${venue.name}` : venue.name,
      data: { venueId: venue.id, screen: 'DealerHome' },
    }),
  );
}
