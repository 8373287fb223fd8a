import { expect, getButton, openTab, test } from '../support/browser';
import { addDealerOnDuty } from '../support/dealers';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

test('open and resolved requests', async ({ evening, openDevice }) => {
  const page = await openDevice(evening.accounts.supervisor);
  await openTab(page, 'Requests');
  await expect(page.getByText('Call floor · T2')).toBeVisible();
  await expect(page.getByText('Unanswered').first()).toBeVisible();
  await captureScreen(page, 'requests/open', { isMainScreen: true });

  await openTab(page, 'Resolved today');
  await expect(page.getByText('Withdrawn by the dealer')).toBeVisible();
  await captureScreen(page, 'requests/resolved');
});

test('empty lists, an alert and offline', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable({ label: 'High Limit 1' });
  const dealer = await addDealerOnDuty(room, {
    displayName: 'Александра Константинопольская',
    tableId,
  });
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Requests');
  await expect(page.getByText('No open requests')).toBeVisible();
  await captureScreen(page, 'requests/open-empty');
  await openTab(page, 'Resolved today');
  await expect(page.getByText('Nothing resolved yet')).toBeVisible();
  await captureScreen(page, 'requests/resolved-empty');

  await openTab(page, 'Floor');
  await dealer.executeCommand('createFloorRequest', {
    venueId: room.venueId,
    type: 'break',
    note: 'I have been dealing for five downs in a row and would like a break at the next push, or sooner if somebody is free to take over.',
  });
  await expect(getButton(page, 'View')).toBeVisible();
  await captureScreen(page, 'requests/alert');

  await openTab(page, 'Requests');
  await page.context().setOffline(true);
  await expect(getButton(page, /^Acknowledge/)).toBeDisabled();
  await captureScreen(page, 'requests/offline');
});
