import { isGuestRestricted, loadCurrentPublications } from '../engage/publications';
import type { AccountQuery } from '../pipeline/definitions';
import { findLinkedGuest, scopeToPlayerVenue } from '../players/playerReads';

export const getPlayerEvents: AccountQuery<'getPlayerEvents'> = {
  permission: 'player',
  async execute(playerContext, { venueId }) {
    const context = await scopeToPlayerVenue(playerContext, venueId);
    const guest = await findLinkedGuest(context, context.caller.userId);
    if (isGuestRestricted(context, guest)) return { events: [] };

    const events = await loadCurrentPublications(context, context.refs.events);
    return {
      events: events.map(({ id, title, description, startsAt, endsAt }) => ({
        eventId: id,
        title,
        description,
        startsAt,
        endsAt,
      })),
    };
  },
};
