import { screen } from '@testing-library/react-native';

import { addDealerOnDuty } from '../../support/dealers';
import {
  fillField,
  findButton,
  launchApp,
  pressControl,
  remoteAccounts,
} from '../../support/phone';
import { createRoom } from '../../support/room';

/** T1 to T13 run Hold'em 1/2 and T14 runs Omaha, which is enough for filters and searches. */
async function createLargeRoom() {
  const room = await createRoom(remoteAccounts);
  const firstTableId = await room.openTable();
  for (let index = 0; index < 12; index += 1) await room.openTable();
  return {
    ...room,
    firstTableId,
    lastTableId: await room.openTable({ game: 'omaha' }),
    supervisor: await room.addStaff('supervisor'),
  };
}

describe('a large room', () => {
  it('filters the tables by game', async () => {
    await launchApp((await createLargeRoom()).supervisor);

    await pressControl('Omaha 1/2', 'radio');

    expect(await findButton(/^Table T14/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Table T1,/ })).toBeNull();
  });

  it('finds a table by its dealer’s name', async () => {
    const room = await createLargeRoom();
    await addDealerOnDuty(room, { displayName: 'Tomás Vega', tableId: room.lastTableId });
    await launchApp(room.supervisor);

    await pressControl('Search the floor');
    await fillField('Table or dealer', 'tomas');

    expect(await findButton(/^Table T14/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Table T1,/ })).toBeNull();
  });

  it('narrows the Dealers view to the tables without a dealer', async () => {
    const room = await createLargeRoom();
    await addDealerOnDuty(room, { tableId: room.firstTableId });
    await launchApp(room.supervisor);
    await pressControl('Dealers', 'tab');

    await pressControl('No dealer · 13', 'radio');

    expect(await findButton('Assign a dealer to T2')).toBeOnTheScreen();
    expect(screen.queryByText('Dana Wolfe')).toBeNull();
  });

  it('moves a player to a table that is found by its number', async () => {
    const room = await createLargeRoom();
    await room.seatNewGuest(room.firstTableId, 1);
    await launchApp(room.supervisor);
    await pressControl(/^Table T1,/);
    await pressControl('Seat 1, Ana Ruiz');
    await pressControl(/^Move or swap/);

    await pressControl('Find a table');
    await fillField('Table label', '14');
    await pressControl(/^T14/);
    await screen.findByText('Omaha 1/2');
    await pressControl('Seat 3, open');

    expect(await screen.findByText('Ana moved to T14 seat 3')).toBeOnTheScreen();
  });
});
