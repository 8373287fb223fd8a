import { gameStakesSchema } from '@floorcall/domain/tables/api';
import { formatGame, getDistinctGames } from '@floorcall/domain/tables/games';
import type { GameStakes } from '@floorcall/domain/tables/types';
import { getListEntries } from '@floorcall/domain/waitlist/rules';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand, type Command } from '../../hooks/useCommand';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

import { selectList } from './useWaitlists';

interface JoinOptions {
  games: GameStakes[];
  /** The guest also joins the list that `newListForm` describes. */
  hasNewList: boolean;
  isCallIn: boolean;
}

export interface JoinForm {
  options: JoinOptions;
  changeOptions: (changes: Partial<JoinOptions>) => void;
  newListForm: UseFormReturn<GameStakes>;
  /** Turns a valid new list into a chosen one, which frees the space of its fields. */
  collapseNewList: () => void;
  command: Command<'addWaitlistEntries'>;
  hasChosenList: boolean;
  /** Adds the guest to the chosen lists, and closes the sheet. */
  addGuest: (guestId: string, name: string) => Promise<void>;
}

/** The number of a guest who was just appended, whether or not their entry has reached the store. */
function getQueueNumber(game: GameStakes, guestId: string): number {
  const entries = getListEntries(useFloorStore.getState().entries.values(), game);
  const index = entries.findIndex((entry) => entry.guestId === guestId);
  return (index === -1 ? entries.length : index) + 1;
}

/** With no `initialGame` there is no list to offer, so the form starts with a new one. */
export function useJoinForm(initialGame: GameStakes | undefined): JoinForm {
  const venueId = useVenue().id;
  const closeSheet = useClose();
  const command = useCommand('addWaitlistEntries', { errorDisplay: 'inline' });
  const [options, setOptions] = useState<JoinOptions>({
    games: initialGame ? [initialGame] : [],
    hasNewList: !initialGame,
    isCallIn: false,
  });
  const newListForm = useForm<GameStakes>({
    resolver: yupResolver(gameStakesSchema),
    defaultValues: { game: 'holdem', stakesLabel: '' },
  });

  async function sendCommand(guestId: string, name: string, games: GameStakes[]): Promise<void> {
    const waitlistKeys = getDistinctGames(games);
    const { isCallIn } = options;
    const result = await command.execute({ venueId, guestId, waitlistKeys, isCallIn });
    const [firstGame] = waitlistKeys;
    if (!result || !firstGame) return;
    selectList(firstGame);
    closeSheet();
    const lists =
      waitlistKeys.length > 1
        ? `${waitlistKeys.length} lists`
        : `${formatGame(firstGame)} as number ${getQueueNumber(firstGame, guestId)}`;
    showToast({ message: `${name} added to ${lists}` });
  }

  function addGuest(guestId: string, name: string): Promise<void> {
    if (!options.hasNewList) return sendCommand(guestId, name, options.games);
    return newListForm.handleSubmit((newGame) =>
      sendCommand(guestId, name, [newGame, ...options.games]),
    )();
  }

  function changeOptions(changes: Partial<JoinOptions>): void {
    command.clearError();
    setOptions({ ...options, ...changes });
  }

  function collapseNewList(): void {
    const values = newListForm.getValues();
    if (!options.hasNewList || !gameStakesSchema.isValidSync(values)) return;
    const games = getDistinctGames([gameStakesSchema.cast(values), ...options.games]);
    changeOptions({ games, hasNewList: false });
    newListForm.reset();
  }

  const hasChosenList = options.hasNewList || options.games.length > 0;
  return { options, changeOptions, newListForm, collapseNewList, command, hasChosenList, addGuest };
}
