import type { EpochMs } from '../time/types';

export const PRIVACY_REQUEST_TYPES = ['access', 'correction', 'erasure', 'other'] as const;
export type PrivacyRequestType = (typeof PRIVACY_REQUEST_TYPES)[number];

export const PRIVACY_REQUEST_LABELS: Record<PrivacyRequestType, string> = {
  access: 'Access',
  correction: 'Correction',
  erasure: 'Erasure',
  other: 'Other',
};

/** A written request from a user to an organization's owners. */
export interface PrivacyRequest {
  id: string;
  organizationId: string;
  userId: string;
  type: PrivacyRequestType;
  message: string;
  status: 'open' | 'completed';
  createdAt: EpochMs;
  dueAt: EpochMs;
  completedAt: EpochMs | null;
  /** The owner's answer. Empty while the request is open. */
  response: string;
}

/** As the requester sees it. */
export interface SentPrivacyRequest extends PrivacyRequest {
  organizationName: string;
}

/** As an owner sees it. */
export interface ReceivedPrivacyRequest extends PrivacyRequest {
  requesterName: string;
  requesterEmail: string;
}

export interface OrganizationOption {
  organizationId: string;
  name: string;
}

/** One record of an export, written for a person to read: names for ids, and ISO 8601 times. */
export type ExportedRecord = Record<string, string | string[] | number | boolean | null>;

export interface GuestDataExport {
  profile: ExportedRecord;
  visits: ExportedRecord[];
  seatings: ExportedRecord[];
  waitlistEntries: ExportedRecord[];
}

export interface AccountDataExport {
  profile: ExportedRecord;
  memberships: ExportedRecord[];
  devices: ExportedRecord[];
  shifts: ExportedRecord[];
  floorRequests: ExportedRecord[];
  /** The latest `MAX_EXPORTED_ACTIVITY_COUNT` entries. */
  recentActivity: ExportedRecord[];
  followedVenues: ExportedRecord[];
  seatRequests: ExportedRecord[];
  /** The guest records that venues have linked to this account, without staff notes. */
  guestRecords: GuestDataExport[];
  privacyRequests: ExportedRecord[];
}
