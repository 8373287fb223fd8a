import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

import { openWaitlist } from './openWaitlist';

describe('registering a walk-in', () => {
  async function fillWalkIn() {
    const room = await createRoom(remoteAccounts);
    await room.openTable();
    await openWaitlist(room);
    await pressControl('Add a guest');
    await pressControl('Register a new guest');
    await fillField('First name', 'Ken');
    await fillField('Last name', 'Ito');
  }

  it('asks before a tap on the backdrop discards what was typed', async () => {
    await fillWalkIn();

    fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes without a question once the guest is registered', async () => {
    await fillWalkIn();

    await pressControl('Register and add');

    expect(await screen.findByRole('button', { name: 'Seat Ken Ito' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Register and add')).not.toBeOnTheScreen());
  });

  it('starts in the first name', async () => {
    await fillWalkIn();

    expect(screen.getByLabelText('First name')).toHaveProp('autoFocus', true);
  });
});
