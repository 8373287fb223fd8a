import type { Guest } from '@floorcall/domain/guests/types';
import { formatGame } from '@floorcall/domain/tables/games';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import { useShallow } from 'zustand/react/shallow';

import { showToast, type ToastContent } from '../../components/toast';
import type { ActionOptions } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useFloorStore } from '../../stores/floorStore';
import { selectSuggestions } from '../seating/suggestionSelectors';
import type { Seating } from '../seating/useSeatGuest';

export interface EntryAction {
  /** Resolves to true on success, after showing the toast. */
  execute: () => Promise<boolean>;
  errorMessage: string | null;
  buttonProps: { isLoading: boolean; isDisabled: boolean };
}

export function useEntryCommand(
  commandName: 'callWaitlistEntry' | 'cancelWaitlistCall' | 'removeWaitlistEntry',
  entry: WaitlistEntry,
  toast: ToastContent,
  options?: ActionOptions,
): EntryAction {
  const command = useCommand(commandName, options);
  async function executeCommand(): Promise<boolean> {
    const result = await command.execute({ venueId: entry.venueId, entryId: entry.id });
    if (result) showToast(toast);
    return result !== null;
  }

  const { errorMessage, buttonProps } = command;
  return { execute: executeCommand, errorMessage, buttonProps };
}

export function useCallEntry(
  entry: WaitlistEntry,
  guest: Guest,
  options?: ActionOptions,
): EntryAction {
  const message = `${guest.firstName} called for ${formatGame(entry)}`;
  return useEntryCommand('callWaitlistEntry', entry, { message }, options);
}

/** Its toast offers Undo. */
export function useRemoveEntry(
  entry: WaitlistEntry,
  guest: Guest,
  options?: ActionOptions,
): EntryAction {
  const restoreEntry = useCommand('restoreWaitlistEntry');
  async function undoRemoval(): Promise<void> {
    if (await restoreEntry.execute({ venueId: entry.venueId, entryId: entry.id })) {
      showToast({ message: `${guest.firstName} is back on the list` });
    }
  }

  const toast = {
    message: `${guest.firstName} removed from ${formatGame(entry)}`,
    action: { label: 'Undo', onPress: undoRemoval },
  };
  return useEntryCommand('removeWaitlistEntry', entry, toast, options);
}

/** The seat that Next up pairs with this entry. */
export function useSuggestedSeating(entry: WaitlistEntry, guest: Guest): Seating | null {
  return useFloorStore(
    useShallow((floor) => {
      const suggestion = selectSuggestions(floor).find(({ entryId }) => entryId === entry.id);
      const table = suggestion && floor.tables.get(suggestion.tableId);
      return table ? { guest, table, seatNo: suggestion.seatNo } : null;
    }),
  );
}
