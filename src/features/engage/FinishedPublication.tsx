import type { Publication } from '@floorcall/domain/engage/types';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Headers';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsWritable } from '../../hooks/useIsWritable';
import { useVenue } from '../../stores/sessionStore';

import { PhaseBadge } from './PhaseBadge';
import { PublicationPreview } from './PublicationPreview';

interface FinishedPublicationProps {
  noun: 'Event' | 'Campaign';
  publication: Publication;
  body: string;
  onDuplicate: () => void;
  /** Shown under the preview. */
  children?: ReactNode;
}

/** An ended or cancelled event or campaign, which can only be read and duplicated. */
export function FinishedPublication({
  noun,
  publication,
  body,
  onDuplicate,
  children,
}: FinishedPublicationProps): ReactNode {
  const venue = useVenue();
  const isDisabled = !useIsWritable();
  const phase = publication.status === 'cancelled' ? 'cancelled' : 'ended';
  return (
    <Screen
      header={
        <BackHeader title={noun} subtitle={venue.name} actions={<PhaseBadge phase={phase} />} />
      }
      footer={
        <Button
          label="Duplicate"
          icon="copy-outline"
          isDisabled={isDisabled}
          onPress={onDuplicate}
        />
      }
    >
      <ScreenScrollView>
        <PublicationPreview
          label="As published"
          title={publication.title}
          body={body}
          schedule={publication}
        />
        {children}
        <Text variant="caption" color="textSecondary" isCentered>
          Players no longer see it. Duplicate it to run it again.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
