import { screen, waitFor } from '@testing-library/react-native';

import { openStaffedTable } from '../../support/dealers';
import { launchWithSilentListeners, readStorageText, STALE_BANNER } from '../../support/faults';
import { launchApp, remoteAccounts, setNetworkConnected } from '../../support/phone';
import { createRoom } from '../../support/room';

/** Launches the app as a dealer whose table seats Ana Ruiz, and waits until the device has saved it. */
async function launchAtTable() {
  const room = await createRoom(remoteAccounts);
  const { dealer, tableId } = await openStaffedTable(room);
  await room.seatNewGuest(tableId, 1);
  const { services } = await launchApp(dealer);
  await waitFor(async () => expect(await readStorageText()).toContain('Ana'));
  return { room, dealer, services };
}

async function waitUntilTableIsDeleted() {
  await waitFor(async () => expect(await readStorageText()).not.toContain('Ana'));
}

describe('the saved Dealer Home', () => {
  it('shows the seat map, read-only, after an offline cold start', async () => {
    const { dealer } = await launchAtTable();
    screen.unmount();

    await launchWithSilentListeners(dealer, () => true);

    expect(await screen.findByLabelText(/^Seat 1, Ana/)).toBeOnTheScreen();
    setNetworkConnected(false);
    expect(await screen.findByText(STALE_BANNER)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call floor' })).toBeDisabled();
  });

  it('holds no last name', async () => {
    await launchAtTable();

    expect(await readStorageText()).not.toContain('Ruiz');
  });

  it('loses its table at clock-off', async () => {
    const { room, dealer } = await launchAtTable();

    await dealer.executeCommand('endShift', { venueId: room.venueId });

    await waitUntilTableIsDeleted();
  });

  it('is deleted at sign-out', async () => {
    const { services } = await launchAtTable();

    await services.auth.signOut();

    await waitUntilTableIsDeleted();
  });

  it('is deleted at revocation', async () => {
    const { room, dealer } = await launchAtTable();

    await room.owner.executeCommand('revokeMembership', {
      organizationId: room.organizationId,
      membershipId: dealer.membershipId,
    });

    await waitFor(async () => expect(await readStorageText()).not.toContain('snapshots'));
  });
});
