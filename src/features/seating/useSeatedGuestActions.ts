import type { Guest } from '@floorcall/domain/guests/types';
import { formatSeat, getRequiredSeat } from '@floorcall/domain/seating/rules';

import { useClose } from '../../components/Sheet';
import { showToast, type ToastContent } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { getCheckOutConfirmation } from '../guests/guestStatus';

import { useUndoUnseating } from './useUndoUnseating';

type ActionName = 'startBreak' | 'endBreak' | 'unseat' | 'checkOut';

interface SeatedGuestActions {
  /** Closes the sheet on success. */
  runAction: (name: ActionName) => Promise<unknown>;
  pendingActionName: ActionName | undefined;
  errorMessage: string | null;
  isDisabled: boolean;
}

const INLINE_ERRORS = { errorDisplay: 'inline' } as const;

export function useSeatedGuestActions(guest: Guest): SeatedGuestActions {
  const closeSheet = useClose();
  const confirm = useConfirm();
  const startBreak = useCommand('startGuestBreak', INLINE_ERRORS);
  const endBreak = useCommand('endGuestBreak', INLINE_ERRORS);
  const unseatGuest = useCommand('unseatGuest', INLINE_ERRORS);
  const checkOutGuest = useCommand('checkOutGuest', INLINE_ERRORS);
  const undoUnseating = useUndoUnseating();
  const commands = [startBreak, endBreak, unseatGuest, checkOutGuest];
  const input = { venueId: guest.venueId, guestId: guest.id };
  const { firstName } = guest;
  const seatText = formatSeat(getRequiredSeat(guest));

  function reportSuccess(toast: ToastContent): void {
    closeSheet();
    showToast(toast);
  }

  const tasks: Record<ActionName, () => Promise<void>> = {
    async startBreak() {
      if (await startBreak.execute(input)) reportSuccess({ message: `${firstName} is on break` });
    },
    async endBreak() {
      if (await endBreak.execute(input))
        reportSuccess({ message: `${firstName} is back from break` });
    },
    async unseat() {
      if (!(await unseatGuest.execute(input))) return;
      reportSuccess({
        message: `${firstName} left ${seatText}`,
        action: { label: 'Undo', onPress: () => undoUnseating(guest) },
      });
    },
    async checkOut() {
      const isConfirmed = await confirm(getCheckOutConfirmation(guest));
      if (isConfirmed && (await checkOutGuest.execute(input)))
        reportSuccess({ message: `${firstName} checked out` });
    },
  };

  const action = useAction((name: ActionName) => {
    for (const command of commands) command.clearError();
    return tasks[name]();
  });

  return {
    runAction: action.execute,
    pendingActionName: action.pendingInput,
    errorMessage: commands.find((command) => command.errorMessage)?.errorMessage ?? null,
    isDisabled: unseatGuest.isDisabled,
  };
}
