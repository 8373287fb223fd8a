import { hasErrorCode, throwIfRefused } from '@floorcall/domain/errors/DomainError';
import type { Permission } from '@floorcall/domain/memberships/permissions';
import type { Identity } from '@floorcall/domain/users/types';
import { checkVenueActive } from '@floorcall/domain/venues/rules';

import { logActivity } from '../activity/activityWrites';
import type { Dependencies } from '../dependencies';
import { commandRegistry } from '../registry';

import { authorizeRequest } from './authorize';
import { createContext } from './context';
import type { AccountCommandContext, UntypedDefinition, UntypedOutcome } from './definitions';
import { findStoredResult, getRecordRef, storeResult } from './idempotency';
import { parseCommandRequest, type CommandRequest } from './parseRequest';
import { runTransaction } from './runTransaction';

/** A deactivated venue refuses the commands that need one of these. */
const FLOOR_PERMISSIONS: readonly Permission[] = ['operateFloor', 'deal'];

async function applyCommand(
  callerContext: AccountCommandContext,
  request: CommandRequest,
): Promise<object> {
  const definition: UntypedDefinition<AccountCommandContext, UntypedOutcome> =
    commandRegistry[request.commandName];
  const recordRef = getRecordRef(callerContext, request);
  const context = await authorizeRequest(callerContext, definition, request.input, [recordRef]);

  const storedResult = await findStoredResult(context, request);
  if (storedResult) return storedResult;

  if (context.venue && FLOOR_PERMISSIONS.includes(definition.permission)) {
    throwIfRefused(checkVenueActive(context.venue));
  }
  const {
    activity,
    result = {},
    replayResult = result,
  } = await definition.execute(context, request.input);
  if (activity) logActivity(context, activity, request.commandId);
  storeResult(context, request, replayResult);
  return result;
}

/** Validates, authorizes and applies one command, at most once per `commandId`. */
export async function executeCommand(
  dependencies: Dependencies,
  caller: Identity,
  data: unknown,
): Promise<object> {
  const request = parseCommandRequest(data);
  const context = { ...createContext(dependencies, caller.userId), caller };
  try {
    return await runTransaction(context, (writeContext) => applyCommand(writeContext, request));
  } catch (error) {
    // The seat may have been claimed by a concurrent copy of this same request.
    const storedResult =
      hasErrorCode(error, 'seatOccupied') && (await findStoredResult(context, request));
    if (storedResult) return storedResult;
    throw error;
  } finally {
    dependencies.logger.recordUsage(request.commandName, context.usage);
  }
}
