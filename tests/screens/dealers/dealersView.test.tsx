import { screen } from '@testing-library/react-native';

import { addDealerOnDuty, createStaffedRotation, openStaffedTable } from '../../support/dealers';
import { findButton, launchApp, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom, type Room } from '../../support/room';

async function openDealersView(room: Room) {
  await launchApp(await room.addStaff('supervisor'));
  await pressControl('Dealers', 'tab');
}

describe('the Dealers view', () => {
  it('moves a dealer from another table after a confirmation', async () => {
    const room = await createRoom(remoteAccounts);
    await openStaffedTable(room);
    await room.openTable();
    await openDealersView(room);

    await pressControl('Assign a dealer to T2');
    await pressControl(/Dealing T1/);
    await screen.findByText('Dana Wolfe is dealing T1, which will have no dealer.');
    await pressControl('Move to T2');

    expect(await screen.findByRole('button', { name: 'Assign a dealer to T1' })).toBeOnTheScreen();
  });

  it('creates a rotation from tables and a break', async () => {
    const room = await createRoom(remoteAccounts);
    await openStaffedTable(room);
    await openDealersView(room);

    await pressControl('New rotation');
    await pressControl('Add T1');
    await pressControl('Add Break');
    await pressControl('Save rotation');

    expect(await screen.findByRole('button', { name: 'Push now, Rotation A' })).toBeOnTheScreen();
  });

  it('offers a first rotation once two dealers are on duty', async () => {
    const room = await createRoom(remoteAccounts);
    await openStaffedTable(room);
    await addDealerOnDuty(room, { displayName: 'Ivan Petrov' });
    await openDealersView(room);

    await pressControl(/Set up a rotation/);

    expect(await screen.findByRole('button', { name: 'Save rotation' })).toBeOnTheScreen();
  });

  it('pushes a rotation after one confirmation that lists the moves', async () => {
    const room = await createRoom(remoteAccounts);
    await createStaffedRotation(room);
    await openDealersView(room);

    await pressControl('Push now, Rotation A');
    await screen.findByLabelText('Ivan Petrov, from Break to T1');
    await pressControl('Push 3 dealers');

    expect(await screen.findByText('3 dealers moved on')).toBeOnTheScreen();
  });

  it('withdraws the confirmation when someone else makes the push', async () => {
    const room = await createRoom(remoteAccounts);
    const { advanceRotation } = await createStaffedRotation(room);
    await openDealersView(room);
    await pressControl('Push now, Rotation A');

    await advanceRotation();

    expect(await screen.findByText(/^Someone else just made this push/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Push 3 dealers' })).toBeNull();
  });

  it('frees the table when staff end a forgotten shift', async () => {
    const room = await createRoom(remoteAccounts);
    await openStaffedTable(room);
    await openDealersView(room);

    await pressControl(/Dana Wolfe/);
    await pressControl(/End shift/);
    await screen.findByText('End Dana Wolfe’s shift?');
    await pressControl('End shift');

    expect(await screen.findByRole('button', { name: 'Assign a dealer to T1' })).toBeOnTheScreen();
  });

  it.each([/^Take off T1/, /^Send on break/])('undoes %s', async (actionName) => {
    const room = await createRoom(remoteAccounts);
    await openStaffedTable(room);
    await openDealersView(room);
    await pressControl(/Dana Wolfe/);
    await pressControl(actionName);

    await pressControl('Undo');

    expect(await screen.findByText('Dana Wolfe is back at T1')).toBeOnTheScreen();
  });

  it('shows a break of the rotation as a gap once its dealer has clocked off', async () => {
    const room = await createRoom(remoteAccounts);
    const { ivan } = await createStaffedRotation(room);
    await openDealersView(room);
    await screen.findByText('Ivan Petrov');

    await ivan.executeCommand('endShift', { venueId: room.venueId });

    expect(await findButton('Fill the break')).toBeOnTheScreen();
  });
});
