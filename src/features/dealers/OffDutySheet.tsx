import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useVenue } from '../../stores/sessionStore';

/** Replaces a sheet about a dealer who has no open shift in the current venue. */
export function OffDutySheet(): ReactNode {
  return (
    <Sheet title="Off duty">
      <Notice
        tone="info"
        message={`This dealer isn’t on duty at ${useVenue().name}. They can take a table once they clock on.`}
      />
    </Sheet>
  );
}
