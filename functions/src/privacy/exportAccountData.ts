import { pickExportedFields } from '@floorcall/domain/privacy/exportRecords';
import { MAX_EXPORTED_ACTIVITY_COUNT } from '@floorcall/domain/privacy/rules';
import type { ExportedRecord, GuestDataExport } from '@floorcall/domain/privacy/types';
import { createUser } from '@floorcall/domain/users/rules';

import { getCollectionGroup, getUserRefs } from '../database/refs';
import { scopeToVenue, type Context } from '../pipeline/context';
import type { AccountQuery } from '../pipeline/definitions';

import {
  loadLinkedGuests,
  loadOrganizationOptions,
  loadRecordVenues,
  loadUserMemberships,
  loadUserPrivacyRequests,
  loadUserSeatRequests,
} from './accountReads';
import { loadGuestData } from './exportGuestData';

type SourceRecord<Field extends string> = Record<NoInfer<Field>, ExportedRecord[string]>;

async function exportVenueRecords<Field extends string>(
  context: Context,
  records: (SourceRecord<Field> & { venueId: string })[],
  fields: Field[],
): Promise<ExportedRecord[]> {
  const venues = await loadRecordVenues(context, records);
  return records.map((record) => ({
    venue: venues.find((venue) => venue.id === record.venueId)?.name ?? null,
    ...pickExportedFields(record, fields),
  }));
}

async function exportOrganizationRecords<Field extends string>(
  context: Context,
  records: (SourceRecord<Field> & { organizationId: string })[],
  fields: Field[],
): Promise<ExportedRecord[]> {
  const organizations = await loadOrganizationOptions(context, records);
  return records.map((record) => ({
    organization:
      organizations.find((option) => option.organizationId === record.organizationId)?.name ?? null,
    ...pickExportedFields(record, fields),
  }));
}

async function exportLinkedGuests(context: Context, userId: string): Promise<GuestDataExport[]> {
  const guests = await loadLinkedGuests(context, userId);
  const venues = await loadRecordVenues(context, guests);
  return Promise.all(
    guests.flatMap((guest) => {
      const venue = venues.find(({ id }) => id === guest.venueId);
      return venue ? [loadGuestData(scopeToVenue(context, venue), guest)] : [];
    }),
  );
}

/** Each record is reduced to named fields, so that no other person's data can be in it. */
export const exportAccountData: AccountQuery<'exportAccountData'> = {
  permission: 'signedIn',
  async execute(context) {
    const { caller, dependencies, reader, rootRefs } = context;
    const { firestore } = dependencies;
    const { userId } = caller;
    const userRefs = getUserRefs(rootRefs, userId);
    const [user, memberships, devices, shifts, requests, activity, follows, seatRequests] =
      await Promise.all([
        reader.get(rootRefs.users.doc(userId)),
        loadUserMemberships(context, userId),
        reader.query(userRefs.devices),
        reader.query(getCollectionGroup(firestore, 'dealerShifts').where('userId', '==', userId)),
        reader.query(
          getCollectionGroup(firestore, 'floorRequests').where('raisedBy', '==', userId),
        ),
        reader.query(
          getCollectionGroup(firestore, 'activityLog')
            .where('actorUserId', '==', userId)
            .orderBy('at', 'desc')
            .limit(MAX_EXPORTED_ACTIVITY_COUNT),
        ),
        reader.query(userRefs.followedVenues),
        loadUserSeatRequests(context, userId),
      ]);

    return {
      accountData: {
        profile: pickExportedFields(user ?? createUser(caller), ['id', 'displayName', 'email']),
        memberships: await exportOrganizationRecords(context, memberships, [
          'role',
          'status',
          'invitedEmail',
          'createdAt',
          'revokedAt',
        ]),
        devices: devices.map((device) => pickExportedFields(device, ['id', 'updatedAt'])),
        shifts: await exportVenueRecords(context, shifts, ['clockOnAt', 'clockOffAt']),
        floorRequests: await exportVenueRecords(context, requests, ['type', 'note', 'createdAt']),
        recentActivity: await exportVenueRecords(context, activity, ['action', 'at']),
        followedVenues: await exportVenueRecords(context, follows, ['createdAt']),
        seatRequests: await exportVenueRecords(context, seatRequests, [
          'game',
          'stakesLabel',
          'playerName',
          'status',
          'createdAt',
        ]),
        guestRecords: await exportLinkedGuests(context, userId),
        privacyRequests: await exportOrganizationRecords(
          context,
          await loadUserPrivacyRequests(context, userId),
          ['type', 'message', 'status', 'createdAt', 'completedAt', 'response'],
        ),
      },
    };
  },
};
