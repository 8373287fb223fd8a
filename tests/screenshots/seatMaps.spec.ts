import { expect, getButton, test } from '../support/browser';
import { addDealerOnDuty } from '../support/dealers';
import { createRoom } from '../support/room';
import { captureScreen } from '../support/screenshots';

const FIRST_NAMES = [
  'Maximiliana-Konstantina',
  '美咲',
  'Александра',
  'محمد',
  'Christopher',
  'Bartholomew',
  'Nguyễn',
  'Jo',
  'Guillermina',
  'Oluwaseun',
];

for (const maxSeats of [2, 6, 10]) {
  test(`a full table of ${maxSeats} seats`, async ({ backend, openDevice }) => {
    const room = await createRoom(backend);
    const tableId = await room.openTable({
      maxSeats,
      ...(maxSeats === 6 && {
        label: 'High Limit 1',
        game: 'mixed',
        stakesLabel: '200/400 WITH A HALF KILL',
      }),
    });
    let guestId = '';
    for (const [index, firstName] of FIRST_NAMES.slice(0, maxSeats).entries())
      guestId = await room.seatNewGuest(tableId, index + 1, { firstName });
    await room.owner.executeCommand('startGuestBreak', { venueId: room.venueId, guestId });

    const dealerPage = await openDevice(await addDealerOnDuty(room, { tableId }));
    await expect(dealerPage.getByLabel(/on break$/)).toBeVisible();
    await captureScreen(dealerPage, `seat-maps/dealer-${maxSeats}`, { isMainScreen: true });

    const page = await openDevice(await room.addStaff('supervisor'));
    await getButton(page, /^Table /).tap();
    await expect(getButton(page, /on break$/)).toBeVisible();
    await captureScreen(page, `seat-maps/floor-${maxSeats}`, { isMainScreen: true });
  });
}
