import type { PlayerEntry, PlayerGame } from '@floorcall/domain/players/types';
import { gameStakesSchema } from '@floorcall/domain/tables/api';
import { formatGame, isSameGame } from '@floorcall/domain/tables/games';
import { GAMES, type GameStakes } from '@floorcall/domain/tables/types';
import type { FollowedVenue } from '@floorcall/domain/users/types';
import { formatEstimatedWait } from '@floorcall/domain/waitlist/estimates';
import { formatTableCount } from '@floorcall/domain/waitlist/lists';
import { deleteDoc, doc, setDoc, type DocumentReference } from 'firebase/firestore';

import type { Player } from './signInPlayer';

interface PlayerCommand {
  parameters: string[];
  description: string;
  /** Resolves to the lines to print. */
  run: (player: Player, ...commandArguments: string[]) => Promise<string[]>;
}

/** `venue` is the name of a listed venue, or an id. */
async function findVenueId({ api }: Player, venue: string): Promise<string> {
  const { venues } = await api.executeQuery('searchPlayerVenues', { query: venue });
  if (venues.length > 1)
    throw new Error(`venue "${venue}" matches ${venues.length} venues; pass an id`);
  if (venues[0]) return venues[0].venueId;
  if (venue.includes(' ')) throw new Error(`venue "${venue}" matches no listed venue; pass its id`);
  return venue;
}

function parseGame(game: string, stakesLabel: string): GameStakes {
  const name = GAMES.find((knownGame) => knownGame === game.toLowerCase());
  if (!name) throw new Error(`game "${game}" is not one of ${GAMES.join(', ')}`);
  return gameStakesSchema.validateSync({ game: name, stakesLabel });
}

function formatPlayerGame(game: PlayerGame): string {
  const { waitingCount, estimatedWaitMinutes } = game;
  const estimate = estimatedWaitMinutes ? `, ${formatEstimatedWait(estimatedWaitMinutes)}` : '';
  return `${formatGame(game)}: ${formatTableCount(game)}, ${waitingCount} waiting${estimate}`;
}

function formatPlayerEntry(entry: PlayerEntry): string {
  return `${formatGame(entry)}: number ${entry.position}${entry.callDeadlineAt ? ', called' : ''}`;
}

function getFollowedVenueRef({ firestore, userId }: Player, venueId: string): DocumentReference {
  return doc(firestore, 'users', userId, 'followedVenues', venueId);
}

export const PLAYER_COMMANDS: Record<string, PlayerCommand> = {
  search: {
    parameters: ['<text>'],
    description: 'Find listed venues by name or address',
    async run({ api }, query) {
      const { venues } = await api.executeQuery('searchPlayerVenues', { query });
      return venues.map((venue) => `${venue.venueId}  ${venue.name}, ${venue.addressText}`);
    },
  },
  games: {
    parameters: ['<venue>'],
    description: 'Show the running games and list lengths',
    async run(player, venue) {
      const venueId = await findVenueId(player, venue);
      const { games } = await player.api.executeQuery('getPlayerVenue', { venueId });
      return games.map(formatPlayerGame);
    },
  },
  request: {
    parameters: ['<venue>', '<game>', '<stakes>'],
    description: 'Ask for a seat, such as: holdem 1/2',
    async run(player, venue, gameName, stakesLabel) {
      const game = parseGame(gameName, stakesLabel);
      const venueId = await findVenueId(player, venue);
      await player.api.executeCommand('createSeatRequest', { venueId, ...game });
      return [`Requested a ${formatGame(game)} seat.`];
    },
  },
  cancel: {
    parameters: ['<venue>', '<game>', '<stakes>'],
    description: 'Cancel a pending request',
    async run(player, venue, gameName, stakesLabel) {
      const game = parseGame(gameName, stakesLabel);
      const venueId = await findVenueId(player, venue);
      const { requests } = await player.api.executeQuery('getPlayerWaitlist', { venueId });
      const request = requests.find((item) => item.status === 'pending' && isSameGame(item, game));
      if (!request) throw new Error(`no request for ${formatGame(game)} is pending`);
      await player.api.executeCommand('cancelSeatRequest', {
        venueId,
        requestId: request.requestId,
      });
      return [`Cancelled the ${formatGame(game)} request.`];
    },
  },
  status: {
    parameters: ['<venue>'],
    description: 'Show your positions and requests',
    async run(player, venue) {
      const venueId = await findVenueId(player, venue);
      const { entries, requests } = await player.api.executeQuery('getPlayerWaitlist', { venueId });
      return [
        ...entries.map(formatPlayerEntry),
        ...requests.map((request) => `${formatGame(request)}: request ${request.status}`),
      ];
    },
  },
  follow: {
    parameters: ['<venue>'],
    description: 'Be notified when an event is cancelled',
    async run(player, venue) {
      const venueId = await findVenueId(player, venue);
      const { name } = (await player.api.executeQuery('getPlayerVenue', { venueId })).venue;
      const { userId } = player;
      const followedVenue: FollowedVenue = { id: venueId, venueId, userId, createdAt: Date.now() };
      await setDoc(getFollowedVenueRef(player, venueId), followedVenue);
      return [`Following ${name}.`];
    },
  },
  unfollow: {
    parameters: ['<venue>'],
    description: 'Stop following the venue',
    async run(player, venue) {
      await deleteDoc(getFollowedVenueRef(player, await findVenueId(player, venue)));
      return ['No longer following.'];
    },
  },
  events: {
    parameters: ['<venue>'],
    description: 'Show the published events',
    async run(player, venue) {
      const venueId = await findVenueId(player, venue);
      const { events } = await player.api.executeQuery('getPlayerEvents', { venueId });
      return events.map((event) => `${new Date(event.startsAt).toLocaleString()}  ${event.title}`);
    },
  },
  campaigns: {
    parameters: ['<venue>'],
    description: 'Show the campaigns that you qualify for',
    async run(player, venue) {
      const venueId = await findVenueId(player, venue);
      const { campaigns } = await player.api.executeQuery('getPlayerCampaigns', { venueId });
      return campaigns.map((campaign) => `${campaign.title}: ${campaign.message}`);
    },
  },
};
