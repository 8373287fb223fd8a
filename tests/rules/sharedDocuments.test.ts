import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { getAllowedCallers, writeWithoutRules } from './support';

const MANAGERS = ['owner', 'manager'];
const FLOOR_STAFF = [...MANAGERS, 'supervisor'];
const VENUE_MEMBERS = [...FLOOR_STAFF, 'dealer', 'otherDealer'];

/** A document of every shared collection, and who may read it. */
const DOCUMENTS: [path: string, readers: string[], fields?: object][] = [
  ['organizations/harbor', [...VENUE_MEMBERS, 'otherVenue']],
  ['venues/north', VENUE_MEMBERS, { organizationId: 'harbor' }],
  ['venueSummaries/north', FLOOR_STAFF],
  ['memberships/invitation', [], { userId: null, organizationId: 'harbor', status: 'invited' }],
  [
    'memberships/rival_player',
    ['player'],
    { userId: 'player', organizationId: 'rival', status: 'revoked' },
  ],
  ['venues/north/tables/t1', [...FLOOR_STAFF, 'dealer'], { dealerUserId: 'dealer' }],
  ['venues/north/tables/t1/seats/1', [...FLOOR_STAFF, 'dealer'], { venueId: 'north' }],
  ['venues/north/tables/t2', FLOOR_STAFF, { dealerUserId: null }],
  ['venues/north/tables/t2/seats/1', FLOOR_STAFF, { venueId: 'north' }],
  ['venues/north/tables/t3', FLOOR_STAFF, { dealerUserId: 'revoked' }],
  ['venues/north/dealerShifts/a', [...FLOOR_STAFF, 'dealer'], { userId: 'dealer' }],
  ['venues/north/floorRequests/a', [...FLOOR_STAFF, 'dealer'], { raisedBy: 'dealer' }],
  ['venues/north/seatRequests/a', [...FLOOR_STAFF, 'player'], { playerAppUserId: 'player' }],
  ['venues/north/seatRequests/b', FLOOR_STAFF, { playerAppUserId: 'anotherPlayer' }],
  ['venues/north/guests/a', FLOOR_STAFF, { playerAppUserId: 'player' }],
  ['venues/north/waitlist/a', FLOOR_STAFF],
  ['venues/north/attendance/a', FLOOR_STAFF],
  ['venues/north/rotations/a', FLOOR_STAFF],
  ['venues/north/transferRequests/a', FLOOR_STAFF],
  ['venues/north/events/a', MANAGERS, { status: 'published' }],
  ['venues/north/campaigns/a', MANAGERS, { status: 'published' }],
  ['venues/north/activityLog/a', MANAGERS],
  ['venues/north/guestNotes/a', []],
  ['venues/north/memberNumbers/a', []],
  ['venues/north/tableSessions/a', []],
  ['venues/north/seatSessions/a', []],
  ['venues/north/dealerAssignments/a', [], { userId: 'dealer' }],
  ['venues/north/dailyStats/a', []],
  ['inviteCodes/a', []],
  ['idempotencyRecords/owner_a', []],
  ['openShifts/dealer', []],
  ['pendingDeletions/a', []],
  ['privacyRequests/a', [], { userId: 'owner', organizationId: 'harbor' }],
];

beforeAll(() =>
  writeWithoutRules(Object.fromEntries(DOCUMENTS.map(([path, , fields = {}]) => [path, fields]))),
);

describe.each(DOCUMENTS.map(([path, readers, fields = {}]) => ({ path, readers, fields })))(
  '$path',
  ({ path, readers, fields }) => {
    it(`is readable by ${readers.join(', ') || 'nobody'}`, async () => {
      expect(await getAllowedCallers((firestore) => getDoc(doc(firestore, path)))).toEqual(readers);
    });

    it('is created, updated and deleted by no client', async () => {
      const writers = await Promise.all([
        getAllowedCallers((firestore) => setDoc(doc(firestore, `${path}-new`), fields)),
        getAllowedCallers((firestore) => updateDoc(doc(firestore, path), { label: 'T9' })),
        getAllowedCallers((firestore) => deleteDoc(doc(firestore, path))),
      ]);

      expect(writers.flat()).toEqual([]);
    });
  },
);

describe('roles', () => {
  it('cannot be raised by the member who holds them', async () => {
    const writers = await getAllowedCallers((firestore) =>
      updateDoc(doc(firestore, 'memberships/harbor_dealer'), { role: 'owner' }),
    );

    expect(writers).toEqual([]);
  });

  it('cannot be granted by creating a membership', async () => {
    const membership = {
      userId: 'player',
      organizationId: 'harbor',
      role: 'owner',
      status: 'active',
      revokedAt: null,
    };

    expect(
      await getAllowedCallers((firestore) =>
        setDoc(doc(firestore, 'memberships/harbor_player'), membership),
      ),
    ).toEqual([]);
  });
});

describe('queries', () => {
  it.each([
    { path: 'venues', field: 'organizationId', value: 'harbor', readers: ['owner'] },
    { path: 'memberships', field: 'userId', value: 'revoked', readers: ['revoked'] },
    { path: 'memberships', field: 'organizationId', value: 'harbor', readers: [] },
    { path: 'venues/north/tables', field: 'status', value: 'open', readers: FLOOR_STAFF },
    {
      path: 'venues/north/tables',
      field: 'dealerUserId',
      value: 'dealer',
      readers: [...FLOOR_STAFF, 'dealer'],
    },
    { path: 'venues/north/dealerShifts', field: 'clockOffAt', value: null, readers: FLOOR_STAFF },
    {
      path: 'venues/north/dealerShifts',
      field: 'userId',
      value: 'dealer',
      readers: [...FLOOR_STAFF, 'dealer'],
    },
    { path: 'venues/north/floorRequests', field: 'status', value: 'open', readers: FLOOR_STAFF },
    { path: 'venues/north/seatRequests', field: 'status', value: 'pending', readers: FLOOR_STAFF },
    {
      path: 'venues/north/seatRequests',
      field: 'playerAppUserId',
      value: 'player',
      readers: [...FLOOR_STAFF, 'player'],
    },
    { path: 'venues/north/guests', field: 'isOnFloor', value: true, readers: FLOOR_STAFF },
  ])('lets $readers list $path where $field is $value', async ({ path, field, value, readers }) => {
    const allowedCallers = await getAllowedCallers((firestore) =>
      getDocs(query(collection(firestore, path), where(field, '==', value))),
    );

    expect(allowedCallers).toEqual(readers);
  });

  it('lets floor staff list the seats of their venue', async () => {
    const allowedCallers = await getAllowedCallers((firestore) =>
      getDocs(query(collectionGroup(firestore, 'seats'), where('venueId', '==', 'north'))),
    );

    expect(allowedCallers).toEqual(FLOOR_STAFF);
  });

  it.each(['seats', 'guests', 'tables', 'users', 'devices', 'followedVenues'])(
    'lets nobody list %s across venues and users',
    async (name) => {
      expect(
        await getAllowedCallers((firestore) => getDocs(collectionGroup(firestore, name))),
      ).toEqual([]);
    },
  );
});
