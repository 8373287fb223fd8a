import { hasVenueSummaries } from '@floorcall/domain/memberships/access';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet, useClose } from '../../components/Sheet';
import { selectVenue, useAccess } from '../../stores/sessionStore';

import { VenueList } from './VenueList';

export function VenueSwitcherSheet(): ReactNode {
  const closeSheet = useClose();
  const canOpenSummaries = useAccess().memberships.some(hasVenueSummaries);

  function openSummaries(): void {
    closeSheet();
    selectVenue(null);
  }

  return (
    <Sheet
      title="Switch venue"
      footer={
        canOpenSummaries && (
          <Button
            label="All venues"
            icon="albums-outline"
            variant="secondary"
            onPress={openSummaries}
          />
        )
      }
    >
      <VenueList onSelect={closeSheet} />
    </Sheet>
  );
}
