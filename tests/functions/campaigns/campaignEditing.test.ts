import type { CommandInput } from '@floorcall/domain/api';
import { DAY_MS } from '@floorcall/domain/time/types';

import { endDueCampaigns } from '../../../functions/src/campaigns/campaignEnding';
import { createContext } from '../../../functions/src/pipeline/context';
import { readDocument } from '../../support/documents';
import { createCampaign, createCampaignFields } from '../../support/engage';
import { createTestRoom, type TestRoom } from '../../support/testBackend';

const time = '2027-01-14T20:00:00Z';

function readCampaign(room: TestRoom, campaignId: string) {
  return readDocument(room.refs.campaigns.doc(campaignId));
}

function updateCampaign(
  { backend, owner, venueId }: TestRoom,
  campaignId: string,
  changes: Partial<CommandInput<'updateCampaign'>>,
) {
  const fields = { ...createCampaignFields(backend.getTime()), ...changes };
  return owner.executeCommand('updateCampaign', { venueId, campaignId, ...fields });
}

function runCampaignCommand(
  { owner, venueId }: TestRoom,
  commandName: 'publishCampaign' | 'endCampaign' | 'deleteCampaign',
  campaignId: string,
) {
  return owner.executeCommand(commandName, { venueId, campaignId });
}

async function runEndingJob(room: TestRoom) {
  const context = createContext(room.backend.dependencies, 'system');
  await endDueCampaigns(context);
  return context.usage;
}

describe('createCampaign', () => {
  it('saves a draft with its rule', async () => {
    const room = await createTestRoom();

    const campaignId = await createCampaign(room, { rule: { minVisits: 5, windowDays: 366 } });

    expect(await readCampaign(room, campaignId)).toMatchObject({
      status: 'draft',
      rule: { minVisits: 5, windowDays: 366 },
    });
  });

  it.each([
    ['a message of 501 characters', { message: 'x'.repeat(501) }],
    ['a window of 367 days', { rule: { minVisits: 3, windowDays: 367 } }],
    ['zero visits', { rule: { minVisits: 0, windowDays: 30 } }],
    ['a missing rule', { rule: undefined }],
  ])('rejects %s', async (_description, fields) => {
    const room = await createTestRoom();

    await expect(createCampaign(room, fields)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it.each(['title', 'message'])('rejects refused wording in the %s', async (fieldName) => {
    const room = await createTestRoom();

    await expect(createCampaign(room, { [fieldName]: 'Easy Cash-Out' })).rejects.toMatchObject({
      code: 'campaignWordingRefused',
      parameters: { phrase: 'cash out' },
    });
  });
});

describe('publishCampaign', () => {
  it('writes an activity entry', async () => {
    const room = await createTestRoom();
    const campaignId = await createCampaign(room);

    await runCampaignCommand(room, 'publishCampaign', campaignId);

    expect(await room.readActivity('campaignPublished')).toMatchObject([{ targetId: campaignId }]);
  });

  it('rejects an ended campaign', async () => {
    const room = await createTestRoom();
    const campaignId = await createCampaign(room, { shouldPublish: true });
    await runCampaignCommand(room, 'endCampaign', campaignId);

    await expect(runCampaignCommand(room, 'publishCampaign', campaignId)).rejects.toMatchObject({
      code: 'publicationFinished',
    });
  });
});

describe('updateCampaign', () => {
  it('republishes a published campaign', async () => {
    const room = await createTestRoom();
    const campaignId = await createCampaign(room, { shouldPublish: true });

    await updateCampaign(room, campaignId, { title: 'Thank you' });

    expect(await room.readActivity('campaignPublished')).toHaveLength(2);
  });

  it('rejects refused wording', async () => {
    const room = await createTestRoom();
    const campaignId = await createCampaign(room, { shouldPublish: true });

    await expect(
      updateCampaign(room, campaignId, { message: 'Bonus chips' }),
    ).rejects.toMatchObject({
      code: 'campaignWordingRefused',
    });
  });
});

describe('deleteCampaign', () => {
  it('deletes a draft', async () => {
    const room = await createTestRoom();
    const campaignId = await createCampaign(room);

    await runCampaignCommand(room, 'deleteCampaign', campaignId);

    expect(await readCampaign(room, campaignId)).toBeUndefined();
  });

  it('rejects a published campaign', async () => {
    const room = await createTestRoom();
    const campaignId = await createCampaign(room, { shouldPublish: true });

    await expect(runCampaignCommand(room, 'deleteCampaign', campaignId)).rejects.toMatchObject({
      code: 'publicationNotDraft',
    });
  });
});

describe('endCampaign', () => {
  it('ends a running campaign at the current time', async () => {
    const room = await createTestRoom({ time });
    const campaignId = await createCampaign(room, { shouldPublish: true });
    room.backend.advanceTime(DAY_MS);

    await runCampaignCommand(room, 'endCampaign', campaignId);

    expect(await readCampaign(room, campaignId)).toMatchObject({
      status: 'ended',
      endsAt: room.backend.getTime(),
    });
  });
});

describe('the campaign ending job', () => {
  it('ends a published campaign at endsAt', async () => {
    const room = await createTestRoom({ time });
    const campaignId = await createCampaign(room, { shouldPublish: true });
    room.backend.advanceTime(7 * DAY_MS);

    await room.backend.runJobs();

    expect(await readCampaign(room, campaignId)).toMatchObject({ status: 'ended' });
  });

  it('logs the end once and at endsAt, however late it runs', async () => {
    const room = await createTestRoom({ time });
    await createCampaign(room, { shouldPublish: true });
    room.backend.advanceTime(9 * DAY_MS);

    await runEndingJob(room);
    await runEndingJob(room);

    expect(await room.readActivity('campaignEnded')).toMatchObject([
      { at: Date.parse(time) + 7 * DAY_MS },
    ]);
  });

  it('leaves a draft whose end has passed', async () => {
    const room = await createTestRoom({ time });
    const campaignId = await createCampaign(room);
    room.backend.advanceTime(9 * DAY_MS);

    await runEndingJob(room);

    expect(await readCampaign(room, campaignId)).toMatchObject({ status: 'draft' });
  });

  it('costs one read and no write just before endsAt', async () => {
    const room = await createTestRoom({ time });
    await createCampaign(room, { shouldPublish: true });
    room.backend.advanceTime(7 * DAY_MS - 1);

    expect(await runEndingJob(room)).toEqual({ readCount: 1, writeCount: 0 });
  });
});
