import {
  formatGame,
  GAME_LABELS,
  getGameKey,
  getRecentGames,
  isSameGame,
} from '@floorcall/domain/tables/games';
import { GAMES, type GameStakes } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/Field';
import { TextField } from '../../components/TextField';
import { useFloorStore } from '../../stores/floorStore';

const MAX_RECENT_GAMES = 8;

interface GameStakesFieldsProps {
  value: GameStakes;
  onChange: (value: GameStakes) => void;
  /** The error of `stakesLabel`. */
  errorMessage?: string;
}

/** Picks a game and stakes, with the venue's recent games first. */
export function GameStakesFields({
  value,
  onChange,
  errorMessage,
}: GameStakesFieldsProps): ReactNode {
  const tables = useFloorStore((floor) => floor.tables);
  const recentGames = getRecentGames([...tables.values()]).slice(0, MAX_RECENT_GAMES);
  return (
    <>
      {recentGames.length > 0 && (
        <Field label="Recent games">
          <ChipRow>
            {recentGames.map((game) => (
              <Chip
                key={getGameKey(game)}
                label={formatGame(game)}
                isSelected={isSameGame(game, value)}
                onPress={() => onChange(game)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <Field label="Game">
        <ChipRow>
          {GAMES.map((game) => (
            <Chip
              key={game}
              label={GAME_LABELS[game]}
              isSelected={game === value.game}
              onPress={() => onChange({ ...value, game })}
            />
          ))}
        </ChipRow>
      </Field>
      <TextField
        label="Stakes"
        placeholder="e.g. 1/2"
        value={value.stakesLabel}
        onChangeText={(stakesLabel) => onChange({ ...value, stakesLabel })}
        errorMessage={errorMessage}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
