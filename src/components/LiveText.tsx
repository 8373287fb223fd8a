import type { EpochMs } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';

import { useNow } from '../hooks/useNow';

/** A timer's text, for use inside a Text. A tick renders this and nothing around it. */
export function LiveText({ getText }: { getText: (now: EpochMs) => string }): ReactNode {
  return useNow(getText);
}
