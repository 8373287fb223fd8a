import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { assignDealer, createStaffedRotation, openStaffedTable } from '../../support/dealers';
import { fillField, launchApp, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

jest.mock('expo-keep-awake');

describe('Dealer Home', () => {
  it('keeps the screen awake only once the dealer is on duty', async () => {
    const room = await createRoom(remoteAccounts);
    jest.mocked(useKeepAwake).mockClear();
    await launchApp(await room.addStaff('dealer'));
    await screen.findByText('You are off duty');
    expect(useKeepAwake).not.toHaveBeenCalled();

    await pressControl('Clock on');

    await screen.findByText('Waiting for assignment');
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('names the other venue in which the dealer is on duty', async () => {
    const room = await createRoom(remoteAccounts);
    const otherVenueId = await room.createVenue({ name: 'Riverside' });
    const dealer = await room.addStaff('dealer', { venueIds: [room.venueId, otherVenueId] });
    await dealer.executeCommand('startShift', { venueId: otherVenueId });

    await launchApp(dealer);

    expect(await screen.findByText('You’re on duty at Riverside')).toBeOnTheScreen();
  });

  it('shows the time left and the next table', async () => {
    const { dana } = await createStaffedRotation(await createRoom(remoteAccounts));

    await launchApp(dana);

    expect(await screen.findByText(/^(29|30) min left in this down$/)).toBeOnTheScreen();
    expect(screen.getByText('Next: T2')).toBeOnTheScreen();
  });

  it('replaces the seat map at reassignment', async () => {
    const room = await createRoom(remoteAccounts);
    const { dealer, tableId } = await openStaffedTable(room);
    const nextTableId = await room.openTable();
    await room.seatNewGuest(tableId, 1, { firstName: 'Ana' });
    await room.seatNewGuest(nextTableId, 1, { firstName: 'Ken' });
    await launchApp(dealer);
    await screen.findByLabelText(/^Seat 1, Ana/);

    await assignDealer(room, dealer, nextTableId);

    expect(await screen.findByLabelText(/^Seat 1, Ken/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Ana/)).toBeNull();
  });

  it('sends a player change with its seat and note', async () => {
    const room = await createRoom(remoteAccounts);
    const { dealer, tableId } = await openStaffedTable(room);
    await room.seatNewGuest(tableId, 7);
    await launchApp(dealer);

    await pressControl('Player change');
    await pressControl('7 · Ana', 'radio');
    await fillField('Note (optional)', 'After this hand');
    await pressControl('Send request');

    expect(await screen.findByText(/Seat 7 · After this hand/)).toBeOnTheScreen();
  });

  it('offers only occupied seats for a player change', async () => {
    const room = await createRoom(remoteAccounts);
    const { dealer, tableId } = await openStaffedTable(room);
    await room.seatNewGuest(tableId, 7);
    await launchApp(dealer);

    await pressControl('Player change');

    await screen.findByRole('radio', { name: '7 · Ana' });
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });

  it('shows who is on the way', async () => {
    const room = await createRoom(remoteAccounts);
    const { venueId } = room;
    const { dealer } = await openStaffedTable(room);
    const request = await dealer.executeCommand('createFloorRequest', { venueId, type: 'chips' });
    await launchApp(dealer);

    await room.owner.executeCommand('acknowledgeFloorRequest', { venueId, ...request });

    expect(await screen.findByText('Alex is on the way')).toBeOnTheScreen();
  });

  it('says that a request was resolved', async () => {
    const room = await createRoom(remoteAccounts);
    const { venueId } = room;
    const { dealer } = await openStaffedTable(room);
    const request = await dealer.executeCommand('createFloorRequest', { venueId, type: 'chips' });
    await launchApp(dealer);
    await screen.findByText('Withdraw');

    await room.owner.executeCommand('resolveFloorRequest', { venueId, ...request });

    expect(await screen.findByText('Chip runner · T1 resolved')).toBeOnTheScreen();
  });

  it('withdraws a request', async () => {
    const { dealer } = await openStaffedTable(await createRoom(remoteAccounts));
    await launchApp(dealer);
    await pressControl('Chip runner');

    await pressControl('Withdraw Chip runner');

    await waitFor(() => expect(screen.queryByText('Withdraw')).not.toBeOnTheScreen());
  });
});
