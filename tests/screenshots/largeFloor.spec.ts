import type { LocalBackend } from '../../dev/backend/LocalBackend';
import { createLargeRoom, runConcurrently } from '../../dev/scenarios/largeRoom';
import { expect, getButton, openTab, test } from '../support/browser';
import { createTableSteps } from '../support/dealers';
import { captureWithText, tapButtons } from '../support/floorPages';
import { HOLDEM } from '../support/waitingGuests';

const MAIN_SCREEN = { isMainScreen: true };
const FIRST_NAMES = ['Ana', 'Ken', 'Bea', 'Omar', 'Lena', 'Raj', 'Sam', 'Jules', 'Nia'];
const STAFFED_TABLE_COUNT = 12;
const WAITING_GUEST_COUNT = 15;

/** 240 tables. Only those that the pictures show have players and dealers, which keeps the setup short. */
async function createRoomOf240(backend: LocalBackend) {
  const { owner, venueId, tableIds, dealers, supervisors, guestIds } = await createLargeRoom(
    backend,
    {
      tableCount: 240,
      maxSeats: 9,
      seatedCount: 0,
      absentCount: WAITING_GUEST_COUNT,
      supervisorCount: 1,
      dealerCount: STAFFED_TABLE_COUNT + 3,
    },
  );
  await runConcurrently(STAFFED_TABLE_COUNT, async (tableIndex) => {
    const tableId = String(tableIds[tableIndex]);
    const dealerUserId = String(dealers[tableIndex]?.userId);
    await owner.executeCommand('assignDealer', { venueId, tableId, dealerUserId });
    for (const [index, firstName] of FIRST_NAMES.slice(tableIndex % 4).entries()) {
      const guest = await owner.executeCommand('createGuest', {
        venueId,
        firstName,
        lastName: 'Ruiz',
        memberNo: `${tableIndex + 1}0${index}`,
      });
      await owner.executeCommand('seatGuest', { venueId, ...guest, tableId, seatNo: index + 1 });
    }
  });
  for (const [index, name] of ['Rotation A', 'Rotation B', 'Rotation C'].entries()) {
    const steps = createTableSteps(...tableIds.slice(index * 4, index * 4 + 4));
    await owner.executeCommand('saveRotation', { venueId, name, steps });
  }
  for (const guestId of guestIds)
    await owner.executeCommand('addWaitlistEntries', { venueId, guestId, waitlistKeys: [HOLDEM] });
  return supervisors[0];
}

test('a floor of 240 tables and its pickers', async ({ backend, openDevice }) => {
  test.slow();
  const page = await openDevice(await createRoomOf240(backend));

  await test.step('tables', async () => {
    await captureWithText(page, 'T4', 'large-floor/tables', MAIN_SCREEN);
    await tapButtons(page, /more seats to fill/);
    await captureWithText(page, /^3 more/, 'large-floor/next-up');
    await tapButtons(page, 'Close', 'Search the floor');
    await page.getByLabel('Table or dealer').fill('14');
    await captureWithText(page, 'T140', 'large-floor/tables-search', MAIN_SCREEN);
    await page.getByLabel('Table or dealer').fill('t999');
    await captureWithText(page, 'No matches', 'large-floor/tables-no-matches');
    await tapButtons(page, 'Cancel search');
  });

  await test.step('pickers of a table', async () => {
    await tapButtons(page, /^Table T1,/, 'Table actions', /^Must-move/);
    await captureWithText(page, /^67 more/, 'large-floor/must-move');
    await tapButtons(page, 'Close', 'Change dealer');
    await captureWithText(page, /^2 more/, 'large-floor/assign-dealer', MAIN_SCREEN);
    await tapButtons(page, 'Close', /^Seat 1,/, /^Table change/);
    await captureWithText(page, 'Any table', 'large-floor/table-change');
    await page.getByLabel('Table label').fill('999');
    await captureWithText(page, 'No matches', 'large-floor/picker-no-matches');
    await tapButtons(page, 'Close', /^Seat 1,/, /^Move or swap/, 'Find a table');
    await page.getByLabel('Table label').fill('23');
    await captureWithText(page, /^T230/, 'large-floor/find-table');
    await tapButtons(page, /^T230/);
    await captureWithText(page, 'T230 · 9 open', 'large-floor/pick-seat', MAIN_SCREEN);
    await tapButtons(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Table T1' })).toBeVisible();
    await tapButtons(page, 'Back');
  });

  await test.step('dealers', async () => {
    await openTab(page, 'Dealers');
    await captureWithText(page, 'Dealer 1', 'large-floor/dealers', MAIN_SCREEN);
    await page.getByRole('radio', { name: 'Waiting · 3' }).tap();
    await captureWithText(page, 'Waiting for assignment', 'large-floor/dealers-waiting');
    await page.getByRole('radio', { name: 'On break · 0' }).tap();
    await captureWithText(page, 'Nobody is on break', 'large-floor/dealers-empty-group');
    await tapButtons(page, 'Search the floor');
    await page.getByLabel('Dealer, table or rotation').fill('t12');
    await captureWithText(page, 'T120', 'large-floor/dealers-search');
    await getButton(page, /Dealer 12/).tap();
    await tapButtons(page, /Move to another table/);
    await captureWithText(page, /^227 more/, 'large-floor/assign-table');
    await tapButtons(page, 'Close', 'New rotation');
    await page.getByLabel('Find a table').fill('20');
    await tapButtons(page, 'Add T200', 'Add T201');
    await captureWithText(page, 'Push order', 'large-floor/rotation-editor', MAIN_SCREEN);
  });
});
