import type { EpochMs } from '../time/types';

export interface User {
  id: string;
  authSubject: string;
  displayName: string;
  email: string;
  /** Venues whose floor requests send this user no push notification. */
  mutedVenueIds: string[];
  deletedAt: EpochMs | null;
}

export type DevicePlatform = 'ios' | 'android';

/** One installation of the app that receives push notifications. */
export interface Device {
  id: string;
  pushToken: string;
  /** Says whether `pushToken` is an APNs or an FCM token. */
  platform?: DevicePlatform;
  updatedAt: EpochMs;
}

/** A player's subscription to a venue's event notices. Its id is the venue's id. */
export interface FollowedVenue {
  id: string;
  venueId: string;
  userId: string;
  createdAt: EpochMs;
}

/** The caller's identity, as the sign-in service states it. */
export interface Identity {
  userId: string;
  email: string;
  displayName: string;
  /** When the user last proved their credentials, to the second. */
  authenticatedAt: EpochMs;
}
