import { getDealerName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';

import { DealerPickerSheet } from './DealerPickerSheet';

export function AssignBreakSheet({ route }: RouteProps<'AssignBreak'>): ReactNode {
  const closeSheet = useClose();
  const startBreak = useCommand('startDealerBreak', { errorDisplay: 'inline' });

  async function pickDealer(shift: DealerShift): Promise<void> {
    const input = { venueId: shift.venueId, dealerUserId: shift.userId, breakStep: route.params };
    if (!(await startBreak.execute(input))) return;
    closeSheet();
    showToast({ message: `${getDealerName(shift)} joins at the next push` });
  }

  return (
    <DealerPickerSheet
      title="Fill the break"
      subtitle="This dealer takes a table at the next push."
      header={<Notice message={startBreak.errorMessage} />}
      isCandidate={(shift) => !shift.tableId && !shift.breakStep}
      pendingUserId={startBreak.pendingInput?.dealerUserId}
      onPick={pickDealer}
    />
  );
}
