import type { ActivityAction } from '@floorcall/domain/activity/types';
import { checkPublishing } from '@floorcall/domain/engage/rules';
import type { Publication } from '@floorcall/domain/engage/types';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';
import { getActiveRestriction } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import type { CollectionReference } from 'firebase-admin/firestore';

import type { Activity } from '../activity/activityWrites';
import type { VenueContext, VenueWriteContext } from '../pipeline/context';

const MAX_PLAYER_PUBLICATION_COUNT = 100;

export function createPublicationActivity(
  action: ActivityAction,
  { id, title }: Publication,
): Activity {
  return { action, targetId: id, details: { title } };
}

/** Saving one whose `status` is `published` publishes or republishes it. */
export function savePublication<Item extends Publication>(
  { now, venue, writes }: VenueWriteContext,
  collection: CollectionReference<Item>,
  publication: Item,
): void {
  const isPublished = publication.status === 'published';
  if (isPublished) throwIfRefused(checkPublishing(publication, venue, now));
  writes.set(collection.doc(publication.id), {
    ...publication,
    publishedAt: isPublished ? now : null,
  });
}

/** The published items that have not ended, the earliest start first. */
export async function loadCurrentPublications<Item extends Publication>(
  { now, reader }: VenueContext,
  collection: CollectionReference<Item>,
): Promise<Item[]> {
  const publications = await reader.query(
    collection
      .where('status', '==', 'published')
      .where('endsAt', '>', now)
      .orderBy('endsAt')
      .limit(MAX_PLAYER_PUBLICATION_COUNT),
  );
  return publications.sort((first, second) => first.startsAt - second.startsAt);
}

/** A barred or self-excluded guest receives no event, campaign or notice. */
export function isGuestRestricted({ now, venue }: VenueContext, guest: Guest | undefined): boolean {
  return guest !== undefined && getActiveRestriction(guest, venue.timeZone, now) !== null;
}
