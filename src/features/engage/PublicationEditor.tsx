import { getPublicationPhase } from '@floorcall/domain/engage/rules';
import type { Publication } from '@floorcall/domain/engage/types';
import type { ReactNode } from 'react';
import { FormProvider, useFormState, type UseFormReturn } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormScreen } from '../../components/FormScreen';
import { BackHeader } from '../../components/Headers';
import { Notice } from '../../components/Notice';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNow } from '../../hooks/useNow';
import { useVenue } from '../../stores/sessionStore';

import { PhaseBadge } from './PhaseBadge';
import { PublicationActions, type PublicationRemoval } from './PublicationActions';
import type { PublicationValues } from './PublicationFields';

interface SaveCommandState {
  pendingInput: { shouldPublish?: boolean } | undefined;
  isPending: boolean;
  isDisabled: boolean;
  errorMessage: string | null;
}

/** After a refused save it repeats the schedule's error, whose field cannot be focused into view. */
function SaveNotice({ errorMessage }: Pick<SaveCommandState, 'errorMessage'>): ReactNode {
  const { errors, isSubmitted } = useFormState<PublicationValues>();
  const scheduleMessage = isSubmitted ? errors.endsAt?.message : undefined;
  return <Notice message={scheduleMessage ?? errorMessage} />;
}

interface PublicationEditorProps<Values extends PublicationValues> {
  noun: 'Event' | 'Campaign';
  /** Undefined for one that has not been saved yet. */
  publication: Publication | undefined;
  form: UseFormReturn<Values, unknown, Values>;
  /** The state of the command that `onSave` sends. */
  saving: SaveCommandState;
  /** Resolves to null on failure. */
  onSave: (values: Values, shouldPublish: boolean) => Promise<object | null>;
  removal: PublicationRemoval | undefined;
  onDuplicate: () => void;
  /** The form's fields. */
  children: ReactNode;
}

/** The header, the save buttons and the actions around an event's or a campaign's fields. */
export function PublicationEditor<Values extends PublicationValues>({
  noun,
  publication,
  form,
  saving,
  onSave,
  removal,
  onDuplicate,
  children,
}: PublicationEditorProps<Values>): ReactNode {
  const venue = useVenue();
  const closeScreen = useClose();
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving } = useDiscardGuard(isDirty);
  const phase = useNow((now) => (publication ? getPublicationPhase(publication, now) : 'draft'));

  function closeWithToast(message: string): void {
    allowLeaving();
    closeScreen();
    showToast({ message });
  }

  function submitForm(shouldPublish: boolean, successMessage: string): Promise<void> {
    return form.handleSubmit(async (values) => {
      if (await onSave(values, shouldPublish)) closeWithToast(successMessage);
    })();
  }

  const saveButtons =
    phase === 'draft' ? (
      <ButtonRow>
        <Button
          label="Save draft"
          variant="secondary"
          isLoading={saving.pendingInput?.shouldPublish === false}
          isDisabled={saving.isDisabled}
          onPress={() => submitForm(false, 'Draft saved')}
        />
        <Button
          label="Publish"
          icon="paper-plane"
          isLoading={saving.pendingInput?.shouldPublish === true}
          isDisabled={saving.isDisabled}
          onPress={() => submitForm(true, `${noun} published`)}
        />
      </ButtonRow>
    ) : (
      <Button
        label="Save and republish"
        icon="paper-plane"
        isLoading={saving.isPending}
        isDisabled={saving.isDisabled || !isDirty}
        onPress={() => submitForm(true, `${noun} republished`)}
      />
    );

  return (
    <FormProvider {...form}>
      <FormScreen
        header={
          <BackHeader title={noun} subtitle={venue.name} actions={<PhaseBadge phase={phase} />} />
        }
        footer={
          <>
            <SaveNotice errorMessage={saving.errorMessage} />
            {saveButtons}
          </>
        }
      >
        {children}
        {removal && (
          <PublicationActions
            removal={removal}
            onRemoved={closeWithToast}
            onDuplicate={onDuplicate}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
