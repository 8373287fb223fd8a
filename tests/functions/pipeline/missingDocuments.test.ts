import { createTestRoom } from '../../support/testBackend';

describe('a command on a document that does not exist', () => {
  it.each([
    ['publishCampaign', { campaignId: 'missing' }, 'campaignNotFound'],
    ['deleteRotation', { rotationId: 'missing' }, 'rotationNotFound'],
    ['resolveFloorRequest', { requestId: 'missing' }, 'floorRequestNotFound'],
    ['voidAttendance', { attendanceId: 'missing', reason: 'Wrong guest' }, 'attendanceNotFound'],
  ] as const)('refuses %s with %j as %s', async (commandName, input, code) => {
    const { owner, venueId } = await createTestRoom();

    await expect(owner.executeCommand(commandName, { venueId, ...input })).rejects.toMatchObject({
      code,
    });
  });
});
