import { formatGame, getGameKey, isSameGame } from '@floorcall/domain/tables/games';
import type { GameStakes } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { GameStakesFields } from '../tables/GameStakesFields';

import type { JoinForm } from './useJoinForm';

const ARRIVAL_SEGMENTS = [
  { value: 'inRoom', label: 'In the room' },
  { value: 'callIn', label: 'Call-in' },
] as const;

function NewListFields({ form }: { form: JoinForm['newListForm'] }): ReactNode {
  const game = useController({ control: form.control, name: 'game' });
  const stakes = useController({ control: form.control, name: 'stakesLabel' });
  return (
    <GameStakesFields
      value={{ game: game.field.value, stakesLabel: stakes.field.value }}
      errorMessage={stakes.fieldState.error?.message}
      onChange={(value) => {
        game.field.onChange(value.game);
        stakes.field.onChange(value.stakesLabel);
      }}
    />
  );
}

interface JoinFieldsProps {
  form: JoinForm;
  /** The lists to offer. */
  games: readonly GameStakes[];
  /** False for a guest who is known to be in the room. */
  allowsCallIn?: boolean;
  /** Shows every list at once, for a sheet that has no search results to leave room for. */
  isWrapped?: boolean;
}

/** Which lists a guest joins, and whether they are in the room. */
export function JoinFields({
  form,
  games,
  allowsCallIn = true,
  isWrapped,
}: JoinFieldsProps): ReactNode {
  const { options, changeOptions } = form;
  const newGames = options.games.filter(
    (chosenGame) => !games.some((game) => isSameGame(game, chosenGame)),
  );
  const offeredGames = [...newGames, ...games];

  function isChosen(game: GameStakes): boolean {
    return options.games.some((chosenGame) => isSameGame(chosenGame, game));
  }

  function toggleGame(game: GameStakes): void {
    const otherGames = options.games.filter((chosenGame) => !isSameGame(chosenGame, game));
    changeOptions({ games: isChosen(game) ? otherGames : [...otherGames, game] });
  }

  return (
    <>
      {(offeredGames.length > 0 || !options.hasNewList) && (
        <Field errorMessage={form.hasChosenList ? null : 'Choose at least one list.'}>
          <ChipRow isWrapped={isWrapped}>
            <Chip
              label="New list"
              icon="add"
              isMultiSelect
              isSelected={options.hasNewList}
              onPress={() => changeOptions({ hasNewList: !options.hasNewList })}
            />
            {offeredGames.map((game) => (
              <Chip
                key={getGameKey(game)}
                label={formatGame(game)}
                icon={isChosen(game) ? 'checkmark' : undefined}
                isMultiSelect
                isSelected={isChosen(game)}
                onPress={() => toggleGame(game)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {options.hasNewList && <NewListFields form={form.newListForm} />}
      {allowsCallIn && (
        <SegmentedControl
          segments={ARRIVAL_SEGMENTS}
          value={options.isCallIn ? 'callIn' : 'inRoom'}
          onChange={(value) => changeOptions({ isCallIn: value === 'callIn' })}
        />
      )}
    </>
  );
}
