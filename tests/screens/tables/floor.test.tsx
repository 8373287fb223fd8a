import { screen } from '@testing-library/react-native';

import { TableDiagram } from '../../../src/components/table/TableDiagram';
import { openStaffedTable } from '../../support/dealers';
import {
  fillField,
  findButton,
  launchApp,
  pressControl,
  remoteAccounts,
} from '../../support/phone';
import { createRoom } from '../../support/room';
import { addWaitingGuest } from '../../support/waitingGuests';
import { listNewGuest } from '../../support/waitlistCommands';

// Each tile renders one diagram, so the diagram's calls count the tiles' renders.
jest.mock('../../../src/components/table/TableDiagram', () => {
  const actual = jest.requireActual<{ TableDiagram: typeof TableDiagram }>(
    '../../../src/components/table/TableDiagram',
  );
  return { TableDiagram: jest.fn(actual.TableDiagram) };
});

describe('Floor', () => {
  it('renders one tile for one seat change', async () => {
    const room = await createRoom(remoteAccounts);
    await room.openTable();
    const tableId = await room.openTable();
    await room.openTable();
    const { guestId } = await addWaitingGuest(room);
    await launchApp(await room.addStaff('supervisor'));
    await findButton(/^Table T3/);
    jest.mocked(TableDiagram).mockClear();

    await room.owner.executeCommand('seatGuest', {
      venueId: room.venueId,
      guestId,
      tableId,
      seatNo: 1,
    });
    await findButton(/^Table T2, Hold’em 1\/2, 1 of 9/);

    expect(jest.mocked(TableDiagram).mock.calls.map(([props]) => props.label)).toEqual(['T2']);
  });

  it('marks the tile of a table whose dealer called the floor', async () => {
    const room = await createRoom(remoteAccounts);
    const { dealer } = await openStaffedTable(room);
    await dealer.executeCommand('createFloorRequest', { venueId: room.venueId, type: 'callFloor' });

    await launchApp(await room.addStaff('supervisor'));

    expect(await findButton(/^Table T1, .*, Floor called, dealer Dana Wolfe$/)).toBeOnTheScreen();
  });
});

describe('the table form', () => {
  it('shows the new table on the floor', async () => {
    const room = await createRoom(remoteAccounts);
    await launchApp(await room.addStaff('supervisor'));

    await pressControl('Open a table');
    await fillField('Stakes', '$1/$2');
    await pressControl('Open table');

    expect(await findButton(/^Table T1, Hold’em 1\/2, 0 of 9/)).toBeOnTheScreen();
  });

  it('starts with the venue’s latest game', async () => {
    const room = await createRoom(remoteAccounts);
    await room.openTable({ game: 'omaha', stakesLabel: '2/5' });
    await launchApp(await room.addStaff('supervisor'));

    await pressControl('Open a table');
    await pressControl('Open table');

    expect(await findButton(/^Table T2, Omaha 2\/5, 0 of 9/)).toBeOnTheScreen();
  });

  it('starts with the last game of the closed table whose label it suggests', async () => {
    const room = await createRoom(remoteAccounts);
    const tableId = await room.openTable({ game: 'stud', stakesLabel: '4/8', maxSeats: 8 });
    await room.openTable();
    await room.owner.executeCommand('closeTable', { venueId: room.venueId, tableId });
    await launchApp(await room.addStaff('supervisor'));

    await pressControl('Open a table');
    await pressControl('Open table');

    expect(await findButton(/^Table T1, Stud 4\/8, 0 of 8/)).toBeOnTheScreen();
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

describe('a table’s actions', () => {
  it('make a table must-move to another of its game', async () => {
    const room = await createRoom(remoteAccounts);
    await room.openTable();
    await room.openTable();
    await launchApp(await room.addStaff('supervisor'));

    await pressControl(/^Table T2/);
    await pressControl('Table actions');
    await pressControl(/Must-move/);
    await pressControl(/T1/, 'radio');

    expect(await screen.findByText('T2 is must-move to T1')).toBeOnTheScreen();
  });

  it('let a manager remove a closed table', async () => {
    const room = await createRoom(remoteAccounts);
    const tableId = await room.openTable();
    await room.owner.executeCommand('closeTable', { venueId: room.venueId, tableId });
    await launchApp(await room.addStaff('manager'));

    await pressControl(/^Table T1/);
    await pressControl('Remove table');
    await pressControl('Remove T1');

    expect(await screen.findByText('Open a table')).toBeOnTheScreen();
  });
});

describe('closing the room', () => {
  it('is offered once the last table has closed', async () => {
    const room = await createRoom(remoteAccounts);
    const tableId = await room.openTable();
    await listNewGuest(room);
    await launchApp(await room.addStaff('supervisor'));
    await findButton(/^Table T1/);
    expect(screen.queryByText('Closing the room?')).toBeNull();

    await room.owner.executeCommand('closeTable', { venueId: room.venueId, tableId });

    expect(await screen.findByText('1 guest still checked in or listed')).toBeOnTheScreen();
  });
});
