import { readDocument, readDocuments } from '../../support/documents';
import { createGuestRoom } from '../../support/guestRoom';
import { createTestRoom } from '../../support/testBackend';

describe('createGuest', () => {
  it('registers a guest with normalized text', async () => {
    const room = await createTestRoom();

    const guestId = await room.createGuest({ firstName: ' Ana  María ', memberNo: '#0042' });

    expect(await room.readGuest(guestId)).toMatchObject({
      firstName: 'Ana María',
      memberNo: '0042',
    });
  });

  it('generates a member number that was left empty', async () => {
    const room = await createTestRoom();

    const guestId = await room.createGuest({ memberNo: ' ' });

    expect((await room.readGuest(guestId))?.memberNo).toMatch(/^\d{6}$/);
  });

  it('rejects a member number in use, whatever its case', async () => {
    const room = await createTestRoom();
    await room.createGuest({ memberNo: 'A7' });

    await expect(room.createGuest({ memberNo: 'a7' })).rejects.toMatchObject({
      code: 'memberNoInUse',
    });
  });

  it('counts leading zeros in a member number', async () => {
    const room = await createTestRoom();
    await room.createGuest({ memberNo: '42' });

    await expect(room.createGuest({ memberNo: '042' })).resolves.toBeDefined();
  });

  it('allows the member number of another venue', async () => {
    const room = await createTestRoom();
    await room.createGuest({ memberNo: '42' });
    const venueId = await room.createVenue();

    await expect(room.createGuest({ venueId, memberNo: '42' })).resolves.toBeDefined();
  });

  it('gives a member number to one of two simultaneous registrations', async () => {
    const room = await createTestRoom();

    await Promise.allSettled([
      room.createGuest({ memberNo: '42' }),
      room.createGuest({ memberNo: '42' }),
    ]);

    expect(await readDocuments(room.refs.guests)).toHaveLength(1);
  });

  it('rejects a guest who turns 18 tomorrow at the venue, though today in UTC', async () => {
    const room = await createTestRoom({ time: '2027-01-10T22:00:00-05:00' });

    await expect(room.createGuest({ birthDate: '2009-01-11' })).rejects.toMatchObject({
      code: 'guestUnderage',
    });
  });

  it.each(['1890-04-27', '2090-04-27'])('rejects the mistyped birth date %s', async (birthDate) => {
    const room = await createTestRoom();

    await expect(room.createGuest({ birthDate })).rejects.toMatchObject({
      code: 'birthDateOutOfRange',
    });
  });

  it('accepts a guest on their 18th birthday', async () => {
    const room = await createTestRoom({ time: '2027-01-10T00:00:00-05:00' });

    await expect(room.createGuest({ birthDate: '2009-01-10' })).resolves.toBeDefined();
  });

  it('applies the venue’s higher minimum age', async () => {
    const room = await createGuestRoom();
    await room.setMinimumAge(21);

    await expect(room.createGuest({ birthDate: '2007-01-01' })).rejects.toMatchObject({
      parameters: { minimumAge: 21 },
    });
  });

  it.each([
    ['a blank name', { firstName: ' ' }],
    ['a name of 81 characters', { lastName: 'z'.repeat(81) }],
    ['a phone number with letters', { phone: 'call me' }],
    ['an impossible birth date', { birthDate: '1990-02-30' }],
    ['a note of 2,001 characters', { privateNote: 'z'.repeat(2001) }],
  ])('rejects %s', async (_title, fields) => {
    const room = await createTestRoom();

    await expect(room.createGuest(fields)).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('private notes', () => {
  const privateNote = 'Prefers seat 9 🂡';

  it('are stored only encrypted', async () => {
    const room = await createTestRoom();

    const guestId = await room.createGuest({ privateNote });

    const note = await readDocument(room.refs.guestNotes.doc(guestId));
    const ciphertext = Buffer.from(String(note?.ciphertext), 'base64').toString();
    expect(JSON.stringify([note, ciphertext, await room.readGuest(guestId)])).not.toContain(
      'seat 9',
    );
  });

  it('are readable by a supervisor', async () => {
    const { venueId, ...room } = await createTestRoom();
    const guestId = await room.createGuest({ privateNote });
    const supervisor = await room.addStaff('supervisor');

    expect(await supervisor.executeQuery('getGuestNote', { venueId, guestId })).toEqual({
      privateNote,
    });
  });

  it('are not readable by a dealer', async () => {
    const { venueId, ...room } = await createTestRoom();
    const guestId = await room.createGuest({ privateNote });
    const dealer = await room.addStaff('dealer');

    await expect(dealer.executeQuery('getGuestNote', { venueId, guestId })).rejects.toMatchObject({
      code: 'noAccess',
    });
  });

  describe('after a key rotation', () => {
    async function createRoomWithRotatedKey() {
      const room = await createTestRoom();
      const guestId = await room.createGuest({ privateNote });
      const keys = [...room.backend.dependencies.getNoteKeys(), Buffer.alloc(32, 'second key')];
      room.backend.dependencies.getNoteKeys = () => keys;
      return { room, input: { venueId: room.venueId, guestId } };
    }

    it('stay readable under the old key', async () => {
      const { room, input } = await createRoomWithRotatedKey();

      expect(await room.owner.executeQuery('getGuestNote', input)).toEqual({ privateNote });
    });

    it('are saved under the new key', async () => {
      const { room, input } = await createRoomWithRotatedKey();

      await room.owner.executeCommand('updateGuest', { ...input, privateNote: 'New' });

      expect(await readDocument(room.refs.guestNotes.doc(input.guestId))).toMatchObject({
        keyVersion: 2,
      });
      expect(await room.owner.executeQuery('getGuestNote', input)).toEqual({ privateNote: 'New' });
    });
  });
});
