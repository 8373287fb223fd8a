import type { GuestSeat, PreviousSeat } from '../seating/types';
import type { GameStakes } from '../tables/types';
import type { CalendarDate, EpochMs } from '../time/types';

export const RESTRICTION_TYPES = ['barred', 'selfExcluded'] as const;

export interface GuestRestriction {
  type: (typeof RESTRICTION_TYPES)[number];
  /** The last calendar date on which it applies, in the venue's time zone. Null for no end. */
  endDate: CalendarDate | null;
  createdAt: EpochMs;
}

export interface GuestProfile {
  firstName: string;
  lastName: string;
  memberNo: string;
  phone: string | null;
  birthDate: CalendarDate | null;
}

/** Derived from the profile by `getGuestIndexFields`. */
export interface GuestIndexFields {
  searchPrefixes: string[];
  /** The normalized name, for sorting and duplicate detection. */
  nameKey: string;
  phoneKey: string | null;
}

/** A guest's side of one of their active waitlist entries. */
export interface GuestEntry extends GameStakes {
  entryId: string;
  /** Mirrors the entry's field of the same name. */
  arrivalDeadlineAt: EpochMs | null;
}

/**
 * Every command on a guest reads and writes this document, which is what limits a guest to one
 * seat, one open check-in and one entry per waitlist.
 */
export interface Guest extends GuestProfile, GuestIndexFields {
  id: string;
  venueId: string;
  playerAppUserId: string | null;
  hasPrivateNote: boolean;
  restriction: GuestRestriction | null;
  seat: GuestSeat | null;
  /** The seat that `unseatGuest` last freed, kept for `restoreSeat`. */
  previousSeat: PreviousSeat | null;
  openAttendance: { id: string; checkInAt: EpochMs } | null;
  activeEntries: GuestEntry[];
  /** The cutoff closed the guest's check-in while they were seated or listed. */
  needsCutoffReview: boolean;
  /** Checked in, seated or listed. The venue subscription selects guests by this field. */
  isOnFloor: boolean;
  visitCount: number;
  lastVisitAt: EpochMs | null;
  createdAt: EpochMs;
}

/** The fields by which one person is recognized under two records. */
export type GuestIdentity = Pick<Guest, 'nameKey' | 'phoneKey' | 'birthDate'>;

/** AES-256-GCM output in base64. Its id is the guest's id. */
export interface GuestNote {
  id: string;
  keyVersion: number;
  iv: string;
  authTag: string;
  ciphertext: string;
}

/** Reserves a member number. Its id is `getMemberNumberId(memberNo)`. */
export interface MemberNumber {
  id: string;
  guestId: string;
}
