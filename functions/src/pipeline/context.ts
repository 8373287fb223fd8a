import type { Membership } from '@floorcall/domain/memberships/types';
import type { EpochMs } from '@floorcall/domain/time/types';
import type { Identity } from '@floorcall/domain/users/types';
import type { Venue } from '@floorcall/domain/venues/types';

import { DocumentReader, type Usage } from '../database/DocumentReader';
import { getRootRefs, getVenueRefs, type RootRefs, type VenueRefs } from '../database/refs';
import type { WriteBuffer } from '../database/WriteBuffer';
import type { Dependencies } from '../dependencies';

/** What every command, query and job has. */
export interface Context {
  dependencies: Dependencies;
  now: EpochMs;
  /** The caller's user id, or `SYSTEM_ACTOR_ID` in a job. */
  actorUserId: string;
  rootRefs: RootRefs;
  reader: DocumentReader;
  usage: Usage;
}

/** Inside a transaction. Its `reader` locks what it reads. */
export interface WriteContext extends Context {
  writes: WriteBuffer;
  /** Reads outside the transaction, for figures that need no lock. */
  lockFreeReader: DocumentReader;
  /** Runs `task` once after the commit. Its failure is logged and does not fail the command. */
  afterCommit: (task: (context: Context) => Promise<void>) => void;
}

export interface VenueScope {
  venue: Venue;
  refs: VenueRefs;
}

export interface CallerScope {
  caller: Identity;
}

export interface MemberScope extends CallerScope {
  membership: Membership;
}

export type VenueContext = Context & VenueScope;
export type VenueWriteContext = WriteContext & VenueScope;

export function createContext(dependencies: Dependencies, actorUserId: string): Context {
  const usage = { readCount: 0, writeCount: 0 };
  return {
    dependencies,
    now: dependencies.getCurrentTime(),
    actorUserId,
    rootRefs: getRootRefs(dependencies.firestore),
    reader: new DocumentReader(dependencies.firestore, usage),
    usage,
  };
}

export function scopeToVenue<Base extends Context>(context: Base, venue: Venue): Base & VenueScope {
  return { ...context, venue, refs: getVenueRefs(context.rootRefs, venue.id) };
}
