import { getGameKey } from '@floorcall/domain/tables/games';
import type { GameStakes } from '@floorcall/domain/tables/types';
import { getWaitlists, type Waitlist } from '@floorcall/domain/waitlist/lists';
import { getListEntries } from '@floorcall/domain/waitlist/rules';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useFloorStore } from '../../stores/floorStore';

/** Shared by the tab and its sheets, which turn it to the list that they add to. */
const useSelectedListStore = create<{ listKey: string | null }>(() => ({ listKey: null }));

export function selectList(game: GameStakes): void {
  useSelectedListStore.setState({ listKey: getGameKey(game) });
}

export function useWaitlists(): Waitlist[] {
  const floor = useFloorStore(
    useShallow(({ tables, seats, entries }) => ({ tables, seats, entries })),
  );
  return useMemo(() => getWaitlists(floor), [floor]);
}

/** The list that the Waitlist tab shows. */
export function useSelectedList(lists: readonly Waitlist[]): Waitlist | undefined {
  const listKey = useSelectedListStore((state) => state.listKey);
  return lists.find((list) => list.key === listKey) ?? lists[0];
}

/** The result keeps its identity until an entry of this list changes. */
export function useListEntries(game: GameStakes): WaitlistEntry[] {
  return useFloorStore(useShallow((floor) => getListEntries(floor.entries.values(), game)));
}
