import type { Api } from '@floorcall/domain/api';
import type { ErrorCode } from '@floorcall/domain/errors/errorMessages';
import { MINUTE_MS } from '@floorcall/domain/time/types';
import { httpsCallable, type Functions } from 'firebase/functions';

import { REQUEST_TIMEOUT_MS } from '../timeout';

import { convertFirebaseError, rethrowFirebaseError } from './errors';

/** After these the command may or may not have been applied. */
const UNKNOWN_OUTCOME_CODES: readonly ErrorCode[] = ['timeout', 'unreachable', 'internal'];

/** Later than this, an equal command is a new intention and not a retry. */
const RETRY_WINDOW_MS = 15 * MINUTE_MS;

export function createApi(functions: Functions, createCommandId: () => string): Api {
  let unresolvedCommand: { requestJson: string; commandId: string; expiresAt: number } | null =
    null;

  async function callFunction<Result>(functionName: string, request: object): Promise<Result> {
    const sendRequest = httpsCallable<unknown, Result>(functions, functionName, {
      timeout: REQUEST_TIMEOUT_MS,
    });
    // JSON drops undefined fields, which the SDK would send as null.
    const response = await sendRequest(JSON.parse(JSON.stringify(request))).catch(
      rethrowFirebaseError,
    );
    return response.data;
  }

  function takeCommandId(requestJson: string): string {
    const previousCommand = unresolvedCommand;
    unresolvedCommand = null;
    const isRetry =
      previousCommand?.requestJson === requestJson && Date.now() < previousCommand.expiresAt;
    return isRetry ? previousCommand.commandId : createCommandId();
  }

  return {
    async executeCommand(commandName, input) {
      const requestJson = JSON.stringify([commandName, input]);
      const commandId = takeCommandId(requestJson);
      try {
        return await callFunction('executeCommand', { commandName, commandId, input });
      } catch (error) {
        if (UNKNOWN_OUTCOME_CODES.includes(convertFirebaseError(error).code)) {
          unresolvedCommand = { requestJson, commandId, expiresAt: Date.now() + RETRY_WINDOW_MS };
        }
        throw error;
      }
    },
    executeQuery: (queryName, input) => callFunction('executeQuery', { queryName, input }),
  };
}
