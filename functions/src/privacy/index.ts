import { closeOrganization } from './closeOrganization';
import { completePrivacyRequest } from './completePrivacyRequest';
import { createPrivacyRequest } from './createPrivacyRequest';
import { deleteAccount } from './deleteAccount';
import { eraseGuest } from './eraseGuest';
import { exportAccountData } from './exportAccountData';
import { exportGuestData } from './exportGuestData';
import { finishPendingDeletions } from './pendingDeletions';
import { listPrivacyRecipients } from './privacyRecipients';
import { listReceivedPrivacyRequests, listSentPrivacyRequests } from './privacyRequestQueries';
import { listSoleOwnedOrganizations } from './soleOwnership';

export const privacyCommands = {
  deleteAccount,
  closeOrganization,
  createPrivacyRequest,
  completePrivacyRequest,
  exportGuestData,
  eraseGuest,
};

export const privacyQueries = {
  exportAccountData,
  listSoleOwnedOrganizations,
  listPrivacyRecipients,
  listSentPrivacyRequests,
  listReceivedPrivacyRequests,
};

export const privacyJobs = { finishPendingDeletions };
