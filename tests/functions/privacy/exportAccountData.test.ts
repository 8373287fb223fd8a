import { createAccount } from '../../support/room';
import { createTestRoom } from '../../support/testBackend';

describe('exportAccountData', () => {
  it('holds the profile, memberships and shifts', async () => {
    const room = await createTestRoom({ time: '2027-01-10T20:00:00Z' });
    const dealer = await room.addStaff('dealer', { displayName: 'Dana Wolfe' });
    await dealer.executeCommand('startShift', { venueId: room.venueId });

    const { accountData } = await dealer.executeQuery('exportAccountData', {});

    expect(accountData).toMatchObject({
      profile: { displayName: 'Dana Wolfe', email: dealer.email },
      memberships: [{ organization: 'Harbor Card Rooms', role: 'dealer' }],
      shifts: [{ venue: 'North Room', clockOnAt: '2027-01-10T20:00:00.000Z', clockOffAt: null }],
    });
  });

  it('holds the user’s activity without the guests that it concerned', async () => {
    const room = await createTestRoom();
    const guestId = await room.createGuest();

    const { accountData } = await room.owner.executeQuery('exportAccountData', {});

    expect(accountData.recentActivity[0]).toMatchObject({ action: 'guestCreated' });
    expect(JSON.stringify(accountData)).not.toContain(guestId);
  });

  it('gives a player their guest record without the private note', async () => {
    const room = await createTestRoom();
    const player = await createAccount(room.backend);
    const guestId = await room.createGuest({ firstName: 'Robin', privateNote: 'Slow to act' });
    await room.refs.guests.doc(guestId).update({ playerAppUserId: player.userId });

    const { accountData } = await player.executeQuery('exportAccountData', {});

    expect(accountData.guestRecords).toMatchObject([{ profile: { firstName: 'Robin' } }]);
    expect(JSON.stringify(accountData)).not.toContain('Slow to act');
  });
});
