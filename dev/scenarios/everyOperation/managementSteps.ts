import { DAY_MS, MINUTE_MS } from '@floorcall/domain/time/types';

import { addMember } from '../../backend/account';

import type { Scenario } from './scenario';

export async function runGuestSteps({
  backend,
  owner,
  venueId,
  createGuest,
}: Scenario): Promise<void> {
  const guestId = await createGuest();
  const guest = { venueId, guestId };
  await owner.executeCommand('updateGuest', {
    ...guest,
    firstName: 'Bea',
    phone: '202 555 0147',
    birthDate: '1980-04-27',
    privateNote: 'Prefers seat 9',
  });
  await owner.executeQuery('getGuestNote', guest);
  await owner.executeCommand('checkInGuest', guest);
  await owner.executeCommand('resolveCutoffReview', {
    venueId,
    guestIds: [guestId],
    resolution: 'present',
  });
  const attendance = (await backend.getVenueRefs(venueId).guests.doc(guestId).get()).data()
    ?.openAttendance;
  if (!attendance) throw new Error(`guestId ${guestId} has no openAttendance`);
  await owner.executeCommand('checkOutGuests', { venueId, guestIds: [guestId] });
  await owner.executeCommand('checkInGuest', guest);
  await owner.executeCommand('checkOutGuest', guest);
  const amendment = { venueId, attendanceId: attendance.id, reason: 'Wrong time' };
  const times = { checkInAt: attendance.checkInAt - MINUTE_MS, checkOutAt: attendance.checkInAt };
  await owner.executeCommand('correctAttendance', { ...amendment, ...times });
  await owner.executeCommand('voidAttendance', amendment);
  await owner.executeCommand('restrictGuest', { ...guest, type: 'barred', endDate: '2099-01-01' });
  await owner.executeCommand('liftGuestRestriction', guest);
  await owner.executeCommand('exportGuestData', guest);
  await owner.executeCommand('eraseGuest', guest);
  await owner.executeQuery('decodeGuestFile', {
    venueId,
    contentBase64: btoa('Name\nIda Holm'),
    encoding: 'utf-8',
  });
  await owner.executeCommand('importGuests', {
    venueId,
    rows: [{ rowNumber: 2, cells: { fullName: 'Ida Holm' } }],
  });
}

export async function runEngageSteps({ backend, owner, venueId }: Scenario): Promise<void> {
  const now = backend.getTime();
  const publication = {
    venueId,
    title: 'Regulars’ night',
    startsAt: new Date(now).toISOString(),
    endsAt: new Date(now + DAY_MS).toISOString(),
  };
  const event = { ...publication, description: 'First pick of seats.' };
  const rule = { minVisits: 1, windowDays: 30 };
  const campaign = { ...publication, message: 'Join us on Thursday.', rule };

  const { eventId } = await owner.executeCommand('createEvent', event);
  await owner.executeCommand('updateEvent', { ...event, eventId, title: 'Members’ night' });
  await owner.executeCommand('publishEvent', { venueId, eventId });
  await owner.executeCommand('cancelEvent', { venueId, eventId });
  await owner.executeCommand('deleteEvent', {
    venueId,
    ...(await owner.executeCommand('createEvent', event)),
  });
  const { campaignId } = await owner.executeCommand('createCampaign', campaign);
  await owner.executeCommand('updateCampaign', {
    ...campaign,
    campaignId,
    title: 'Members’ night',
  });
  await owner.executeCommand('publishCampaign', { venueId, campaignId });
  await owner.executeCommand('endCampaign', { venueId, campaignId });
  await owner.executeCommand('deleteCampaign', {
    venueId,
    ...(await owner.executeCommand('createCampaign', campaign)),
  });
  await owner.executeQuery('getEligibleGuests', { venueId, rule });
}

export async function runInsightSteps({ owner, venueId, organizationId }: Scenario): Promise<void> {
  await owner.executeQuery('getInsights', { venueId, dayCount: 7 });
  await owner.executeQuery('getOrganizationInsights', { organizationId, dayCount: 7 });
  await owner.executeQuery('getAttendanceRegister', { venueId });
  await owner.executeQuery('exportReport', { venueId, report: 'dailyFigures', dayCount: 7 });
  await owner.executeQuery('getActivityLog', { venueId, kind: 'seating' });
  await owner.executeQuery('getActivityStaff', { venueId });
  await owner.executeQuery('exportActivityLog', { venueId, kind: 'tables', dayCount: 1 });
}

export async function runTeamSteps({
  owner,
  venueId,
  organizationId,
  createAccount,
}: Scenario): Promise<void> {
  const member = await createAccount();
  const invite = {
    organizationId,
    email: member.email,
    role: 'dealer' as const,
    venueIds: [venueId],
  };
  const cancelledInvite = await owner.executeCommand('createInvite', invite);
  await owner.executeCommand('cancelInvite', {
    organizationId,
    membershipId: cancelledInvite.membershipId,
  });
  const pendingInvite = await owner.executeCommand('createInvite', invite);
  const { inviteCode } = await owner.executeCommand('reissueInvite', {
    organizationId,
    membershipId: pendingInvite.membershipId,
  });
  const { membershipId } = await member.executeCommand('acceptInvite', {
    inviteCode: String(inviteCode),
  });
  await owner.executeCommand('updateMembership', {
    organizationId,
    membershipId,
    role: 'supervisor',
    venueIds: [venueId],
  });
  await owner.executeQuery('getTeam', { organizationId });

  await member.executeQuery('listPrivacyRecipients', {});
  const { requestId } = await member.executeCommand('createPrivacyRequest', {
    organizationId,
    type: 'access',
    message: 'What do you hold?',
  });
  await owner.executeQuery('listReceivedPrivacyRequests', { organizationId });
  await owner.executeCommand('completePrivacyRequest', {
    organizationId,
    requestId,
    response: 'Sent by mail.',
  });
  await member.executeQuery('listSentPrivacyRequests', {});
  await member.executeQuery('exportAccountData', {});
  await owner.executeCommand('revokeMembership', { organizationId, membershipId });
}

/** These steps end an organization and an account, so they use their own. */
export async function runAccountSteps({ createAccount }: Scenario): Promise<void> {
  const [founder, successor] = [await createAccount(), await createAccount()];
  await founder.executeQuery('getServerTime', {});
  await founder.executeCommand('releasePushToken', { pushToken: 'token' });
  const { organizationId } = await founder.executeCommand('createOrganization', {
    name: 'Pop-up Rooms',
  });
  await founder.executeCommand('renameOrganization', { organizationId, name: 'Annex Group' });
  const fields = { name: 'Annex', timeZone: 'Europe/London', addressText: '45 Canal Road' };
  const { venueId } = await founder.executeCommand('createVenue', { organizationId, ...fields });
  await founder.executeCommand('updateVenue', { venueId, ...fields, name: 'The Annex' });
  await founder.executeCommand('deactivateVenue', { venueId });
  await founder.executeCommand('reactivateVenue', { venueId });
  await founder.executeQuery('listSoleOwnedOrganizations', {});
  const membershipId = await addMember(founder, successor, {
    organizationId,
    role: 'manager',
    venueIds: [venueId],
  });
  await founder.executeCommand('transferOwnership', { organizationId, membershipId });
  await founder.executeCommand('deleteAccount', {});
  await successor.executeCommand('closeOrganization', {
    organizationId,
    confirmationName: 'Annex Group',
  });
}
