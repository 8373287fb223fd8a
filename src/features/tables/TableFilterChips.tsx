import {
  getRunningGames,
  NO_TABLE_FILTER,
  type TableFilter,
} from '@floorcall/domain/tables/filters';
import { formatGame, getGameKey } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';

interface TableFilterChipsProps {
  tables: readonly Table[];
  filter: TableFilter;
  onChange: (filter: TableFilter) => void;
}

export function TableFilterChips({ tables, filter, onChange }: TableFilterChipsProps): ReactNode {
  return (
    <ChipRow>
      <Chip
        label="All"
        isSelected={filter.gameKey === null && !filter.requiresEmptySeat}
        onPress={() => onChange(NO_TABLE_FILTER)}
      />
      <Chip
        label="Open seats"
        isMultiSelect
        isSelected={filter.requiresEmptySeat}
        onPress={() => onChange({ ...filter, requiresEmptySeat: !filter.requiresEmptySeat })}
      />
      {getRunningGames(tables).map((game) => {
        const gameKey = getGameKey(game);
        const isSelected = gameKey === filter.gameKey;
        return (
          <Chip
            key={gameKey}
            label={formatGame(game)}
            isSelected={isSelected}
            onPress={() => onChange({ ...filter, gameKey: isSelected ? null : gameKey })}
          />
        );
      })}
    </ChipRow>
  );
}
