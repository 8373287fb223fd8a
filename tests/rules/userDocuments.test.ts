import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { getAllowedCallers, getFirestoreAs, writeWithoutRules } from './support';

function buildProfile(userId: string, fields = {}) {
  return {
    id: userId,
    authSubject: userId,
    displayName: 'Sam',
    email: `${userId}@example.com`,
    mutedVenueIds: [],
    deletedAt: null,
    ...fields,
  };
}

const DEVICE = { id: 'phone', pushToken: 'token', updatedAt: 1 };
const FOLLOWED_VENUE = { id: 'north', venueId: 'north', userId: 'player', createdAt: 1 };

beforeAll(() =>
  writeWithoutRules({
    'users/player': buildProfile('player'),
    'users/revoked': buildProfile('revoked', { deletedAt: 1 }),
  }),
);

describe('a profile', () => {
  it('is readable by its user alone', async () => {
    expect(await getAllowedCallers((firestore) => getDoc(doc(firestore, 'users/player')))).toEqual([
      'player',
    ]);
  });

  it('is created by its user alone', async () => {
    expect(
      await getAllowedCallers((firestore) =>
        setDoc(doc(firestore, 'users/dealer'), buildProfile('dealer')),
      ),
    ).toEqual(['dealer']);
  });

  it('is renamed by its user alone', async () => {
    expect(
      await getAllowedCallers((firestore) =>
        updateDoc(doc(firestore, 'users/player'), { displayName: 'Samira' }),
      ),
    ).toEqual(['player']);
  });

  it('is deleted by no client', async () => {
    expect(
      await getAllowedCallers((firestore) => deleteDoc(doc(firestore, 'users/player'))),
    ).toEqual([]);
  });

  it.each([
    { role: 'owner' },
    { email: 'owner@example.com' },
    { deletedAt: 1 },
    { displayName: '' },
    { displayName: 'x'.repeat(81) },
  ])('refuses an update with %j', (fields) =>
    assertFails(updateDoc(doc(getFirestoreAs('player'), 'users/player'), fields)),
  );

  it.each([{ role: 'owner' }, { email: 'owner@example.com' }, { authSubject: 'owner' }])(
    'refuses creation with %j',
    (fields) =>
      assertFails(
        setDoc(doc(getFirestoreAs('manager'), 'users/manager'), buildProfile('manager', fields)),
      ),
  );

  it('accepts a list of muted venues', () =>
    assertSucceeds(
      updateDoc(doc(getFirestoreAs('player'), 'users/player'), { mutedVenueIds: ['north'] }),
    ));
});

describe.each([
  { path: 'users/player/devices/phone', fields: DEVICE },
  { path: 'users/player/followedVenues/north', fields: FOLLOWED_VENUE },
])('$path', ({ path, fields }) => {
  it('is written by its user alone', async () => {
    expect(await getAllowedCallers((firestore) => setDoc(doc(firestore, path), fields))).toEqual([
      'player',
    ]);
  });

  it('is readable by its user alone', async () => {
    expect(await getAllowedCallers((firestore) => getDoc(doc(firestore, path)))).toEqual([
      'player',
    ]);
  });

  it('is deleted by its user alone', async () => {
    expect(await getAllowedCallers((firestore) => deleteDoc(doc(firestore, path)))).toEqual([
      'player',
    ]);
  });

  it('refuses a field that is not listed', () =>
    assertFails(setDoc(doc(getFirestoreAs('player'), path), { ...fields, role: 'owner' })));
});

describe('a device’s platform', () => {
  function saveDevice(platform: string) {
    return setDoc(doc(getFirestoreAs('player'), 'users/player/devices/tablet'), {
      ...DEVICE,
      id: 'tablet',
      platform,
    });
  }

  it.each(['ios', 'android'])('can be %s', (platform) => assertSucceeds(saveDevice(platform)));

  it('can be nothing else', () => assertFails(saveDevice('web')));
});

it('refuses following a venue in another user’s name', () =>
  assertFails(
    setDoc(doc(getFirestoreAs('player'), 'users/player/followedVenues/north'), {
      ...FOLLOWED_VENUE,
      userId: 'owner',
    }),
  ));

describe('a deleted account’s token', () => {
  it('cannot restore the name', () =>
    assertFails(
      updateDoc(doc(getFirestoreAs('revoked'), 'users/revoked'), { displayName: 'Samira' }),
    ));

  it('cannot register a device', () =>
    assertFails(setDoc(doc(getFirestoreAs('revoked'), 'users/revoked/devices/phone'), DEVICE)));
});
