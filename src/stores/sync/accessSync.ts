import { getFloorVenueIds } from '@floorcall/domain/memberships/access';
import { isSessionRevoked } from '@floorcall/domain/memberships/permissions';
import type { Membership } from '@floorcall/domain/memberships/types';
import { compareNaturally } from '@floorcall/domain/text/format';
import { createUser } from '@floorcall/domain/users/rules';
import type { Identity } from '@floorcall/domain/users/types';

import type { LiveResult } from '../../services/ListenerRegistry';
import type { Services } from '../../services/services';
import { setAccess, useSessionStore } from '../sessionStore';
import { signOutUser } from '../signOut';

import {
  getMembershipsQuery,
  getOrganizationQuery,
  getProfileQuery,
  getVenueQueries,
} from './accessQueries';

function sortByName<Item extends { name: string }>(results: LiveResult<Item>[]): Item[] {
  return results
    .flatMap((result) => [...result.documents.values()])
    .sort((first, second) => compareNaturally(first.name, second.name));
}

/** The second test catches a revocation within the same second as the sign-in. */
function isRevoked(
  membership: Membership,
  identity: Identity,
  activeMembershipIds: string[],
): boolean {
  return (
    isSessionRevoked(membership, identity.authenticatedAt) ||
    (membership.status === 'revoked' && activeMembershipIds.includes(membership.id))
  );
}

/** Keeps the session's Access equal to the server's. Returns the function that stops. */
export function startAccessSync(services: Services, identity: Identity): () => void {
  const { listeners } = services;
  const membershipsQuery = getMembershipsQuery(identity.userId);
  const profileQuery = getProfileQuery(identity.userId);
  let memberships: Membership[] = [];
  let stopDependentListeners: (() => void)[] = [];

  function isAccountDeleted(): boolean {
    return Boolean(listeners.getResult(profileQuery).documents.get(identity.userId)?.deletedAt);
  }

  /** Deleting an account also revokes its memberships; the deletion is the better explanation. */
  function endSession(): void {
    void signOutUser(services, isAccountDeleted() ? 'accountDeleted' : 'revoked');
  }

  function publishAccess(): void {
    const profileResult = listeners.getResult(profileQuery);
    const organizationResults = memberships
      .map(getOrganizationQuery)
      .map((query) => listeners.getResult(query));
    const venueResults = memberships
      .flatMap(getVenueQueries)
      .map((query) => listeners.getResult(query));
    const results = [
      listeners.getResult(membershipsQuery),
      profileResult,
      ...organizationResults,
      ...venueResults,
    ];
    // A denied read comes just before the change of Membership that explains it.
    if (results.some(({ status }) => status === 'loading' || status === 'denied')) return;
    if (useSessionStore.getState().signOutReason) return;

    const access = {
      profile:
        profileResult.documents.get(identity.userId) ??
        useSessionStore.getState().access?.profile ??
        createUser(identity),
      memberships,
      organizations: sortByName(organizationResults),
      venues: sortByName(venueResults),
    };
    // The lobby board stands in public, so losing its venue must not reveal the staff screens.
    const { isDisplayMode, currentVenueId } = useSessionStore.getState();
    if (isDisplayMode && !getFloorVenueIds(access).some((venueId) => venueId === currentVenueId))
      endSession();
    else setAccess(access);
  }

  function handleMemberships(): void {
    const allMemberships = [...listeners.getResult(membershipsQuery).documents.values()];
    const activeIds = memberships.map((membership) => membership.id);
    if (allMemberships.some((membership) => isRevoked(membership, identity, activeIds))) {
      endSession();
      return;
    }
    memberships = allMemberships.filter((membership) => membership.status === 'active');
    for (const stopListener of stopDependentListeners) stopListener();
    stopDependentListeners = [
      ...memberships
        .map(getOrganizationQuery)
        .map((query) => listeners.subscribe(query, publishAccess)),
      ...memberships
        .flatMap(getVenueQueries)
        .map((query) => listeners.subscribe(query, publishAccess)),
    ];
    publishAccess();
  }

  const stopMemberships = listeners.subscribe(membershipsQuery, handleMemberships);
  const stopProfile = listeners.subscribe(profileQuery, () =>
    isAccountDeleted() ? endSession() : publishAccess(),
  );
  return () => {
    for (const stopListener of [stopMemberships, stopProfile, ...stopDependentListeners])
      stopListener();
  };
}
