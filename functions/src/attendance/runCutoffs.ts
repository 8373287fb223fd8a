import { splitIntoChunks } from '@floorcall/domain/arrays/splitIntoChunks';
import type { Guest } from '@floorcall/domain/guests/types';
import { getNextCutoff } from '@floorcall/domain/time/calendar';

import { logActivity } from '../activity/activityWrites';
import { saveGuest } from '../guests/guestWrites';
import { scopeToVenue, type VenueContext, type VenueWriteContext } from '../pipeline/context';
import type { ScheduledJob } from '../pipeline/definitions';
import { runIsolated } from '../pipeline/runIsolated';
import { runTransaction } from '../pipeline/runTransaction';
import { removeEntries } from '../waitlist/entryWrites';

import { applyCutoff } from './attendanceWrites';

/** Short transactions, since a running game's commands wait on the same guest documents. */
const GUESTS_PER_TRANSACTION = 100;

/** Removes each entry whose guest was overdue at a cutoff, as of that cutoff. */
function removeOverdueEntries(context: VenueWriteContext, listedGuest: Guest): Guest {
  let guest = listedGuest;
  for (const entry of listedGuest.activeEntries) {
    if (entry.arrivalDeadlineAt === null) continue;
    const cutoffAt = getNextCutoff(entry.arrivalDeadlineAt, context.venue.timeZone);
    if (context.now < cutoffAt) continue;

    const cutoffContext = { ...context, now: cutoffAt };
    guest = removeEntries(cutoffContext, guest, [entry], 'noShow');
    logActivity(cutoffContext, {
      action: 'entryArrivalExpired',
      targetId: entry.entryId,
      guestIds: [guest.id],
      details: { game: entry.game, stakesLabel: entry.stakesLabel },
    });
  }
  return guest;
}

async function applyCutoffToGuests(context: VenueWriteContext, guests: Guest[]): Promise<void> {
  const guestRefs = guests.map((guest) => context.refs.guests.doc(guest.id));
  for (const guest of await context.reader.getAll(guestRefs)) {
    const updatedGuest = removeOverdueEntries(context, applyCutoff(context, guest));
    if (updatedGuest !== guest) saveGuest(context, updatedGuest);
  }
}

/** `nextCutoffAt` advances last, so that the next run finishes an interrupted one. */
async function runVenueCutoff(context: VenueContext): Promise<void> {
  const guests = await context.reader.query(context.refs.guests.where('isOnFloor', '==', true));
  for (const chunk of splitIntoChunks(guests, GUESTS_PER_TRANSACTION)) {
    await runTransaction(context, (writeContext) => applyCutoffToGuests(writeContext, chunk));
  }

  const venueRef = context.rootRefs.venues.doc(context.venue.id);
  await runTransaction(context, async ({ reader, writes }) => {
    const venue = await reader.get(venueRef);
    if (venue)
      writes.update(venueRef, { nextCutoffAt: getNextCutoff(context.now, venue.timeZone) });
  });
}

/** Closes open check-ins and removes overdue arrivals in each venue that has passed 06:00. */
export const runCutoffs: ScheduledJob = async (context) => {
  const { now, reader, rootRefs } = context;
  for (const venue of await reader.query(rootRefs.venues.where('nextCutoffAt', '<=', now))) {
    await runIsolated(context, `cutoff of venueId ${venue.id}`, () =>
      runVenueCutoff(scopeToVenue(context, venue)),
    );
  }
};
