import { getErrorMessage } from '@floorcall/domain/errors/errorMessages';
import type { ReactNode } from 'react';

import { useIsOffline } from '../stores/connectionStore';

import { Notice } from './Notice';

/** Stands above data from an earlier fetch when the latest one failed. Offline, the banner says so. */
export function RefetchErrorNotice({ error }: { error: Error | null }): ReactNode {
  const isOffline = useIsOffline();
  if (!error || isOffline) return null;
  return <Notice tone="warning" title="This may be out of date" message={getErrorMessage(error)} />;
}
