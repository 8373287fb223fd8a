import { isInRoom } from '@floorcall/domain/attendance/rules';
import type { Guest, GuestEntry } from '@floorcall/domain/guests/types';
import { isSameGame } from '@floorcall/domain/tables/games';
import type { GameStakes } from '@floorcall/domain/tables/types';
import type { RemovalReason, WaitlistEntry } from '@floorcall/domain/waitlist/types';

import type { VenueWriteContext } from '../pipeline/context';
import { incrementEntryCount } from '../venues/summaryWrites';

// Each function returns the updated guest, which the caller saves.

/** Adds an entry to a waitlist that the guest is not on. */
export function addEntry(
  context: VenueWriteContext,
  guest: Guest,
  fields: GameStakes & Pick<WaitlistEntry, 'position' | 'source' | 'arrivalDeadlineAt'>,
): Guest {
  const { game, stakesLabel, position, source, arrivalDeadlineAt } = fields;
  const entryRef = context.refs.waitlist.doc();
  context.writes.set(entryRef, {
    id: entryRef.id,
    venueId: context.venue.id,
    guestId: guest.id,
    game,
    stakesLabel,
    position,
    status: 'waiting',
    source,
    createdAt: context.now,
    calledAt: null,
    arrivalDeadlineAt,
    seatedAt: null,
    removalReason: null,
    closedAt: null,
  });
  incrementEntryCount(context, fields, 1);
  const guestEntry = { entryId: entryRef.id, game, stakesLabel, arrivalDeadlineAt };
  return { ...guest, activeEntries: [...guest.activeEntries, guestEntry] };
}

/** Returns a removed entry to its list, as waiting. */
export function reopenEntry(context: VenueWriteContext, guest: Guest, entry: WaitlistEntry): Guest {
  const { id, game, stakesLabel } = entry;
  const arrivalDeadlineAt = isInRoom(guest) ? null : entry.arrivalDeadlineAt;
  context.writes.update(context.refs.waitlist.doc(id), {
    status: 'waiting',
    calledAt: null,
    arrivalDeadlineAt,
    removalReason: null,
    closedAt: null,
  });
  incrementEntryCount(context, entry, 1);
  const guestEntry = { entryId: id, game, stakesLabel, arrivalDeadlineAt };
  return { ...guest, activeEntries: [...guest.activeEntries, guestEntry] };
}

function closeEntries(
  context: VenueWriteContext,
  guest: Guest,
  entries: readonly GuestEntry[],
  getChanges: (entry: GuestEntry) => Partial<WaitlistEntry>,
): Guest {
  for (const entry of entries) {
    context.writes.update(context.refs.waitlist.doc(entry.entryId), {
      ...getChanges(entry),
      closedAt: context.now,
    });
    incrementEntryCount(context, entry, -1);
  }
  const closedEntryIds = entries.map((entry) => entry.entryId);
  return {
    ...guest,
    activeEntries: guest.activeEntries.filter((entry) => !closedEntryIds.includes(entry.entryId)),
  };
}

/** Only the entry for `seatedGame` gets `seatedAt`, so that one wait is measured per seating. */
export function markEntriesSeated(
  context: VenueWriteContext,
  guest: Guest,
  entries: readonly GuestEntry[],
  seatedGame: GameStakes,
): Guest {
  return closeEntries(context, guest, entries, (entry) => ({
    status: 'seated',
    seatedAt: isSameGame(entry, seatedGame) ? context.now : null,
  }));
}

export function removeEntries(
  context: VenueWriteContext,
  guest: Guest,
  entries: readonly GuestEntry[],
  removalReason: RemovalReason,
): Guest {
  return closeEntries(context, guest, entries, () => ({ status: 'removed', removalReason }));
}

/** Turns the entries of a guest who had not arrived into ordinary ones. */
export function clearArrivalDeadlines({ refs, writes }: VenueWriteContext, guest: Guest): Guest {
  for (const entry of guest.activeEntries) {
    if (entry.arrivalDeadlineAt !== null)
      writes.update(refs.waitlist.doc(entry.entryId), { arrivalDeadlineAt: null });
  }
  return {
    ...guest,
    activeEntries: guest.activeEntries.map((entry) => ({ ...entry, arrivalDeadlineAt: null })),
  };
}
