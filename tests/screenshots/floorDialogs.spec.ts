import { expect, getButton, openTab, test } from '../support/browser';
import { addDealerOnDuty, createStaffedRotation, openStaffedTable } from '../support/dealers';
import { captureWithText, tapButtons } from '../support/floorPages';
import { createRoom } from '../support/room';
import { addWaitingGuest } from '../support/waitingGuests';
import { listNewGuests } from '../support/waitlistCommands';

const LONG_NAME = { firstName: 'Maximiliana', lastName: 'Featherstonehaugh-Villalobos' };

test('opening, closing and removing a table', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const page = await openDevice(await room.addStaff('manager'));
  await tapButtons(page, 'Open a table', 'Open table');
  await captureWithText(page, /^Enter the stakes/, 'tables/open-table-invalid', {
    isMainScreen: true,
  });

  const tableId = await room.openTable();
  await tapButtons(page, 'Close', /^Table T1/, 'Table actions', /^Must-move/);
  await captureWithText(page, 'No main table to feed', 'tables/must-move-empty');
  await tapButtons(page, 'Close', 'Assign dealer');
  await captureWithText(page, 'No dealer available', 'dealers/assign-dealer-empty');
  await tapButtons(page, 'Close', 'Table actions', /^Break table/);
  await captureWithText(page, 'Nobody to move', 'seating/draw-empty');
  await tapButtons(page, 'Close', 'Close table');
  await captureWithText(page, /^Its dealer is released/, 'tables/close-confirmation');

  await tapButtons(page, 'Close T1', /^Table T1/, 'Reopen table');
  await captureWithText(page, 'Reopen T1', 'tables/reopen-table');
  await tapButtons(page, 'Close', 'Remove table');
  await captureWithText(page, 'Remove T1?', 'tables/remove-confirmation');
  await tapButtons(page, 'Cancel');
  await room.owner.executeCommand('removeTable', { venueId: room.venueId, tableId });
  await captureWithText(page, 'This table was removed', 'tables/table-removed');
});

test('a player with a long name', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable();
  await room.seatNewGuest(tableId, 1, LONG_NAME);
  await room.seatNewGuest(tableId, 2, { firstName: '陽翔', lastName: '佐藤' });
  const page = await openDevice(await room.addStaff('supervisor'));
  await tapButtons(page, /^Table T1/, /^Seat 1,/, /^Table change/);
  await captureWithText(page, 'No other table', 'seating/table-change-empty');
  await tapButtons(page, 'Close', /^Seat 1,/, /^Mark on break/, /^Seat 1,.*on break/);
  await captureWithText(page, 'Back from break', 'seating/player-on-break');
  await tapButtons(page, 'Check out');
  await captureWithText(page, /^This frees/, 'seating/check-out-confirmation');

  await tapButtons(page, 'Cancel', 'Close', 'Seat 5, open');
  await page.getByLabel('Name or member number').fill('maxi');
  await getButton(page.getByRole('dialog'), /Maximiliana/).tap();
  await captureWithText(page, 'Move Maximiliana?', 'seating/move-confirmation');
  await tapButtons(page, 'Cancel', 'Close', 'Close table', /^Check out everyone/);
  await captureWithText(page, 'Check out 2 players?', 'tables/check-out-everyone');

  await room.seatNewGuest(await room.openTable({ label: 'High Limit 1', maxSeats: 2 }), 1);
  await tapButtons(page, 'Cancel', /^Break table/);
  await captureWithText(page, 'List no. 1', 'seating/draw-with-list', { isMainScreen: true });
  await page.context().setOffline(true);
  await expect(getButton(page, /^Move 2 players/)).toBeDisabled();
  await captureWithText(page, /^Offline/, 'seating/draw-offline');
});

test('the last suggestions', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable();
  await addWaitingGuest(room);
  await addWaitingGuest(room);
  const page = await openDevice(await room.addStaff('supervisor'));
  await tapButtons(page, '1 more seat to fill');

  await room.owner.executeCommand('markTableBreaking', { venueId: room.venueId, tableId });
  await captureWithText(page, 'All caught up', 'seating/suggestions-empty');
});

test('dialogs of a rotation', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const { advanceRotation } = await createStaffedRotation(room);
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Dealers');
  await tapButtons(page, 'Push now, Rotation A');
  await advanceRotation();
  await captureWithText(page, /^Someone else just made/, 'dealers/push-refused');

  await tapButtons(page, 'Close', /^Edit Rotation A/, 'Delete rotation');
  await captureWithText(page, 'Delete Rotation A?', 'dealers/delete-rotation');
  await tapButtons(page, 'Cancel', 'Remove T2', 'Back');
  await captureWithText(page, 'Discard changes?', 'dealers/discard-rotation');
});

test('dialogs of a dealer', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const { venueId } = room;
  const { dealer } = await openStaffedTable(room);
  await addDealerOnDuty(room, { displayName: Object.values(LONG_NAME).join(' ') });
  await dealer.executeCommand('createFloorRequest', { venueId, type: 'break' });
  const page = await openDevice(await room.addStaff('supervisor'));
  await openTab(page, 'Requests');
  await tapButtons(page, 'Send another dealer');
  await captureWithText(page, /asked for a break/, 'dealers/relieve-dealer', {
    isMainScreen: true,
  });

  await tapButtons(page, 'Close');
  await openTab(page, 'Floor');
  await openTab(page, 'Dealers');
  await captureWithText(page, 'Set up a rotation', 'dealers/dealers-without-rotation');
  await tapButtons(page, /Dana Wolfe/, /End shift/);
  await captureWithText(page, 'End Dana Wolfe’s shift?', 'dealers/end-shift');
  await tapButtons(page, 'Cancel', /Move to another table/);
  await captureWithText(page, 'No table available', 'dealers/assign-table-empty');
  await dealer.executeCommand('endShift', { venueId });
  await captureWithText(page, /^This dealer isn’t on duty/, 'dealers/off-duty');
});

test('a dealer’s note that is too long', async ({ backend, openDevice }) => {
  const { dealer } = await openStaffedTable(await createRoom(backend));
  const page = await openDevice(dealer);
  await tapButtons(page, 'Other');
  await page.getByLabel('Note (optional)').fill('The deck has a marked card. '.repeat(6));

  await tapButtons(page, 'Send request');
  await captureWithText(page, /140 characters/, 'dealers/home-note-too-long');
});

test('closing the room', async ({ backend, openDevice }) => {
  const room = await createRoom(backend);
  const tableId = await room.openTable();
  await listNewGuests(room, ['Ana', 'Ben', 'Cleo']);
  await room.owner.executeCommand('closeTable', { venueId: room.venueId, tableId });
  const page = await openDevice(await room.addStaff('supervisor'));
  await captureWithText(page, 'Closing the room?', 'tables/floor-closing', { isMainScreen: true });

  await tapButtons(page, /^Closing the room/);
  await captureWithText(page, 'Check out 3 guests?', 'tables/closing-confirmation');
});
