import { screen } from '@testing-library/react-native';

import { fillField, launchApp, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

describe('opening a table', () => {
  it('shows the new table on the floor', async () => {
    const room = await createRoom(remoteAccounts);
    await launchApp(await room.addStaff('supervisor'));

    await pressControl('Open a table');
    await fillField('Stakes', '$1/$2');
    await pressControl('Open table');

    expect(
      await screen.findByRole('button', { name: /^Table T1, Hold’em 1\/2, 0 of 9/ }),
    ).toBeOnTheScreen();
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
});
