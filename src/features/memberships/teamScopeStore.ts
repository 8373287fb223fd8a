import { create } from 'zustand';

/** The venue whose Team view lists all venues. A new invite for another venue sets it, so that the invite shows. */
const useTeamScopeStore = create<{ venueId: string | null }>(() => ({ venueId: null }));

export function useShowsAllVenues(venueId: string): boolean {
  return useTeamScopeStore((state) => state.venueId === venueId);
}

export function setShowsAllVenues(venueId: string, showsAllVenues: boolean): void {
  useTeamScopeStore.setState({ venueId: showsAllVenues ? venueId : null });
}
