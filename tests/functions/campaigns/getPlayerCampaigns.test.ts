import { DAY_MS } from '@floorcall/domain/time/types';

import type { Account } from '../../../dev/backend/account';
import {
  createCampaign,
  createLinkedPlayer,
  createScheduleInput,
  createVisitingGuest,
  getTimesDaysAgo,
} from '../../support/engage';
import { createAccount } from '../../support/room';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

const time = '2027-01-14T20:00:00Z';

/** A room with a player whose guest meets the default rule of 3 visits in 30 days. */
async function createRoomWithPlayer(visitDaysAgo = [1, 2, 3]) {
  const room = await createTestRoom({ time });
  const guestId = await createVisitingGuest(room, getTimesDaysAgo(room, visitDaysAgo));
  return { room, guestId, player: await createLinkedPlayer(room, guestId) };
}

async function loadCampaigns({ venueId }: TestRoom, player: Account) {
  return (await player.executeQuery('getPlayerCampaigns', { venueId })).campaigns;
}

describe('getPlayerCampaigns', () => {
  it('gives a qualifying player the public fields of a campaign, and no others', async () => {
    const { room, player } = await createRoomWithPlayer();
    const campaignId = await createCampaign(room, { shouldPublish: true });

    expect(await loadCampaigns(room, player)).toEqual([
      {
        campaignId,
        title: 'Regulars’ night',
        message: 'First pick of seats on Thursday.',
        startsAt: Date.parse(time),
        endsAt: Date.parse(time) + 7 * DAY_MS,
      },
    ]);
  });

  it('omits a draft', async () => {
    const { room, player } = await createRoomWithPlayer();
    await createCampaign(room);

    expect(await loadCampaigns(room, player)).toEqual([]);
  });

  it('omits a campaign that only another guest qualifies for', async () => {
    const { room, player } = await createRoomWithPlayer([1, 2]);
    await createVisitingGuest(room, getTimesDaysAgo(room, [1, 2, 3]));
    await createCampaign(room, { shouldPublish: true });

    expect(await loadCampaigns(room, player)).toEqual([]);
  });

  it('applies the window of each campaign', async () => {
    const { room, player } = await createRoomWithPlayer([1, 2, 20]);
    await createCampaign(room, { title: 'Month', shouldPublish: true });
    await createCampaign(room, { rule: { minVisits: 3, windowDays: 7 }, shouldPublish: true });

    expect(await loadCampaigns(room, player)).toMatchObject([{ title: 'Month' }]);
  });

  it('evaluates the rule when it is read', async () => {
    const { room, player } = await createRoomWithPlayer([1, 2, 29]);
    await createCampaign(room, { shouldPublish: true });
    room.backend.advanceTime(2 * DAY_MS);

    expect(await loadCampaigns(room, player)).toEqual([]);
  });

  it('omits a campaign before its start', async () => {
    const { room, player } = await createRoomWithPlayer();
    const schedule = createScheduleInput(room.backend.getTime(), 1, 7);
    await createCampaign(room, { ...schedule, shouldPublish: true });

    expect(await loadCampaigns(room, player)).toEqual([]);
  });

  it('omits a campaign from endsAt on, before the job has run', async () => {
    const { room, player } = await createRoomWithPlayer();
    await createCampaign(room, { shouldPublish: true });
    room.backend.advanceTime(7 * DAY_MS);

    expect(await loadCampaigns(room, player)).toEqual([]);
  });

  it('omits a campaign that was ended by hand', async () => {
    const { room, player } = await createRoomWithPlayer();
    const campaignId = await createCampaign(room, { shouldPublish: true });
    await room.owner.executeCommand('endCampaign', { venueId: room.venueId, campaignId });

    expect(await loadCampaigns(room, player)).toEqual([]);
  });

  it('gives nothing to a player who is linked to no guest', async () => {
    const { room } = await createRoomWithPlayer();
    await createCampaign(room, { shouldPublish: true });

    expect(await loadCampaigns(room, await createAccount(room.backend))).toEqual([]);
  });

  it('gives a self-excluded guest nothing', async () => {
    const { room, guestId, player } = await createRoomWithPlayer();
    const { venueId } = room;
    await createCampaign(room, { shouldPublish: true });
    await room.owner.executeCommand('restrictGuest', { venueId, guestId, type: 'selfExcluded' });

    expect(await loadCampaigns(room, player)).toEqual([]);
  });
});

describe('a player', () => {
  it('cannot list the eligible guests', async () => {
    const { room, player } = await createRoomWithPlayer();

    await expect(
      player.executeQuery('getEligibleGuests', {
        venueId: room.venueId,
        rule: { minVisits: 1, windowDays: 30 },
      }),
    ).rejects.toMatchObject({ code: 'noAccess' });
  });
});
