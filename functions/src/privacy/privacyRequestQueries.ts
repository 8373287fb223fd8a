import type { AccountQuery, OrganizationQuery } from '../pipeline/definitions';

import { loadOrganizationOptions, loadUserPrivacyRequests } from './accountReads';

const MAX_LISTED_COMPLETED_COUNT = 20;

/** Newest first. */
export const listSentPrivacyRequests: AccountQuery<'listSentPrivacyRequests'> = {
  permission: 'signedIn',
  async execute(context) {
    const requests = await loadUserPrivacyRequests(context, context.caller.userId);
    const organizations = await loadOrganizationOptions(context, requests);
    const namesById = new Map(organizations.map((option) => [option.organizationId, option.name]));
    return {
      requests: requests
        .sort((first, second) => second.createdAt - first.createdAt)
        .map((request) => ({
          ...request,
          organizationName: namesById.get(request.organizationId) ?? '',
        })),
    };
  },
};

/** Every open request by due time, then the latest completed ones. */
export const listReceivedPrivacyRequests: OrganizationQuery<'listReceivedPrivacyRequests'> = {
  permission: 'ownOrganization',
  async execute({ reader, rootRefs }, { organizationId }) {
    const received = rootRefs.privacyRequests.where('organizationId', '==', organizationId);
    const [openRequests, completedRequests] = await Promise.all([
      reader.query(received.where('status', '==', 'open')),
      reader.query(
        received
          .where('completedAt', '>', 0)
          .orderBy('completedAt', 'desc')
          .limit(MAX_LISTED_COMPLETED_COUNT),
      ),
    ]);
    openRequests.sort((first, second) => first.dueAt - second.dueAt);
    const requests = [...openRequests, ...completedRequests];

    const userIds = [...new Set(requests.map((request) => request.userId))];
    const users = await reader.getAll(userIds.map((userId) => rootRefs.users.doc(userId)));
    const usersById = new Map(users.map((user) => [user.id, user]));
    return {
      requests: requests.map((request) => ({
        ...request,
        requesterName: usersById.get(request.userId)?.displayName ?? '',
        requesterEmail: usersById.get(request.userId)?.email ?? '',
      })),
    };
  },
};
