import {
  findVenueMembership,
  getFloorVenueIds,
  getStartVenueId,
  hasVenueSummaries,
  type Access,
} from '@floorcall/domain/memberships/access';
import { hasPermission, type MemberPermission } from '@floorcall/domain/memberships/permissions';
import type { Membership } from '@floorcall/domain/memberships/types';
import type { Identity } from '@floorcall/domain/users/types';
import type { Venue } from '@floorcall/domain/venues/types';
import { create } from 'zustand';

export type SignOutReason = 'revoked' | 'accountDeleted';

export interface SessionState {
  /** False until the persisted login and the saved session have been read. */
  isRestored: boolean;
  identity: Identity | null;
  /** Null until the server or the saved session has provided it. */
  access: Access | null;
  /** Null on Venue Summaries, and without any venue. */
  currentVenueId: string | null;
  lastVenueId: string | null;
  /** The device shows the public lobby board and nothing else. */
  isDisplayMode: boolean;
  /** Explains an involuntary return to Sign-in. */
  signOutReason: SignOutReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  identity: null,
  access: null,
  currentVenueId: null,
  lastVenueId: null,
  isDisplayMode: false,
  signOutReason: null,
}));

/** Opens a venue's workspace, or Venue Summaries for null. */
export function selectVenue(venueId: string | null): void {
  useSessionStore.setState(({ lastVenueId }) => ({
    currentVenueId: venueId,
    lastVenueId: venueId ?? lastVenueId,
  }));
}

/** Stays in the current venue while `access` covers it, and otherwise goes to the start screen. */
export function setAccess(access: Access): void {
  useSessionStore.setState(({ access: previousAccess, currentVenueId, lastVenueId }) => {
    const isVenueCovered = access.venues.some((venue) => venue.id === currentVenueId);
    const isOnSummaries =
      previousAccess !== null &&
      currentVenueId === null &&
      access.memberships.some(hasVenueSummaries);
    return {
      access,
      currentVenueId:
        isVenueCovered || isOnSummaries ? currentVenueId : getStartVenueId(access, lastVenueId),
    };
  });
}

export function selectCurrentVenue({ access, currentVenueId }: SessionState): Venue | undefined {
  return access?.venues.find((venue) => venue.id === currentVenueId);
}

export function selectCurrentMembership(state: SessionState): Membership | undefined {
  const venue = selectCurrentVenue(state);
  return state.access && venue ? findVenueMembership(state.access, venue) : undefined;
}

/** The current venue's id, if the user's role there may read the floor. */
export function selectFloorVenueId({ access, currentVenueId }: SessionState): string | null {
  return (access && getFloorVenueIds(access).find((venueId) => venueId === currentVenueId)) ?? null;
}

/** The current venue's id, if the user is a dealer there. */
export function selectDealerVenueId(state: SessionState): string | null {
  return selectCurrentMembership(state)?.role === 'dealer' ? state.currentVenueId : null;
}

function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value == null) throw new Error(`${name} is not set on this screen`);
  return value;
}

// The navigator mounts a screen only while the values that it needs exist.

export function useIdentity(): Identity {
  return requireValue(
    useSessionStore((state) => state.identity),
    'identity',
  );
}

export function useAccess(): Access {
  return requireValue(
    useSessionStore((state) => state.access),
    'access',
  );
}

export function useVenue(): Venue {
  return requireValue(useSessionStore(selectCurrentVenue), 'current venue');
}

/** The user's Membership in the current venue. */
export function useMembership(): Membership {
  return requireValue(useSessionStore(selectCurrentMembership), 'current membership');
}

/** False when no venue is open. */
export function useHasPermission(permission: MemberPermission): boolean {
  return useSessionStore((state) => {
    const membership = selectCurrentMembership(state);
    return membership !== undefined && hasPermission(membership.role, permission);
  });
}
