import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

import { openWaitlist } from './openWaitlist';

describe('registering a walk-in', () => {
  async function openRegistration(query = '') {
    const room = await createRoom(remoteAccounts);
    await room.openTable();
    await openWaitlist(room);
    await pressControl('Add a guest');
    await fillField('Name or member number', query);
    await pressControl('Register a new guest');
  }

  async function fillWalkIn() {
    await openRegistration();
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

  it.each([
    ['', 'First name'],
    ['Ken', 'Last name'],
  ])('starts after the search "%s" in %s', async (query, expectedLabel) => {
    await openRegistration(query);

    expect(await screen.findByLabelText(expectedLabel)).toHaveProp('autoFocus', true);
  });
});
