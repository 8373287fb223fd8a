import type { DealerShift, Rotation } from '../dealers/types';
import type { FloorRequest } from '../floorRequests/types';
import type { Guest } from '../guests/types';
import type { Seat, TransferRequest } from '../seating/types';
import type { SeatRequest } from '../seatRequests/types';
import type { Table } from '../tables/types';
import type { WaitlistEntry } from '../waitlist/types';

/**
 * The live state of one venue, each map keyed by its documents' `id`. The maps come from separate
 * listeners, so one may briefly name a document that another does not hold yet.
 */
export interface Floor {
  tables: ReadonlyMap<string, Table>;
  seats: ReadonlyMap<string, Seat>;
  /** Guests who are checked in, seated or listed. */
  guests: ReadonlyMap<string, Guest>;
  /** Waiting and called entries. */
  entries: ReadonlyMap<string, WaitlistEntry>;
  /** Pending requests. */
  seatRequests: ReadonlyMap<string, SeatRequest>;
  transferRequests: ReadonlyMap<string, TransferRequest>;
  /** Open shifts. */
  shifts: ReadonlyMap<string, DealerShift>;
  rotations: ReadonlyMap<string, Rotation>;
  /** Unresolved requests. */
  floorRequests: ReadonlyMap<string, FloorRequest>;
}

export const EMPTY_FLOOR: Floor = {
  tables: new Map(),
  seats: new Map(),
  guests: new Map(),
  entries: new Map(),
  seatRequests: new Map(),
  transferRequests: new Map(),
  shifts: new Map(),
  rotations: new Map(),
  floorRequests: new Map(),
};
