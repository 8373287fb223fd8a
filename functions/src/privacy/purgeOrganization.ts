import type { Query } from 'firebase-admin/firestore';

import { getCollectionGroup } from '../database/refs';
import type { Context } from '../pipeline/context';

import { deleteDocuments } from './deleteDocuments';

/** Keeps one attempt within a callable's timeout, and the other jobs on time. */
export const MAX_DELETED_DOCUMENTS_PER_ATTEMPT = 2000;

async function listVenueQueries(context: Context, venueId: string): Promise<Query<unknown>[]> {
  const { firestore } = context.dependencies;
  return [
    getCollectionGroup(firestore, 'seats').where('venueId', '==', venueId),
    getCollectionGroup(firestore, 'followedVenues').where('venueId', '==', venueId),
    // Listed, not named, so that no collection can be forgotten.
    ...(await context.rootRefs.venues.doc(venueId).listCollections()),
  ];
}

/** Deletes the next part of a closed organization's records. Returns true once none is left. */
export async function purgeOrganization(
  context: Context,
  organizationId: string,
  venueIds: readonly string[],
): Promise<boolean> {
  const { inviteCodes, privacyRequests } = context.rootRefs;
  const venueQueries = await Promise.all(
    venueIds.map((venueId) => listVenueQueries(context, venueId)),
  );
  const queries = [
    inviteCodes.where('organizationId', '==', organizationId),
    privacyRequests.where('organizationId', '==', organizationId),
    ...venueQueries.flat(),
  ];
  let remainingCount = MAX_DELETED_DOCUMENTS_PER_ATTEMPT;
  for (const query of queries) {
    remainingCount -= await deleteDocuments(context, query, remainingCount);
    if (remainingCount === 0) return false;
  }
  return true;
}
