import { addMember } from '../../../dev/backend/account';
import {
  createOperationSamples,
  expireRecentSignIns,
  OPERATION_NAMES,
  sendOperation,
} from '../../support/operationSamples';
import { createAccount, createRoom } from '../../support/room';
import { createSharedBackend } from '../../support/testBackend';

const OWNER = ['owner'];
const MANAGERS = [...OWNER, 'manager'];
const FLOOR_STAFF = [...MANAGERS, 'supervisor'];
const DEALER = ['dealer'];
/** These operations address the organization, and limit a manager to their own venues inside it. */
const ORGANIZATION_MANAGERS = [...MANAGERS, 'otherVenueManager'];
const ANY_ACCOUNT = [
  ...FLOOR_STAFF,
  'dealer',
  'otherVenueManager',
  'otherOrganizationOwner',
  'revokedManager',
  'player',
];

/** Written from the specification's roles, not from the registry. Nobody signed out is ever allowed. */
const ALLOWED_CALLERS: [callers: string[], operationNames: string][] = [
  [
    OWNER,
    'createVenue updateVenue deactivateVenue reactivateVenue transferOwnership closeOrganization',
  ],
  [OWNER, 'renameOrganization listReceivedPrivacyRequests completePrivacyRequest'],
  [
    ORGANIZATION_MANAGERS,
    'getTeam createInvite reissueInvite cancelInvite updateMembership revokeMembership',
  ],
  [ORGANIZATION_MANAGERS, 'getOrganizationInsights'],
  [
    MANAGERS,
    'updateVenueSettings removeTable liftGuestRestriction exportGuestData eraseGuest decodeGuestFile importGuests',
  ],
  [MANAGERS, 'getInsights getAttendanceRegister correctAttendance voidAttendance exportReport'],
  [MANAGERS, 'getActivityLog getActivityStaff exportActivityLog'],
  [MANAGERS, 'createEvent updateEvent publishEvent cancelEvent deleteEvent'],
  [
    MANAGERS,
    'createCampaign updateCampaign publishCampaign endCampaign deleteCampaign getEligibleGuests',
  ],
  [
    FLOOR_STAFF,
    'openTable updateTable closeTable markTableBreaking resumeTable setMainTable redistributeGuests',
  ],
  [
    FLOOR_STAFF,
    'seatGuest moveGuest swapGuests unseatGuest restoreSeat startGuestBreak endGuestBreak',
  ],
  [FLOOR_STAFF, 'createTransferRequest cancelTransferRequest endGame unlinkPlayer checkOutGuests'],
  [
    FLOOR_STAFF,
    'createGuest updateGuest getGuestNote restrictGuest checkInGuest checkOutGuest resolveCutoffReview',
  ],
  [
    FLOOR_STAFF,
    'addWaitlistEntries callWaitlistEntry cancelWaitlistCall reorderWaitlistEntry removeWaitlistEntry',
  ],
  [
    FLOOR_STAFF,
    'restoreWaitlistEntry startGame getWaitEstimates acceptSeatRequest declineSeatRequest',
  ],
  [FLOOR_STAFF, 'assignDealer unassignDealer restoreDealerAssignment'],
  [FLOOR_STAFF, 'startDealerBreak endDealerBreak endDealerShift'],
  [
    FLOOR_STAFF,
    'saveRotation deleteRotation advanceRotation acknowledgeFloorRequest resolveFloorRequest',
  ],
  [DEALER, 'startShift endShift resumeShift createFloorRequest withdrawFloorRequest'],
  [
    ANY_ACCOUNT,
    'getServerTime createOrganization acceptInvite releasePushToken deleteAccount exportAccountData',
  ],
  [
    ANY_ACCOUNT,
    'listSoleOwnedOrganizations listPrivacyRecipients listSentPrivacyRequests createPrivacyRequest',
  ],
  [
    ANY_ACCOUNT,
    'searchPlayerVenues getPlayerVenue getPlayerWaitlist createSeatRequest cancelSeatRequest',
  ],
  [ANY_ACCOUNT, 'getPlayerEvents getPlayerCampaigns'],
];

const backend = createSharedBackend();
let samples: Awaited<ReturnType<typeof createOperationSamples>>;
let callersByName;

beforeAll(async () => {
  samples = await createOperationSamples(backend);
  const { owner, organizationId, venueId } = samples.room;
  const otherVenue = await owner.executeCommand('createVenue', {
    organizationId,
    name: 'Riverside',
    timeZone: 'UTC',
    addressText: '',
  });

  async function createMember(role, venueIds = [venueId]) {
    const account = await createAccount(backend);
    return {
      ...account,
      membershipId: await addMember(owner, account, { organizationId, role, venueIds }),
    };
  }

  const revokedManager = await createMember('manager');
  await owner.executeCommand('revokeMembership', {
    organizationId,
    membershipId: revokedManager.membershipId,
  });
  callersByName = {
    owner,
    manager: await createMember('manager'),
    supervisor: await createMember('supervisor'),
    dealer: await createMember('dealer'),
    otherVenueManager: await createMember('manager', [otherVenue.venueId]),
    otherOrganizationOwner: (await createRoom(backend)).owner,
    revokedManager,
    player: await createAccount(backend),
    signedOut: { identity: null },
  };
  expireRecentSignIns(backend);
}, 180_000);

it.each(OPERATION_NAMES)('admits the expected callers to %s', async (name) => {
  const [expectedCallers] = ALLOWED_CALLERS.find(([, names]) =>
    names.split(' ').includes(name),
  ) ?? [`a row for ${name}`];

  // A dealer may withdraw only their own request, which has its own test.
  const input = {
    ...samples.getSample(name).input,
    ...(name === 'withdrawFloorRequest' && { requestId: 'missing' }),
  };

  const admittedCallers = [];
  for (const [callerName, { identity }] of Object.entries(callersByName)) {
    const outcome = await sendOperation(backend, identity, name, input);
    expect(outcome).not.toMatch(/^(internal|invalidInput)/);
    if (!['noAccess', 'unauthenticated'].includes(outcome)) admittedCallers.push(callerName);
  }

  expect(admittedCallers).toEqual(expectedCallers);
});
