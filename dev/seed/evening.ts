import type { Role } from '@floorcall/domain/memberships/types';
import { MINUTE_MS, type EpochMs } from '@floorcall/domain/time/types';

import type { LocalAccount, LocalBackend } from '../backend/LocalBackend';

export interface SeededVenue {
  venueId: string;
  timeZone: string;
  tableIdsByLabel: Record<string, string>;
  guestIds: string[];
  /** Guests who are not in the room. A step takes the ones it needs with `splice`. */
  unusedGuestIds: string[];
  /** Dealers of this venue. In the North Room the first is the dealer test login. */
  dealers: LocalAccount[];
}

/** The sample organization, as the seed steps build it. */
export interface Evening {
  backend: LocalBackend;
  /** The real time at which seeding began. */
  now: EpochMs;
  organizationId: string;
  accounts: Record<Role, LocalAccount>;
  northRoom: SeededVenue;
  riverside: SeededVenue;
  /** Makes an address unique to this seeding. */
  createEmail: (localPart: string) => string;
}

/** Sets the clock of the commands that follow. */
export function setMinutesAgo(evening: Pick<Evening, 'backend' | 'now'>, minutes: number): void {
  evening.backend.setTime(evening.now - minutes * MINUTE_MS);
}

export function getTableId(venue: SeededVenue, label: string): string {
  const tableId = venue.tableIdsByLabel[label];
  if (!tableId) throw new Error(`label ${label} is not a seeded table`);
  return tableId;
}
