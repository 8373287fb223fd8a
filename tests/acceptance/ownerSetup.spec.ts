import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/testLogins';
import { expect, getButton, openTab, test } from '../support/browser';
import { createRoom, createUniqueEmail } from '../support/room';

async function signUp(page: Page, displayName: string, email: string) {
  await getButton(page, 'Create an account').tap();
  await page.getByLabel('Full name').fill(displayName);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await getButton(page, 'Create account').tap();
}

async function submitVenue(page: Page, name: string) {
  await expect(page.getByLabel('Venue name')).toBeFocused();
  await page.keyboard.insertText(name);
  await getButton(page, 'Create venue').tap();
  await expect(getButton(page, new RegExp(`^${name}, 0 of 0`))).toBeVisible();
}

test('a new owner sets up two venues and invites a manager, who joins both', async ({
  openDevice,
}) => {
  const managerEmail = createUniqueEmail();
  const ownerDevice = await openDevice();
  await signUp(ownerDevice, 'Alex Moreau', createUniqueEmail());

  await getButton(ownerDevice, 'Create an organization').tap();
  await ownerDevice.getByLabel('Organization name').fill('Harbor Card Rooms');
  await getButton(ownerDevice, 'Continue').tap();
  await submitVenue(ownerDevice, 'North Room');
  await getButton(ownerDevice, 'Add a venue').tap();
  await submitVenue(ownerDevice, 'Riverside');

  await getButton(ownerDevice, /Invite staff/).tap();
  await getButton(ownerDevice, 'Invite your team').tap();
  await ownerDevice.getByLabel('Email', { exact: true }).fill(managerEmail);
  await ownerDevice.getByRole('radio', { name: /^Manager/ }).tap();
  await ownerDevice.getByRole('checkbox', { name: 'Riverside' }).tap();
  await getButton(ownerDevice, 'Create invite').tap();
  const inviteCode = await ownerDevice.getByTestId('invite-code').innerText();

  const managerDevice = await openDevice();
  await signUp(managerDevice, 'Jordan Blake', managerEmail);
  await getButton(managerDevice, 'Enter an invite code').tap();
  await managerDevice.getByLabel('Invite code', { exact: true }).fill(inviteCode);
  await getButton(managerDevice, 'Accept invite').tap();

  await expect(getButton(managerDevice, /0 of 0 tables open/)).toHaveText([
    /North Room/,
    /Riverside/,
  ]);
  await getButton(ownerDevice, 'Done').tap();
  await expect(getButton(ownerDevice, /^Jordan Blake, Manager/)).toBeVisible();
});

test('a manager reads the attendance and publishes a campaign to those guests', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable();
  await room.seatNewGuest(tableId, 1);
  await room.seatNewGuest(tableId, 2, { firstName: 'Ben' });
  const page = await openDevice(await room.addStaff('manager'));

  await openTab(page, 'Manage');
  await expect(page.getByRole('img', { name: /^Daily attendance: 2 check-ins/ })).toBeVisible();
  await openTab(page, 'Engage');
  await page.getByRole('radio', { name: 'Campaigns' }).tap();
  await getButton(page, 'Create a campaign').tap();
  await page.getByLabel('Title').fill('Welcome');
  await page.getByLabel('Message').fill('Thank you for joining our first night.');
  await getButton(page, 'Decrease Visits, at least').tap();
  await getButton(page, 'Decrease Visits, at least').tap();
  await expect(getButton(page, /2 guests qualify/)).toBeVisible();
  await getButton(page, 'Publish').tap();

  await expect(getButton(page, /Welcome/)).toContainText('Live');
});

test('a sole owner goes from account deletion to the team, to choose a successor', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.addStaff('manager', { displayName: 'Jordan Blake' });
  const page = await openDevice(room.owner);
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Delete account').tap();

  await getButton(page, 'Choose a new owner of Harbor Card Rooms').tap();

  await expect(getButton(page, /^Jordan Blake, Manager/)).toBeVisible();
});

test('a venue chosen after a visit to the team opens on its floor', async ({
  backend,
  openDevice,
}) => {
  const room = await createRoom(backend);
  await room.createVenue({ name: 'Riverside' });
  const page = await openDevice(room.owner);
  await getButton(page, /Invite staff/).tap();
  await expect(getButton(page, 'Invite someone')).toBeVisible();

  await getButton(page, 'North Room, switch venue').tap();
  await getButton(page, 'All venues').tap();
  await getButton(page, /^Riverside/).tap();

  await expect(page.getByText('No games running')).toBeVisible();
});
