import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { useRef, useState } from 'react';

import { playHaptic } from '../components/haptics';
import { showToast } from '../components/toast';

export interface ActionOptions {
  /** A sheet or form shows `errorMessage` inline, since a toast would be behind it. */
  errorDisplay?: 'inline' | 'toast';
}

export interface Action<Input, Result> {
  /** Resolves to null if the action failed, or if it was already running. It never rejects. */
  execute: (input: Input) => Promise<Result | null>;
  isPending: boolean;
  /** Lets a list show progress on one row. */
  pendingInput: Input | undefined;
  error: unknown;
  errorMessage: string | null;
  clearError: () => void;
}

/** Runs an asynchronous task from a tap: shows progress at once, ignores a second tap, reports failure. */
export function useAction<Input = void, Result = void>(
  runTask: (input: Input) => Promise<Result>,
  { errorDisplay = 'toast' }: ActionOptions = {},
): Action<Input, Result> {
  // A ref as well as state, since two taps can come before the next render.
  const isRunningRef = useRef(false);
  const [pending, setPending] = useState<{ input: Input } | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function executeTask(input: Input): Promise<Result | null> {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    setPending({ input });
    setError(null);
    try {
      return await runTask(input);
    } catch (failure) {
      playHaptic('error');
      setError(failure);
      if (errorDisplay === 'toast')
        showToast({ message: getErrorMessage(failure), tone: 'danger' });
      return null;
    } finally {
      isRunningRef.current = false;
      setPending(null);
    }
  }

  return {
    execute: executeTask,
    isPending: pending !== null,
    pendingInput: pending?.input,
    error,
    errorMessage: error ? getErrorMessage(error) : null,
    clearError: () => setError(null),
  };
}
