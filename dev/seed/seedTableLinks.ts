import { getTableId, setMinutesAgo, type Evening } from './evening';

/** In the North Room: a must-move table, a breaking table and a player who wants a table change. */
export async function seedTableLinks(evening: Evening): Promise<void> {
  const { accounts, backend, northRoom } = evening;
  const { venueId } = northRoom;
  const mainTableId = getTableId(northRoom, 'T1');

  setMinutesAgo(evening, 135);
  await accounts.supervisor.executeCommand('setMainTable', {
    venueId,
    tableId: getTableId(northRoom, 'T7'),
    mainTableId,
  });

  setMinutesAgo(evening, 17);
  const seatRef = backend
    .getVenueRefs(venueId)
    .getSeatRef({ tableId: getTableId(northRoom, 'T4'), seatNo: 3 });
  await accounts.supervisor.executeCommand('createTransferRequest', {
    venueId,
    guestId: String((await seatRef.get()).data()?.guestId),
    toTableId: mainTableId,
  });

  setMinutesAgo(evening, 6);
  await accounts.supervisor.executeCommand('markTableBreaking', {
    venueId,
    tableId: getTableId(northRoom, 'T3'),
  });
}
