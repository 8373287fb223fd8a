import type { Venue } from '@floorcall/domain/venues/types';

import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../services/services';

/** Opens the share sheet with the id by which a player reaches an unlisted venue. */
export function useShareVenueId(): Action<Venue, void> {
  const { files } = useServices();
  return useAction(({ id, name }: Venue) =>
    files.shareText(`Find ${name} in the player app with this venue ID: ${id}`),
  );
}
