import { getVenueNames } from '@floorcall/domain/memberships/team';
import { ROLE_LABELS, type TeamEntry } from '@floorcall/domain/memberships/types';
import { formatCount } from '@floorcall/domain/text/format';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

import { ROLE_DETAILS } from './roleDetails';
import { useManagedVenues } from './useTeam';

/** The role and venues of a member or an invite. With `onPress` the rows open the editor. */
export function AccessRows({
  entry,
  onPress,
}: {
  entry: TeamEntry;
  onPress?: () => void;
}): ReactNode {
  const venueNames = getVenueNames(entry, useManagedVenues());
  const isOwner = entry.role === 'owner';
  const venueCount = formatCount(venueNames.length, 'venue');
  const venuesTitle = isOwner
    ? 'All venues'
    : `${venueCount}${entry.hasOtherVenues ? ' of yours' : ''}`;
  return (
    <ListGroup>
      <ListRow
        title={ROLE_LABELS[entry.role]}
        subtitle={ROLE_DETAILS[entry.role].description}
        leading={<IconTile icon={ROLE_DETAILS[entry.role].icon} tone="accent" />}
        accessibilityLabel={`Change role, ${ROLE_LABELS[entry.role]}`}
        onPress={onPress}
      />
      <ListRow
        title={venuesTitle}
        subtitle={isOwner ? 'Including ones added later' : venueNames.join(', ')}
        leading={<IconTile icon="business-outline" tone="accent" />}
        accessibilityLabel={`Change venues, ${venueNames.join(', ')}`}
        onPress={onPress}
      />
    </ListGroup>
  );
}
