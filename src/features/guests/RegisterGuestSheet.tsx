import { parseGuestQuery } from '@floorcall/domain/guests/names';
import { getFullName } from '@floorcall/domain/guests/rules';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useVenue } from '../../stores/sessionStore';

import { GuestProfileFields } from './GuestProfileFields';
import { getRefusalMessages, useGuestForm } from './useGuestForm';

interface RegisterGuestSheetProps {
  /** Says what the guest is registered for. */
  subtitle: string;
  /** The search text, which prefills the name or the member number. */
  initialQuery: string;
  submitLabel: string;
  /** The follow-up command is running. */
  isSubmitting: boolean;
  /** The refusal of the follow-up command. */
  errorMessage: string | null;
  /**
   * Runs the follow-up, such as seating. A retry calls it again with the same guest. It also gets
   * a guest whom the user picks from the duplicate warning.
   */
  onCreated: (guestId: string, fullName: string) => unknown;
  onBack: () => void;
  /** The fields of the follow-up. */
  children?: ReactNode;
}

/** Replaces a sheet's guest search, so that one tap registers and then seats or lists them. */
export function RegisterGuestSheet({
  subtitle,
  initialQuery,
  submitLabel,
  isSubmitting,
  errorMessage,
  onCreated,
  onBack,
  children,
}: RegisterGuestSheetProps): ReactNode {
  const venueId = useVenue().id;
  const form = useGuestForm(parseGuestQuery(initialQuery));
  const createGuest = useCommand('createGuest', { errorDisplay: 'inline' });
  const [createdGuest, setCreatedGuest] = useState<{ id: string; name: string } | null>(null);
  const { memberNoMessage, formMessage } = getRefusalMessages(createGuest.error);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function runFollowUp(guestId: string, fullName: string): unknown {
    allowLeaving();
    return onCreated(guestId, fullName);
  }

  const submitForm = form.handleSubmit(async (fields) => {
    const result = await createGuest.execute({ venueId, ...fields });
    if (!result) return;
    setCreatedGuest({ id: result.guestId, name: getFullName(fields) });
    await runFollowUp(result.guestId, getFullName(fields));
  });

  return (
    <Sheet
      title="Register a new guest"
      subtitle={subtitle}
      isTall
      footer={
        <>
          <Notice message={formMessage ?? errorMessage} />
          <Button
            label={submitLabel}
            isDisabled={createGuest.isDisabled}
            isLoading={createGuest.isPending || isSubmitting}
            onPress={
              createdGuest ? () => onCreated(createdGuest.id, createdGuest.name) : submitForm
            }
          />
        </>
      }
    >
      {createdGuest ? (
        <Notice
          tone="success"
          icon="checkmark-circle"
          message={`${createdGuest.name} is registered.`}
        />
      ) : (
        <GuestProfileFields
          form={form}
          memberNoMessage={memberNoMessage}
          onSelectDuplicate={(guest) => runFollowUp(guest.id, getFullName(guest))}
        />
      )}
      {children}
      <Button label="Back to search" variant="plain" onPress={onBack} />
    </Sheet>
  );
}
