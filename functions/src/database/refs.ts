import type {
  Documents,
  RootDocuments,
  UserDocuments,
  VenueDocuments,
} from '@floorcall/domain/collections';
import type { Seat, SeatLocation } from '@floorcall/domain/seating/types';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

type CollectionRefs<DocumentsByName> = {
  [Name in keyof DocumentsByName]: CollectionReference<DocumentsByName[Name]>;
};

export type RootRefs = CollectionRefs<RootDocuments>;
export type UserRefs = CollectionRefs<UserDocuments>;

export interface VenueRefs extends CollectionRefs<VenueDocuments> {
  getSeatRef(location: SeatLocation): DocumentReference<Seat>;
}

function getCollection<Data>(
  parent: Firestore | DocumentReference<unknown>,
  name: string,
): CollectionReference<Data> {
  return parent.collection(name) as CollectionReference<Data>;
}

export function getCollectionGroup<Name extends keyof Documents>(
  firestore: Firestore,
  name: Name,
): Query<Documents[Name]> {
  return firestore.collectionGroup(name) as Query as Query<Documents[Name]>;
}

export function getRootRefs(firestore: Firestore): RootRefs {
  return {
    organizations: getCollection(firestore, 'organizations'),
    venues: getCollection(firestore, 'venues'),
    venueSummaries: getCollection(firestore, 'venueSummaries'),
    users: getCollection(firestore, 'users'),
    memberships: getCollection(firestore, 'memberships'),
    inviteCodes: getCollection(firestore, 'inviteCodes'),
    openShifts: getCollection(firestore, 'openShifts'),
    privacyRequests: getCollection(firestore, 'privacyRequests'),
  };
}

export function getUserRefs(rootRefs: RootRefs, userId: string): UserRefs {
  const userRef = rootRefs.users.doc(userId);
  return {
    devices: getCollection(userRef, 'devices'),
    followedVenues: getCollection(userRef, 'followedVenues'),
  };
}

export function getVenueRefs(rootRefs: RootRefs, venueId: string): VenueRefs {
  const venueRef = rootRefs.venues.doc(venueId);
  return {
    tables: getCollection(venueRef, 'tables'),
    guests: getCollection(venueRef, 'guests'),
    guestNotes: getCollection(venueRef, 'guestNotes'),
    memberNumbers: getCollection(venueRef, 'memberNumbers'),
    attendance: getCollection(venueRef, 'attendance'),
    waitlist: getCollection(venueRef, 'waitlist'),
    seatRequests: getCollection(venueRef, 'seatRequests'),
    transferRequests: getCollection(venueRef, 'transferRequests'),
    dealerShifts: getCollection(venueRef, 'dealerShifts'),
    rotations: getCollection(venueRef, 'rotations'),
    floorRequests: getCollection(venueRef, 'floorRequests'),
    events: getCollection(venueRef, 'events'),
    campaigns: getCollection(venueRef, 'campaigns'),
    activityLog: getCollection(venueRef, 'activityLog'),
    tableSessions: getCollection(venueRef, 'tableSessions'),
    seatSessions: getCollection(venueRef, 'seatSessions'),
    dealerAssignments: getCollection(venueRef, 'dealerAssignments'),
    dailyStats: getCollection(venueRef, 'dailyStats'),
    getSeatRef: ({ tableId, seatNo }) =>
      getCollection<Seat>(venueRef, `tables/${tableId}/seats`).doc(String(seatNo)),
  };
}
