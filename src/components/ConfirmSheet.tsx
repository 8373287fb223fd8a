import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useConfirmationStore } from '../stores/confirmationStore';

import { Button } from './Button';
import { Sheet, useClose } from './Sheet';
import { Text } from './Text';

/** The route behind `useConfirm`. Closing it in any other way than the confirm button answers no. */
export function ConfirmSheet(): ReactNode {
  const closeSheet = useClose();
  const [request] = useState(() => useConfirmationStore.getState().request);
  useEffect(() => () => request?.resolve(false), [request]);
  // An editor's keyboard would cover the question.
  useEffect(() => Keyboard.dismiss(), []);
  if (!request) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = request.confirmation;
  function confirmRequest(): void {
    request?.resolve(true);
    closeSheet();
  }

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={confirmRequest}
          />
          <Button label={cancelLabel} variant="secondary" onPress={closeSheet} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
