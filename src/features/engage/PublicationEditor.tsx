import { getPublicationPhase } from '@floorcall/domain/engage/rules';
import type { Publication } from '@floorcall/domain/engage/types';
import type { ReactNode } from 'react';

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

export interface SaveRequest {
  shouldPublish: boolean;
  /** Closes the editor. */
  onSaved: () => void;
}

interface PublicationEditorProps {
  noun: 'Event' | 'Campaign';
  /** Undefined for one that has not been saved yet. */
  publication: Publication | undefined;
  hasChanges: boolean;
  /** The state of the command that `onSave` sends. */
  saving: {
    pendingInput: { shouldPublish?: boolean } | undefined;
    isPending: boolean;
    isDisabled: boolean;
    errorMessage: string | null;
  };
  onSave: (request: SaveRequest) => Promise<void>;
  removal: PublicationRemoval | undefined;
  onDuplicate: () => void;
  /** The form's fields. */
  children: ReactNode;
}

/** The header, the save buttons and the actions around an event's or a campaign's fields. */
export function PublicationEditor({
  noun,
  publication,
  hasChanges,
  saving,
  onSave,
  removal,
  onDuplicate,
  children,
}: PublicationEditorProps): ReactNode {
  const venue = useVenue();
  const closeScreen = useClose();
  const { allowLeaving } = useDiscardGuard(hasChanges);
  const phase = useNow((now) => (publication ? getPublicationPhase(publication, now) : 'draft'));

  function closeWithToast(message: string): void {
    allowLeaving();
    closeScreen();
    showToast({ message });
  }

  function requestSave(shouldPublish: boolean, successMessage: string): Promise<void> {
    return onSave({ shouldPublish, onSaved: () => closeWithToast(successMessage) });
  }

  const saveButtons =
    phase === 'draft' ? (
      <ButtonRow>
        <Button
          label="Save draft"
          variant="secondary"
          isLoading={saving.pendingInput?.shouldPublish === false}
          isDisabled={saving.isDisabled}
          onPress={() => requestSave(false, 'Draft saved')}
        />
        <Button
          label="Publish"
          icon="paper-plane"
          isLoading={saving.pendingInput?.shouldPublish === true}
          isDisabled={saving.isDisabled}
          onPress={() => requestSave(true, `${noun} published`)}
        />
      </ButtonRow>
    ) : (
      <Button
        label="Save and republish"
        icon="paper-plane"
        isLoading={saving.isPending}
        isDisabled={saving.isDisabled || !hasChanges}
        onPress={() => requestSave(true, `${noun} republished`)}
      />
    );

  return (
    <FormScreen
      header={
        <BackHeader title={noun} subtitle={venue.name} actions={<PhaseBadge phase={phase} />} />
      }
      footer={
        <>
          <Notice message={saving.errorMessage} />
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
  );
}
