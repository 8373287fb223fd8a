import type { PlayerEntry, PlayerRequest } from '@floorcall/domain/players/types';
import { getCallDeadline, isEntryActive } from '@floorcall/domain/waitlist/rules';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';

import type { VenueContext } from '../pipeline/context';
import type { AccountQuery } from '../pipeline/definitions';
import { getListQuery } from '../waitlist/entryReads';

import { findLinkedGuest, scopeToPlayerVenue } from './playerReads';

const MAX_REQUESTS_READ = 20;

async function loadPlayerEntry(
  { reader, refs }: VenueContext,
  entry: WaitlistEntry,
): Promise<PlayerEntry> {
  const { game, stakesLabel, createdAt, arrivalDeadlineAt } = entry;
  const aheadCount = await reader.count(
    getListQuery(refs, entry).endBefore(entry.position, entry.id),
  );
  return {
    game,
    stakesLabel,
    position: aheadCount + 1,
    createdAt,
    callDeadlineAt: getCallDeadline(entry),
    arrivalDeadlineAt,
  };
}

async function loadPlayerEntries(context: VenueContext, userId: string): Promise<PlayerEntry[]> {
  const guest = await findLinkedGuest(context, userId);
  if (!guest) return [];
  const entries = await context.reader.getAll(
    guest.activeEntries.map(({ entryId }) => context.refs.waitlist.doc(entryId)),
  );
  return Promise.all(entries.filter(isEntryActive).map((entry) => loadPlayerEntry(context, entry)));
}

async function loadPlayerRequests(
  { reader, refs }: VenueContext,
  userId: string,
): Promise<PlayerRequest[]> {
  const requests = await reader.query(
    refs.seatRequests
      .where('playerAppUserId', '==', userId)
      .orderBy('createdAt', 'desc')
      .limit(MAX_REQUESTS_READ),
  );
  return requests.map(({ id, game, stakesLabel, status, createdAt }) => ({
    requestId: id,
    game,
    stakesLabel,
    status,
    createdAt,
  }));
}

export const getPlayerWaitlist: AccountQuery<'getPlayerWaitlist'> = {
  permission: 'player',
  async execute(playerContext, { venueId }) {
    const context = await scopeToPlayerVenue(playerContext, venueId);
    const [entries, requests] = await Promise.all([
      loadPlayerEntries(context, context.caller.userId),
      loadPlayerRequests(context, context.caller.userId),
    ]);
    return { entries, requests };
  },
};
