import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { Confirmation } from '../stores/confirmationStore';

import { useConfirm } from './useConfirm';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before an editor with unsaved changes closes. Call `allowLeaving` after a successful save. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  confirmation = DISCARD_CONFIRMATION,
): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return isLeavingAllowedRef.current || requestConfirmation(confirmation);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
