import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { useEffect, useState } from 'react';

import { useClose } from '../../components/Sheet';

import { useTable } from './useTable';

/**
 * Closes the sheet once `subject` is undefined, as when another device has closed its table.
 * Returns the last defined value, so that the sheet keeps its content while it fades out.
 */
export function useSheetSubject<Subject extends object>(
  subject: Subject | undefined,
): Subject | undefined {
  const closeSheet = useClose();
  const [lastSubject, setLastSubject] = useState(subject);
  if (subject && subject !== lastSubject) setLastSubject(subject);
  useEffect(() => {
    if (!subject) closeSheet();
  }, [subject, closeSheet]);
  return subject ?? lastSubject;
}

export function useRunningTableSubject(tableId: string): Table | undefined {
  const table = useTable(tableId);
  return useSheetSubject(table && isTableRunning(table) ? table : undefined);
}
