import { screen, waitFor } from '@testing-library/react-native';

import { useFloorStore } from '../../../src/stores/floorStore';
import { selectVenue } from '../../../src/stores/sessionStore';
import { getFloorQueries } from '../../../src/stores/sync/floorQueries';
import { findTile, launchWithSilentListeners, waitUntilWritable } from '../../support/faults';
import { launchApp, remoteAccounts } from '../../support/phone';
import { createRoom } from '../../support/room';

function getTableLabels() {
  return [...useFloorStore.getState().tables.values()].map((table) => table.label);
}

/** Waits until the server has answered every listener of the venue, unknown to the app. */
function waitUntilFloorIsWithheld({ withheldSnapshots }, venueId: string) {
  return waitFor(() =>
    expect(withheldSnapshots.map(({ query }) => query)).toEqual(
      expect.arrayContaining(Object.values(getFloorQueries(venueId))),
    ),
  );
}

describe('switching venue', () => {
  async function createTwoVenues() {
    const room = await createRoom(remoteAccounts);
    const riversideId = await room.createVenue();
    await room.openTable({ label: 'North' });
    await room.openTable({ label: 'River', venueId: riversideId });
    const supervisor = await room.addStaff('supervisor', { venueIds: [room.venueId, riversideId] });
    return { northId: room.venueId, riversideId, supervisor };
  }

  it('never shows a venue whose slow load ends after it was left', async () => {
    const { northId, riversideId, supervisor } = await createTwoVenues();
    const fault = await launchWithSilentListeners(supervisor);
    await findTile('North');
    fault.isWithheld = (query) => JSON.stringify(query).includes(riversideId);
    selectVenue(riversideId);
    await waitUntilFloorIsWithheld(fault, riversideId);
    selectVenue(northId);
    await waitUntilWritable();
    const shownLabels = new Set(getTableLabels());
    const stopRecording = useFloorStore.subscribe(() =>
      getTableLabels().forEach((label) => shownLabels.add(label)),
    );

    fault.releaseSnapshots();

    stopRecording();
    expect([...shownLabels]).toEqual(['North']);
  });

  it('shows nothing of the previous venue while the next one loads', async () => {
    const { riversideId, supervisor } = await createTwoVenues();
    const fault = await launchWithSilentListeners(supervisor);
    await findTile('North');
    fault.isWithheld = (query) => JSON.stringify(query).includes(riversideId);

    selectVenue(riversideId);

    await screen.findByLabelText('Riverside, switch venue');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(getTableLabels()).toEqual([]);
  });

  it('has as many listeners after 50 switches as before', async () => {
    const { northId, riversideId, supervisor } = await createTwoVenues();
    const { services } = await launchApp(supervisor);
    await waitUntilWritable();
    const initialCount = services.listeners.listenerCount;

    for (let switchIndex = 0; switchIndex < 50; switchIndex += 1)
      selectVenue(switchIndex % 2 === 0 ? riversideId : northId);

    await waitFor(() => expect(services.listeners.listenerCount).toBe(initialCount));
  });
});
