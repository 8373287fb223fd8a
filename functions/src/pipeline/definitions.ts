import type {
  CommandInput,
  CommandName,
  CommandResults,
  QueryInput,
  QueryName,
  QueryResults,
} from '@floorcall/domain/api';
import type {
  AccountPermission,
  OrganizationPermission,
  Permission,
  VenuePermission,
} from '@floorcall/domain/memberships/permissions';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { Activity } from '../activity/activityWrites';
import type { RootRefs, VenueRefs } from '../database/refs';

import type { CallerScope, Context, MemberScope, VenueScope, WriteContext } from './context';

export interface Definition<RequiredPermission, HandlerContext, Input, Output> {
  permission: RequiredPermission;
  /** For a venue permission: documents to read in the same round trip as the Membership. */
  getPrefetchRefs?(
    refs: VenueRefs,
    input: Input,
    rootRefs: RootRefs,
    callerUserId: string,
  ): DocumentReference<unknown>[];
  execute(context: HandlerContext, input: Input): Promise<Output> | Output;
}

/** A definition as the pipeline sees it, after the schema has validated the input. */
export type UntypedDefinition<HandlerContext, Output> = Definition<
  Permission,
  HandlerContext,
  object,
  Output
>;

export interface UntypedOutcome {
  /** The audit entry. Null only if the command changed nothing in any venue. */
  activity: Activity | null;
  result?: object;
  /** Replaces `result` in the idempotency record when `result` holds a secret. */
  replayResult?: object;
}

export type CommandOutcome<Name extends CommandName> = Name extends keyof CommandResults
  ? { activity: Activity | null; result: CommandResults[Name]; replayResult?: CommandResults[Name] }
  : { activity: Activity | null };

export type VenueCommandContext = WriteContext & MemberScope & VenueScope;
export type OrganizationCommandContext = WriteContext & MemberScope;
export type AccountCommandContext = WriteContext & CallerScope;

export type VenueCommand<Name extends CommandName> = Definition<
  VenuePermission,
  VenueCommandContext,
  CommandInput<Name>,
  CommandOutcome<Name>
>;
export type OrganizationCommand<Name extends CommandName> = Definition<
  OrganizationPermission,
  OrganizationCommandContext,
  CommandInput<Name>,
  CommandOutcome<Name>
>;
export type AccountCommand<Name extends CommandName> = Definition<
  AccountPermission,
  AccountCommandContext,
  CommandInput<Name>,
  CommandOutcome<Name>
>;

export type VenueQuery<Name extends QueryName> = Definition<
  VenuePermission,
  Context & MemberScope & VenueScope,
  QueryInput<Name>,
  QueryResults[Name]
>;
export type OrganizationQuery<Name extends QueryName> = Definition<
  OrganizationPermission,
  Context & MemberScope,
  QueryInput<Name>,
  QueryResults[Name]
>;
export type AccountQuery<Name extends QueryName> = Definition<
  AccountPermission,
  Context & CallerScope,
  QueryInput<Name>,
  QueryResults[Name]
>;

export type CommandRegistry = {
  [Name in CommandName]: VenueCommand<Name> | OrganizationCommand<Name> | AccountCommand<Name>;
};

export type QueryRegistry = {
  [Name in QueryName]: VenueQuery<Name> | OrganizationQuery<Name> | AccountQuery<Name>;
};

/** Runs every minute. It must be idempotent, and correct however late it runs. */
export type ScheduledJob = (context: Context) => Promise<void>;
