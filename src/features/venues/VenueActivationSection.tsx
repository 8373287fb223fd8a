import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { checkVenueDeactivation } from '@floorcall/domain/venues/rules';
import type { Venue } from '@floorcall/domain/venues/types';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';

import { useVenueSummary } from './useVenueSummaries';

function DeactivationCard({ venue }: { venue: Venue }): ReactNode {
  const requestConfirmation = useConfirm();
  const deactivateVenue = useCommand('deactivateVenue', { errorDisplay: 'inline' });
  const summary = useVenueSummary(venue.id);
  const refusal = summary ? checkVenueDeactivation(summary) : null;

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Deactivate ${venue.name}?`,
      message:
        'Staff can’t open tables, seat guests or clock on there, and players no longer find it, until you reactivate it.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed && (await deactivateVenue.execute({ venueId: venue.id })))
      showToast({ message: `${venue.name} deactivated` });
  }

  return (
    <Card>
      <Text color="textSecondary">
        {refusal
          ? getErrorMessage(refusal)
          : 'A deactivated venue keeps its guests and its history, and takes no floor changes.'}
      </Text>
      <Notice message={deactivateVenue.errorMessage} />
      <Button
        label="Deactivate venue"
        variant="danger"
        isLoading={deactivateVenue.isPending}
        isDisabled={deactivateVenue.isDisabled || refusal !== null}
        onPress={confirmDeactivation}
      />
    </Card>
  );
}

function ReactivationCard({ venue }: { venue: Venue }): ReactNode {
  const reactivateVenue = useCommand('reactivateVenue', { errorDisplay: 'inline' });

  async function submitReactivation(): Promise<void> {
    if (await reactivateVenue.execute({ venueId: venue.id }))
      showToast({ message: `${venue.name} is active again` });
  }

  return (
    <Card>
      <Text color="textSecondary">
        Its tables, guests and staff are as you left them. Reactivate it to run the floor again.
      </Text>
      <Notice message={reactivateVenue.errorMessage} />
      <Button
        label="Reactivate venue"
        variant="secondary"
        onPress={submitReactivation}
        {...reactivateVenue.buttonProps}
      />
    </Card>
  );
}

export function VenueActivationSection({ venue }: { venue: Venue }): ReactNode {
  return venue.active ? (
    <>
      <SectionLabel label="Status" trailing={<Badge tone="success" label="Active" />} />
      <DeactivationCard venue={venue} />
    </>
  ) : (
    <>
      <SectionLabel label="Status" trailing={<Badge tone="warning" label="Deactivated" />} />
      <ReactivationCard venue={venue} />
    </>
  );
}
