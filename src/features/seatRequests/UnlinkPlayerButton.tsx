import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';

export function UnlinkPlayerButton({ guest }: { guest: Guest }): ReactNode {
  const requestConfirmation = useConfirm();
  const unlinkPlayer = useCommand('unlinkPlayer');

  async function confirmUnlink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Unlink the player app?',
      message: `That account will no longer see ${guest.firstName}’s position or campaigns. You can link it again with its next seat request.`,
      confirmLabel: 'Unlink account',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await unlinkPlayer.execute({ venueId: guest.venueId, guestId: guest.id }))
    ) {
      showToast({ message: 'Player app unlinked' });
    }
  }

  return (
    <Button
      label="Unlink"
      variant="secondary"
      isCompact
      onPress={confirmUnlink}
      {...unlinkPlayer.buttonProps}
    />
  );
}
