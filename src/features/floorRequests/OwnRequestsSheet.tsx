import type { ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { useDealerDuty } from '../dealers/useDealerDuty';
import { formatTableTitle } from '../tables/tableTitle';

import { OwnRequestList } from './OwnRequestList';
import { RequestTiles } from './RequestButtons';

/** Holds the request buttons and the sent requests that a short window has no room for. */
export function OwnRequestsSheet(): ReactNode {
  const { table } = useDealerDuty();
  const subject = useSheetSubject(table);
  if (!subject) return null;

  return (
    <Sheet
      title="Requests"
      subtitle={formatTableTitle(subject)}
      footer={<RequestTiles tableId={subject.id} />}
    >
      <OwnRequestList tableId={subject.id} />
    </Sheet>
  );
}
