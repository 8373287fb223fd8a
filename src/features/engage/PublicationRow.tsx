import { getPublicationPhase } from '@floorcall/domain/engage/rules';
import type { Publication } from '@floorcall/domain/engage/types';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { useConfirm } from '../../hooks/useConfirm';
import { useNow } from '../../hooks/useNow';

import { PhaseBadge } from './PhaseBadge';

interface PublicationRowProps extends Pick<ListRowProps, 'subtitle' | 'leading' | 'onPress'> {
  publication: Publication;
  /** What a draft's Publish button needs. `execute` resolves to null on failure. */
  publishing: {
    consequence: string;
    execute: () => Promise<object | null>;
    buttonProps: { isLoading: boolean; isDisabled: boolean };
  };
}

export function PublicationRow({
  publication,
  publishing,
  ...rowProps
}: PublicationRowProps): ReactNode {
  const requestConfirmation = useConfirm();
  const phase = useNow((now) => getPublicationPhase(publication, now));
  const hasBadge = phase === 'running' || phase === 'cancelled';
  const { title } = publication;

  async function confirmPublishing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Publish “${title}”?`,
      message: publishing.consequence,
      confirmLabel: 'Publish',
    });
    if (isConfirmed && (await publishing.execute())) showToast({ message: `${title} published` });
  }

  return (
    <ListRow
      {...rowProps}
      title={title}
      trailing={hasBadge && <PhaseBadge phase={phase} />}
      hasChevron={!hasBadge && phase !== 'draft'}
      action={
        phase === 'draft' && (
          <Button
            label="Publish"
            accessibilityLabel={`Publish ${title}`}
            variant="secondary"
            isCompact
            onPress={confirmPublishing}
            {...publishing.buttonProps}
          />
        )
      }
    />
  );
}
