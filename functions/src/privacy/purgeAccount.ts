import { getCollectionGroup, getVenueRefs } from '../database/refs';
import { scopeToVenue, type Context, type WriteContext } from '../pipeline/context';
import { runTransaction } from '../pipeline/runTransaction';
import { closeSeatRequest } from '../seatRequests/seatRequestWrites';

import { loadLinkedGuests, loadRecordVenues, loadUserSeatRequests } from './accountReads';
import { deleteDocuments } from './deleteDocuments';

async function deleteSignIn({ dependencies }: Context, userId: string): Promise<void> {
  try {
    await dependencies.auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted = (error as { code?: unknown }).code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

async function cancelSeatRequests(context: WriteContext, userId: string): Promise<void> {
  const requests = await loadUserSeatRequests(context, userId);
  const pendingRequests = requests.filter((request) => request.status === 'pending');
  for (const venue of await loadRecordVenues(context, pendingRequests)) {
    for (const request of pendingRequests.filter(({ venueId }) => venueId === venue.id)) {
      closeSeatRequest(scopeToVenue(context, venue), request, 'cancelled');
    }
  }
}

/** A guest is the venue's own record, which only `eraseGuest` removes. */
async function unlinkGuests(context: WriteContext, userId: string): Promise<void> {
  for (const { id, venueId } of await loadLinkedGuests(context, userId)) {
    const guestRef = getVenueRefs(context.rootRefs, venueId).guests.doc(id);
    context.writes.update(guestRef, { playerAppUserId: null });
  }
}

async function clearAcknowledgerName(context: WriteContext, userId: string): Promise<void> {
  const requests = await context.reader.query(
    getCollectionGroup(context.dependencies.firestore, 'floorRequests')
      .where('acknowledgedBy', '==', userId)
      .where('status', '==', 'acknowledged'),
  );
  for (const { id, venueId } of requests) {
    const requestRef = getVenueRefs(context.rootRefs, venueId).floorRequests.doc(id);
    context.writes.update(requestRef, { acknowledgedByName: null });
  }
}

/** Removes what `deleteAccount` leaves of an account. Every step can be repeated. */
export async function purgeAccount(context: Context, userId: string): Promise<void> {
  const { privacyRequests, users } = context.rootRefs;
  await deleteSignIn(context, userId);
  for (const collection of await users.doc(userId).listCollections()) {
    await deleteDocuments(context, collection);
  }
  await deleteDocuments(context, privacyRequests.where('userId', '==', userId));
  await runTransaction(context, async (writeContext) => {
    await cancelSeatRequests(writeContext, userId);
    await unlinkGuests(writeContext, userId);
    await clearAcknowledgerName(writeContext, userId);
  });
}
