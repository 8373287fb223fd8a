import type { CommandInput } from '@floorcall/domain/api';

import { readDocuments } from '../../support/documents';
import { createGuestRoom, type GuestRoom } from '../../support/guestRoom';

function updateGuest(room: GuestRoom, changes: Partial<CommandInput<'updateGuest'>>) {
  return room.owner.executeCommand('updateGuest', { ...room.guestInput, ...changes });
}

describe('updateGuest', () => {
  it('keeps the fields that are omitted', async () => {
    const fields = { memberNo: '42', phone: '415 555 0100', birthDate: '1990-04-27' };
    const room = await createGuestRoom({ ...fields, privateNote: 'Regular' });

    await updateGuest(room, { lastName: 'Kim' });

    expect(await room.readGuest(room.guestId)).toMatchObject({
      ...fields,
      lastName: 'Kim',
      hasPrivateNote: true,
    });
  });

  it('clears the optional fields that are empty', async () => {
    const room = await createGuestRoom({ phone: '415 555 0100', birthDate: '1990-04-27' });

    await updateGuest(room, { phone: '', birthDate: null });

    expect(await room.readGuest(room.guestId)).toMatchObject({ phone: null, birthDate: null });
  });

  it('deletes an emptied note', async () => {
    const room = await createGuestRoom({ privateNote: 'Regular' });

    await updateGuest(room, { privateNote: '' });

    expect(await readDocuments(room.refs.guestNotes)).toEqual([]);
  });

  it('makes the new name searchable instead of the old one', async () => {
    const room = await createGuestRoom({ lastName: 'Ruiz' });

    await updateGuest(room, { lastName: 'Kim' });

    const guest = await room.readGuest(room.guestId);
    expect(guest?.searchPrefixes).toContain('kim');
    expect(guest?.searchPrefixes).not.toContain('ruiz');
  });

  it('updates the first name on the guest’s seat', async () => {
    const room = await createGuestRoom();
    const tableId = await room.seatGuest();

    await updateGuest(room, { firstName: 'Anita' });

    expect(await room.readSeat(tableId, 1)).toMatchObject({ firstName: 'Anita' });
  });

  it('moves the reservation to the new member number', async () => {
    const room = await createGuestRoom({ memberNo: '42' });

    await updateGuest(room, { memberNo: '43' });

    expect(await readDocuments(room.refs.memberNumbers)).toEqual([
      { id: 'no_43', guestId: room.guestId },
    ]);
  });

  it('keeps the reservation when only the case of the member number changes', async () => {
    const room = await createGuestRoom({ memberNo: 'a7' });

    await updateGuest(room, { memberNo: 'A7' });

    expect(await readDocuments(room.refs.memberNumbers)).toHaveLength(1);
  });

  it('rejects another guest’s member number', async () => {
    const room = await createGuestRoom();
    await room.createGuest({ memberNo: '43' });

    await expect(updateGuest(room, { memberNo: '43' })).rejects.toMatchObject({
      code: 'memberNoInUse',
    });
  });

  it('rejects a blank name', async () => {
    const room = await createGuestRoom();

    await expect(updateGuest(room, { firstName: ' ' })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('rejects a birth date under the minimum age', async () => {
    const room = await createGuestRoom();

    await expect(updateGuest(room, { birthDate: '2012-01-01' })).rejects.toMatchObject({
      code: 'guestUnderage',
    });
  });
});
