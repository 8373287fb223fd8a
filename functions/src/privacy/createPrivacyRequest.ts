import { DomainError } from '@floorcall/domain/errors/DomainError';
import {
  getPrivacyRequestDueTime,
  MAX_OPEN_PRIVACY_REQUESTS,
} from '@floorcall/domain/privacy/rules';

import type { AccountCommand } from '../pipeline/definitions';
import { ensureUser } from '../users/userWrites';

import { loadUserPrivacyRequests } from './accountReads';
import { loadPrivacyRecipients } from './privacyRecipients';

export const createPrivacyRequest: AccountCommand<'createPrivacyRequest'> = {
  permission: 'signedIn',
  async execute(context, { organizationId, type, message }) {
    const { caller, lockFreeReader, now, rootRefs, writes } = context;
    const { userId } = caller;
    const recipients = await loadPrivacyRecipients({ ...context, reader: lockFreeReader }, userId);
    if (!recipients.some((recipient) => recipient.organizationId === organizationId)) {
      throw new DomainError(
        'privacyRecipientUnknown',
        `organizationId ${organizationId} has no record of userId ${userId}`,
      );
    }
    const openRequests = (await loadUserPrivacyRequests(context, userId)).filter(
      (request) => request.organizationId === organizationId && request.status === 'open',
    );
    if (openRequests.length >= MAX_OPEN_PRIVACY_REQUESTS) {
      throw new DomainError(
        'privacyRequestLimitReached',
        `userId ${userId} has ${openRequests.length} open requests`,
        { limit: MAX_OPEN_PRIVACY_REQUESTS },
      );
    }

    // The owners' list takes the requester's name and email from the profile.
    await ensureUser(context);
    const requestRef = rootRefs.privacyRequests.doc();
    writes.set(requestRef, {
      id: requestRef.id,
      organizationId,
      userId,
      type,
      message,
      status: 'open',
      createdAt: now,
      dueAt: getPrivacyRequestDueTime(now),
      completedAt: null,
      response: '',
    });
    return { result: { requestId: requestRef.id }, activity: null };
  },
};
