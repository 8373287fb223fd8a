import { getActiveRestriction, getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { getServerTime } from '../../stores/clockStore';
import { useHasPermission, useVenue } from '../../stores/sessionStore';

export function RestrictionActions({ guest }: { guest: Guest }): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const canLift = useHasPermission('manageVenue');
  const liftRestriction = useCommand('liftGuestRestriction');
  const isRestricted = getActiveRestriction(guest, useVenue().timeZone, getServerTime()) !== null;

  async function confirmLift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Lift the restriction?',
      message: `${getFullName(guest)} can be checked in, listed and seated again. The log records who lifted it.`,
      confirmLabel: 'Lift restriction',
    });
    const input = { venueId: guest.venueId, guestId: guest.id };
    if (isConfirmed && (await liftRestriction.execute(input))) {
      showToast({ message: 'Restriction lifted' });
    }
  }

  return (
    <>
      <SectionLabel label="Admission" />
      <ListGroup>
        <ListRow
          title={isRestricted ? 'Change the restriction' : 'Bar or self-exclude'}
          subtitle={canLift ? 'Until a date, or with no end' : 'Only a manager can lift it'}
          leading={<IconTile icon="ban" tone="danger" />}
          isDisabled={liftRestriction.isDisabled}
          onPress={() => navigation.navigate('GuestRestriction', { guestId: guest.id })}
        />
        {isRestricted && canLift && (
          <ListRow
            title="Lift the restriction"
            subtitle="Admit this guest again"
            leading={<IconTile icon="lock-open-outline" tone="success" />}
            hasChevron={false}
            onPress={confirmLift}
            {...liftRestriction.buttonProps}
          />
        )}
      </ListGroup>
    </>
  );
}
