import { DomainError } from '../errors/DomainError';
import type { EpochMs } from '../time/types';
import { checkVenueActive } from '../venues/rules';
import type { Venue } from '../venues/types';

import type { Publication, PublicationPhase, Schedule } from './types';

export function getPublicationPhase(publication: Publication, now: EpochMs): PublicationPhase {
  if (publication.status !== 'published') return publication.status;
  if (now >= publication.endsAt) return 'ended';
  return now >= publication.startsAt ? 'running' : 'scheduled';
}

export function isFinishedPhase(phase: PublicationPhase): boolean {
  return phase === 'ended' || phase === 'cancelled';
}

export function checkPublicationEdit(publication: Publication, now: EpochMs): DomainError | null {
  const phase = getPublicationPhase(publication, now);
  return isFinishedPhase(phase)
    ? new DomainError('publicationFinished', `id ${publication.id} is ${phase}`, { phase })
    : null;
}

/** Checks that something with this schedule may be published or republished. */
export function checkPublishing(
  { endsAt }: Schedule,
  venue: Venue,
  now: EpochMs,
): DomainError | null {
  return endsAt <= now
    ? new DomainError('publicationEndPassed', `endsAt ${endsAt} is not after now ${now}`)
    : checkVenueActive(venue);
}

export function checkPublicationDeletion({ id, status }: Publication): DomainError | null {
  return status === 'draft'
    ? null
    : new DomainError('publicationNotDraft', `id ${id} has status ${status}`);
}

/** Checks that an event may be cancelled, or a campaign ended by hand. */
export function checkPublicationWithdrawal(
  publication: Publication,
  now: EpochMs,
): DomainError | null {
  return publication.status === 'draft'
    ? new DomainError('publicationNotPublished', `id ${publication.id} is a draft`)
    : checkPublicationEdit(publication, now);
}
