import type { CommandInput, CommandName, CommandResult } from '@floorcall/domain/api';
import { DomainError, hasErrorCode } from '@floorcall/domain/errors/DomainError';
import { useQueryClient } from '@tanstack/react-query';

import { playHaptic } from '../components/haptics';
import { prepareSnapshotCheck } from '../services/listenerWatchdog';
import { useServices } from '../services/services';

import { useAction, type Action, type ActionOptions } from './useAction';
import { getIsWritable, useIsWritable } from './useIsWritable';

export interface Command<Name extends CommandName> extends Action<
  CommandInput<Name>,
  CommandResult<Name>
> {
  isDisabled: boolean;
  /** Spread onto the Button that sends the command. */
  buttonProps: { isLoading: boolean; isDisabled: boolean };
}

/** Sends a command. On success it gives a haptic and marks fetched data stale; the caller shows the toast. */
export function useCommand<Name extends CommandName>(
  commandName: Name,
  options?: ActionOptions,
): Command<Name> {
  const services = useServices();
  const { api, database } = services;
  const queryClient = useQueryClient();
  const isDisabled = !useIsWritable();

  const action = useAction(async (input: CommandInput<Name>) => {
    if (!getIsWritable())
      throw new DomainError('offline', `${commandName} was not sent while offline`);
    const scheduleSnapshotCheck = prepareSnapshotCheck(services, commandName);
    try {
      const result = await api.executeCommand(commandName, input);
      scheduleSnapshotCheck();
      playHaptic('success');
      // A fetch in progress may predate the command, and invalidation alone lets a first fetch finish.
      void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
      return result;
    } catch (error) {
      // Firestore can take a minute to notice a silent network drop by itself.
      if (hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'timeout'))
        void database.restartNetwork();
      throw error;
    }
  }, options);

  return { ...action, isDisabled, buttonProps: { isLoading: action.isPending, isDisabled } };
}
