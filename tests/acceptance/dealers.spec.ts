import { expect, getButton, openTab, test } from '../support/browser';
import { createStaffedRotation, createTableSteps, openStaffedTable } from '../support/dealers';
import { readDocument, readDocuments } from '../support/documents';
import { dragHandle } from '../support/drag';
import { waitForPush, waitForPushRegistration } from '../support/push';
import { createAccount, createRoom } from '../support/room';

test('check 6: an invited dealer clocks on, is assigned, and sees only T1 with first names', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.seatNewGuest(await room.openTable(), 4, {
    firstName: 'Ana',
    lastName: 'Test',
    memberNo: '1001',
    privateNote: 'Prefers seat four',
  });
  await room.seatNewGuest(await room.openTable(), 1, { firstName: 'Bartholomew' });
  const dealer = await createAccount(backend, 'Dana Wolfe');

  const managerDevice = await openDevice(await room.addStaff('manager'));
  await openTab(managerDevice, 'Manage');
  await openTab(managerDevice, 'Team');
  await getButton(managerDevice, 'Invite someone').tap();
  await managerDevice.getByLabel('Email', { exact: true }).fill(dealer.email);
  await getButton(managerDevice, 'Create invite').tap();
  const inviteCode = await managerDevice.getByTestId('invite-code').innerText();

  const dealerDevice = await openDevice(dealer);
  await getButton(dealerDevice, 'Enter an invite code').tap();
  await dealerDevice.getByLabel('Invite code', { exact: true }).fill(inviteCode);
  await getButton(dealerDevice, 'Accept invite').tap();
  await expect(dealerDevice.getByText('You are off duty')).toBeVisible();
  await dealerDevice.getByRole('switch', { name: 'On duty' }).tap();
  await expect(dealerDevice.getByText('Waiting for assignment')).toBeVisible();

  const supervisorDevice = await openDevice(await room.addStaff('supervisor'));
  await openTab(supervisorDevice, 'Dealers');
  await getButton(supervisorDevice, 'Assign Dana Wolfe to T1').tap();

  await expect(dealerDevice.getByRole('heading', { name: 'Table T1' })).toBeVisible();
  await expect(dealerDevice.getByLabel(/^Seat 4, Ana/)).toBeVisible();
  expect(await dealerDevice.locator('body').ariaSnapshot()).not.toMatch(
    /Test|1001|Prefers|T2|Bartholomew/,
  );
});

test('check 7: "Call floor" sends a push, appears under Requests, and Resolve sets resolvedAt', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const { dealer } = await openStaffedTable(room);
  const supervisor = await room.addStaff('supervisor');
  const supervisorDevice = await openDevice(supervisor);
  const dealerDevice = await openDevice(dealer);
  await waitForPushRegistration(backend, supervisor);

  await getButton(dealerDevice, 'Call floor').tap();

  expect(await waitForPush(supervisorDevice)).toMatchObject({ title: 'Call floor · T1' });
  await openTab(supervisorDevice, 'Requests');
  await getButton(supervisorDevice, 'Resolve Call floor · T1').tap();
  await expect(supervisorDevice.getByText('No open requests')).toBeVisible();
  expect(await readDocuments(backend.getVenueRefs(room.venueId).floorRequests)).toMatchObject([
    { type: 'callFloor', status: 'resolved', resolvedAt: expect.any(Number) },
  ]);
});

test('dragging a step changes the order of a rotation', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const { rotationId, firstTableId, secondTableId } = await createStaffedRotation(room);
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Dealers');
  await getButton(page, /^Edit Rotation A/).tap();

  await dragHandle(page.getByTestId('drag-handle-T1'), page.getByTestId('drag-handle-T2'));
  await expect(getButton(page, 'Move T2 up')).toBeDisabled();
  await getButton(page, 'Save rotation').tap();

  const rotationRef = backend.getVenueRefs(room.venueId).rotations.doc(rotationId);
  await expect
    .poll(() => readDocument(rotationRef))
    .toMatchObject({ tableIds: [secondTableId, firstTableId] });
});

test('a long rotation scrolls while a step is dragged past the edge', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const tableIds: string[] = [];
  for (let index = 0; index < 12; index += 1) tableIds.push(await room.openTable());
  await room.owner.executeCommand('saveRotation', {
    venueId: room.venueId,
    name: 'Rotation A',
    steps: createTableSteps(...tableIds),
  });
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Dealers');
  await getButton(page, /^Edit Rotation A/).tap();
  const listEnd = page.getByText(/^After the last step/);
  await expect(listEnd).not.toBeInViewport();

  await dragHandle(page.getByTestId('drag-handle-T1'), getButton(page, 'Save rotation'), () =>
    expect(listEnd).toBeInViewport(),
  );

  await expect(getButton(page, 'Move T1 down')).toBeDisabled();
});

test('sent requests leave the whole seat map in view on a small phone', async ({
  backend,
  openDevice,
}) => {
  const { dealer } = await openStaffedTable(await createRoom(backend));
  const page = await openDevice(dealer);
  await page.setViewportSize({ width: 320, height: 568 });

  await getButton(page, 'Call floor').tap();
  await getButton(page, 'Requests · 1').tap();
  await getButton(page, 'Chip runner').tap();
  await getButton(page, 'Close').tap();

  await expect(getButton(page, 'Requests · 2')).toBeVisible();
  for (const label of ['Seat 5, open', 'Dealer, You'])
    await expect(page.getByLabel(label)).toBeInViewport({ ratio: 1 });
});
