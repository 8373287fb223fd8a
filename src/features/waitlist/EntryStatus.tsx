import type { Guest } from '@floorcall/domain/guests/types';
import { preventBreaksInParts } from '@floorcall/domain/text/lineBreaks';
import type { EpochMs } from '@floorcall/domain/time/types';
import { formatWait, getEntryNote } from '@floorcall/domain/waitlist/labels';
import type { WaitlistEntry } from '@floorcall/domain/waitlist/types';
import type { ReactNode } from 'react';

import { LiveText } from '../../components/LiveText';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';

const TONES_BY_KIND = { called: 'info', notArrived: 'warning', overdue: 'danger' } as const;

interface EntryStatusProps {
  entry: WaitlistEntry;
  guest: Guest | undefined;
}

/** `26 min · Called, 7:12 left`, for use inside a Text. */
export function EntryStatus({ entry, guest }: EntryStatusProps): ReactNode {
  const kind = useNow((now) => getEntryNote(entry, guest, now)?.kind ?? null);
  function getNoteText(now: EpochMs): string {
    return getEntryNote(entry, guest, now)?.text ?? '';
  }
  return (
    <>
      <LiveText getText={(now) => formatWait(entry, now)} />
      {kind && ' · '}
      {kind === null || kind === 'detail' ? (
        <LiveText getText={getNoteText} />
      ) : (
        <Text variant="captionStrong" color={TONES_BY_KIND[kind]} isTabular>
          <LiveText getText={(now) => preventBreaksInParts(getNoteText(now))} />
        </Text>
      )}
    </>
  );
}
