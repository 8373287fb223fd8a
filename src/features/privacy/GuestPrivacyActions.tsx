import { DomainError } from '@floorcall/domain/errors/DomainError';
import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import { getFullName } from '@floorcall/domain/guests/rules';
import type { Guest } from '@floorcall/domain/guests/types';
import { checkGuestErasure } from '@floorcall/domain/privacy/rules';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../services/services';
import { getServerTime } from '../../stores/clockStore';
import { useVenue } from '../../stores/sessionStore';

import { shareExport } from './shareExport';

interface GuestPrivacyActionsProps {
  guest: Guest;
  onErased: () => void;
}

/** The guest profile's section for export and erasure, which need `manageVenue`. */
export function GuestPrivacyActions({ guest, onErased }: GuestPrivacyActionsProps): ReactNode {
  const { api, files } = useServices();
  const venue = useVenue();
  const requestConfirmation = useConfirm();
  const input = { venueId: venue.id, guestId: guest.id };
  const eraseGuest = useCommand('eraseGuest');
  const exportGuest = useAction(async () => {
    const { guestData } = await api.executeCommand('exportGuestData', input);
    if (!guestData) throw new DomainError('commandIdReused', 'a replayed export has no guestData');
    await shareExport(files, 'floorcall-guest-data', guestData);
  });

  async function confirmErasure(): Promise<void> {
    const checkOutWarning = guest.isOnFloor ? ' They’ll be checked out first.' : '';
    const isConfirmed = await requestConfirmation({
      title: `Erase ${getFullName(guest)}?`,
      message: `Their name, member number, phone, birth date and note are deleted for good. Past visits still count in attendance totals, without a name.${checkOutWarning}`,
      confirmLabel: 'Erase guest',
      isDestructive: true,
    });
    if (!isConfirmed || !(await eraseGuest.execute(input))) return;
    onErased();
    showToast({ message: 'Guest erased' });
  }

  const refusal = checkGuestErasure(guest, venue, getServerTime());
  return (
    <>
      <SectionLabel label="Personal data" />
      <ListGroup>
        <ListRow
          title="Export personal data"
          subtitle="Profile, visits and the private note"
          leading={<IconTile icon="download-outline" />}
          hasChevron={false}
          isLoading={exportGuest.isPending}
          isDisabled={eraseGuest.isDisabled}
          onPress={() => exportGuest.execute()}
        />
        <ListRow
          title="Erase personal data"
          titleColor={refusal ? 'textSecondary' : 'danger'}
          subtitle={refusal ? getErrorMessage(refusal) : 'Attendance totals are kept'}
          leading={
            refusal ? (
              <IconTile icon="lock-closed-outline" />
            ) : (
              <IconTile icon="trash-outline" tone="danger" />
            )
          }
          hasChevron={false}
          onPress={refusal ? undefined : confirmErasure}
          {...eraseGuest.buttonProps}
        />
      </ListGroup>
    </>
  );
}
