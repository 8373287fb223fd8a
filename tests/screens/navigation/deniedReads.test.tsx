import { screen } from '@testing-library/react-native';

import type { DatabaseQuery } from '../../../src/services/database';
import { createFloor, launchWithDatabase } from '../../support/faults';
import { openTab, pressControl, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

/** Sends the reads of `collection` to another organization's venue, which the rules deny. */
async function launchWithDeniedCollection(collection: DatabaseQuery['collection'], method: string) {
  const { supervisor } = await createFloor();
  const parentPath = `venues/${(await createRoom(remoteAccounts)).venueId}`;
  await launchWithDatabase(supervisor, (database) => ({
    [method]: (query, ...handlers) =>
      database[method](
        query.collection === collection ? { ...query, parentPath } : query,
        ...handlers,
      ),
  }));
}

describe('a denied read', () => {
  it('shows No access in place of the floor', async () => {
    await launchWithDeniedCollection('tables', 'listen');

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  it('leaves no action in the header', async () => {
    await launchWithDeniedCollection('tables', 'listen');
    await screen.findByText('No access');

    await openTab('Waitlist');

    await screen.findByRole('heading', { name: 'Waitlist' });
    expect(screen.queryByRole('button', { name: 'Add to waitlist' })).toBeNull();
  });

  it('shows No access in place of a fetched list', async () => {
    await launchWithDeniedCollection('floorRequests', 'fetch');
    await openTab('Requests');

    await pressControl('Resolved today', 'tab');

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});
