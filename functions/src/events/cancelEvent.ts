import { checkPublicationWithdrawal } from '@floorcall/domain/engage/rules';
import { throwIfRefused } from '@floorcall/domain/errors/DomainError';

import { createPublicationActivity } from '../engage/publications';
import { scopeToVenue } from '../pipeline/context';
import type { VenueCommand } from '../pipeline/definitions';

import { sendCancellationNotices } from './cancellationNotices';
import { loadEvent } from './eventReads';

export const cancelEvent: VenueCommand<'cancelEvent'> = {
  permission: 'manageVenue',
  async execute(context, { eventId }) {
    const { now, refs, venue, writes } = context;
    const event = await loadEvent(context, eventId);
    throwIfRefused(checkPublicationWithdrawal(event, now));

    writes.update(refs.events.doc(eventId), { status: 'cancelled', hasPendingNotices: true });
    context.afterCommit((taskContext) =>
      sendCancellationNotices(scopeToVenue(taskContext, venue), eventId),
    );
    return { activity: createPublicationActivity('eventCancelled', event) };
  },
};
