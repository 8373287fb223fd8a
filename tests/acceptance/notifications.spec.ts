import { RemoteClient } from '../../dev/backend/RemoteClient';
import { expect, getButton, test } from '../support/browser';
import { openPush, waitForPush, waitForPushRegistration } from '../support/push';
import { createRoom } from '../support/room';

test('a push from the functions reaches the open app, and a tap on it opens Requests', async ({
  backend,
  openDevice,
}) => {
  const { owner, venueId, addStaff, openTable } = await createRoom(backend);
  const [supervisor, dealer, tableId] = [
    await addStaff('supervisor'),
    await addStaff('dealer'),
    await openTable(),
  ];
  await dealer.executeCommand('startShift', { venueId });
  await owner.executeCommand('assignDealer', { venueId, tableId, dealerUserId: dealer.userId });
  const page = await openDevice(supervisor);
  await getButton(page, 'Settings').tap();
  await waitForPushRegistration(backend, supervisor);
  const dealerClient = new RemoteClient();
  await dealerClient.signIn(dealer.email);

  await dealerClient.services.api.executeCommand('createFloorRequest', {
    venueId,
    type: 'callFloor',
  });
  await dealerClient.close();
  await openPush(page, await waitForPush(page));

  await expect(page.getByRole('heading', { name: 'Requests', exact: true })).toBeVisible();
});
