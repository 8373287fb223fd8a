import { normalizeText } from '../text/normalize';

import type { Game, GameStakes, Table } from './types';

export const GAME_LABELS: Record<Game, string> = {
  holdem: 'Hold’em',
  omaha: 'Omaha',
  stud: 'Stud',
  mixed: 'Mixed',
  other: 'Other',
};

/** Gives `1/2` for `$1/$2`, `1-2`, ` 1 / 2 ` and `1.00/2.00`. */
export function normalizeStakesLabel(stakesLabel: string): string {
  return normalizeText(stakesLabel.normalize('NFKC').replace(/\p{Sc}/gu, ''))
    .toUpperCase()
    .replace(/(\d)\.00(?!\d)/g, '$1')
    .replace(/(\d)\s*[-–—/\\⁄]\s*(?=[\d.])/g, '$1/');
}

export function formatGame({ game, stakesLabel }: GameStakes): string {
  return `${GAME_LABELS[game]} ${stakesLabel}`;
}

export function getGameKey({ game, stakesLabel }: GameStakes): string {
  return `${game} ${stakesLabel}`;
}

/** Like `getGameKey`, without the characters that a Firestore field path reserves. */
export function getSummaryKey(game: GameStakes): string {
  return encodeURIComponent(getGameKey(game)).replace(
    /[.*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function isSameGame(first: GameStakes, second: GameStakes): boolean {
  return first.game === second.game && first.stakesLabel === second.stakesLabel;
}

/** The distinct games of `items`, in order of first appearance. */
export function getDistinctGames(items: readonly GameStakes[]): GameStakes[] {
  const games = items.map(({ game, stakesLabel }) => ({ game, stakesLabel }));
  return [...new Map(games.map((game) => [getGameKey(game), game])).values()];
}

/** The games that `tables` run or last ran, the most recently started first. */
export function getRecentGames(tables: readonly Table[]): GameStakes[] {
  return getDistinctGames(
    [...tables].sort((first, second) => second.gameStartedAt - first.gameStartedAt),
  );
}
