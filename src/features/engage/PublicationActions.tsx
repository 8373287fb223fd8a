import type { ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../hooks/useConfirm';

/** Deleting a draft, cancelling an event or ending a campaign. */
export interface PublicationRemoval {
  label: string;
  icon: IconName;
  question: string;
  consequence: string;
  successMessage: string;
  command: { isPending: boolean; isDisabled: boolean; errorMessage: string | null };
  /** Resolves to null on failure. */
  execute: () => Promise<object | null>;
}

export const DRAFT_DELETION_TEXTS = {
  label: 'Delete draft',
  icon: 'trash-outline',
  question: 'Delete this draft?',
  consequence: 'No player has seen it. Deleting it can’t be undone.',
  successMessage: 'Draft deleted',
} as const;

interface PublicationActionsProps {
  removal: PublicationRemoval;
  onRemoved: (successMessage: string) => void;
  onDuplicate: () => void;
}

export function PublicationActions({
  removal,
  onRemoved,
  onDuplicate,
}: PublicationActionsProps): ReactNode {
  const requestConfirmation = useConfirm();
  const { command } = removal;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: removal.question,
      message: removal.consequence,
      confirmLabel: removal.label,
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed && (await removal.execute())) onRemoved(removal.successMessage);
  }

  return (
    <>
      <Notice message={command.errorMessage} />
      <ListGroup>
        <ListRow
          title="Duplicate"
          leading={<IconTile icon="copy-outline" />}
          isDisabled={command.isDisabled}
          onPress={onDuplicate}
        />
        <ListRow
          title={removal.label}
          titleColor="danger"
          leading={<IconTile icon={removal.icon} tone="danger" />}
          hasChevron={false}
          isLoading={command.isPending}
          isDisabled={command.isDisabled}
          onPress={confirmRemoval}
        />
      </ListGroup>
    </>
  );
}
