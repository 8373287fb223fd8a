import { findVenueMembership } from '@floorcall/domain/memberships/access';
import { hasPermission } from '@floorcall/domain/memberships/permissions';
import { ROLE_LABELS } from '@floorcall/domain/memberships/types';
import { formatCount } from '@floorcall/domain/text/format';
import type { Venue, VenueCounters } from '@floorcall/domain/venues/types';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { selectVenue, useAccess, useSessionStore } from '../../stores/sessionStore';

import { useVenueSummary } from './useVenueSummaries';

interface VenueListProps {
  /** Called after a venue has been selected, such as to close the screen. */
  onSelect?: () => void;
  /** More ListRows, under the venues. */
  children?: ReactNode;
}

function formatVenueStatus(venue: Venue, counters: VenueCounters | undefined): string {
  if (!venue.active) return 'Deactivated';
  if (!counters) return venue.addressText;
  if (counters.openTableCount === 0) return 'No games running';
  return `${formatCount(counters.openTableCount, 'table')} open`;
}

function VenueRow({ venue, onSelect }: { venue: Venue; onSelect?: () => void }): ReactNode {
  const access = useAccess();
  const isCurrent = useSessionStore((state) => state.currentVenueId === venue.id);
  const role = findVenueMembership(access, venue)?.role;
  const summary = useVenueSummary(role && hasPermission(role, 'operateFloor') ? venue.id : null);
  const organization = access.organizations.find(({ id }) => id === venue.organizationId);
  const affiliation =
    access.organizations.length > 1 && role && organization
      ? `${ROLE_LABELS[role]} at ${organization.name}`
      : '';
  const subtitle = [formatVenueStatus(venue, summary), affiliation].filter(Boolean).join(' · ');

  function openVenue(): void {
    selectVenue(venue.id);
    onSelect?.();
  }

  return (
    <ListRow
      title={venue.name}
      subtitle={subtitle || undefined}
      leading={
        isCurrent ? (
          <IconTile icon="business" tone="accent" />
        ) : (
          <IconTile icon="business-outline" />
        )
      }
      isSelected={isCurrent}
      onPress={openVenue}
    />
  );
}

/** The user's venues as radio buttons that switch the workspace, active venues first. */
export function VenueList({ onSelect, children }: VenueListProps): ReactNode {
  const venues = [...useAccess().venues].sort(
    (first, second) => Number(second.active) - Number(first.active),
  );
  return (
    <ListGroup>
      {venues.map((venue) => (
        <VenueRow key={venue.id} venue={venue} onSelect={onSelect} />
      ))}
      {children}
    </ListGroup>
  );
}
