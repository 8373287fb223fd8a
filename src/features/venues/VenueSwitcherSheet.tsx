import { hasVenueSummaries } from '@floorcall/domain/memberships/access';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { RouteProps } from '../../navigation/routes';
import { selectVenue, useAccess } from '../../stores/sessionStore';

import { VenueList } from './VenueList';

export function VenueSwitcherSheet({ navigation }: RouteProps<'VenueSwitcher'>): ReactNode {
  const canOpenSummaries = useAccess().memberships.some(hasVenueSummaries);

  function openSummaries(): void {
    navigation.popToTop();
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
      <VenueList onSelect={() => navigation.popToTop()} />
    </Sheet>
  );
}
