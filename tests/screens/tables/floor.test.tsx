import { screen } from '@testing-library/react-native';

import { TableDiagram } from '../../../src/components/table/TableDiagram';
import { fillField, launchApp, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';
import { addWaitingGuest } from '../../support/waitingGuests';

// Each tile renders one diagram, so the diagram's calls count the tiles' renders.
jest.mock('../../../src/components/table/TableDiagram', () => {
  const actual = jest.requireActual<{ TableDiagram: typeof TableDiagram }>(
    '../../../src/components/table/TableDiagram',
  );
  return { TableDiagram: jest.fn(actual.TableDiagram) };
});

function findTile(name: RegExp) {
  return screen.findByRole('button', { name });
}

describe('Floor', () => {
  it('renders one tile for one seat change', async () => {
    const room = await createRoom(remoteAccounts);
    await room.openTable();
    const tableId = await room.openTable();
    await room.openTable();
    const { guestId } = await addWaitingGuest(room);
    await launchApp(await room.addStaff('supervisor'));
    await findTile(/^Table T3/);
    jest.mocked(TableDiagram).mockClear();

    await room.owner.executeCommand('seatGuest', {
      venueId: room.venueId,
      guestId,
      tableId,
      seatNo: 1,
    });
    await findTile(/^Table T2, Hold’em 1\/2, 1 of 9/);

    expect(jest.mocked(TableDiagram).mock.calls.map(([props]) => props.label)).toEqual(['T2']);
  });

  it('marks the tile of a table whose dealer called the floor', async () => {
    const room = await createRoom(remoteAccounts);
    const { venueId } = room;
    const tableId = await room.openTable();
    const dealer = await room.addStaff('dealer', { displayName: 'Dana Cole' });
    await dealer.executeCommand('startShift', { venueId });
    await room.owner.executeCommand('assignDealer', {
      venueId,
      tableId,
      dealerUserId: dealer.userId,
    });
    await dealer.executeCommand('createFloorRequest', { venueId, type: 'callFloor' });

    await launchApp(await room.addStaff('supervisor'));

    expect(await findTile(/^Table T1, .*, Floor called, dealer Dana Cole$/)).toBeOnTheScreen();
  });

  it('filters a large room by game', async () => {
    const room = await createRoom(remoteAccounts);
    for (let index = 0; index < 12; index += 1) await room.openTable();
    await room.openTable({ game: 'omaha' });
    await launchApp(await room.addStaff('supervisor'));

    await pressControl('Omaha 1/2', 'radio');

    expect(await findTile(/^Table T13/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Table T1,/ })).toBeNull();
  });
});

describe('the table form', () => {
  it('shows the new table on the floor', async () => {
    const room = await createRoom(remoteAccounts);
    await launchApp(await room.addStaff('supervisor'));

    await pressControl('Open a table');
    await fillField('Stakes', '$1/$2');
    await pressControl('Open table');

    expect(await findTile(/^Table T1, Hold’em 1\/2, 0 of 9/)).toBeOnTheScreen();
  });

  it('keeps the form when the label is in use', async () => {
    const room = await createRoom(remoteAccounts);
    await room.openTable({ label: 'T1' });
    await launchApp(await room.addStaff('supervisor'));

    await pressControl('Open a table');
    await fillField('Table label', 't1');
    await fillField('Stakes', '2/5');
    await pressControl('Open table');

    expect(await screen.findByText('T1 is already open. Choose another label.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stakes')).toHaveDisplayValue('2/5');
  });

  it('reopens a closed table with its last game', async () => {
    const room = await createRoom(remoteAccounts);
    const tableId = await room.openTable({ game: 'stud', stakesLabel: '4/8', maxSeats: 8 });
    await room.owner.executeCommand('closeTable', { venueId: room.venueId, tableId });
    await launchApp(await room.addStaff('supervisor'));

    await pressControl(/^Table T1/);
    await pressControl('Reopen table');
    await pressControl('Open table');

    expect(await screen.findByRole('button', { name: 'Seat 8, open' })).toBeOnTheScreen();
    expect(screen.getByText('Stud 4/8')).toBeOnTheScreen();
  });
});
