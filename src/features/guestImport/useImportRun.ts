import { planChunks } from '@floorcall/domain/guestImport/plan';
import type { DateOrder, ImportReport, ImportRow } from '@floorcall/domain/guestImport/types';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { playHaptic } from '../../components/haptics';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/services';
import { useVenue } from '../../stores/sessionStore';

export interface ImportProgress {
  rows: ImportRow[];
  dateOrder: DateOrder | null;
  chunks: ImportRow[][];
  /** One for each chunk that is done. */
  reports: ImportReport[];
}

export interface ImportRun {
  /** Null until the import starts. */
  progress: ImportProgress | null;
  isRunning: boolean;
  errorMessage: string | null;
  start: (rows: ImportRow[], dateOrder: DateOrder | null) => unknown;
  /** Continues with the first chunk that has no report. */
  resume: () => unknown;
}

/** Sends the rows chunk by chunk. It stops at a failure, and when the screen closes. */
export function useImportRun(): ImportRun {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const venueId = useVenue().id;
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function sendChunks(initialProgress: ImportProgress): Promise<void> {
    const { chunks, dateOrder } = initialProgress;
    let { reports } = initialProgress;
    setProgress(initialProgress);
    try {
      for (const rows of chunks.slice(reports.length)) {
        if (!isMountedRef.current) return;
        const report = await api.executeCommand('importGuests', { venueId, rows, dateOrder });
        reports = [...reports, report];
        setProgress({ ...initialProgress, reports });
      }
      playHaptic('success');
    } finally {
      void queryClient.invalidateQueries();
    }
  }

  const { execute, isPending, errorMessage } = useAction(sendChunks, { errorDisplay: 'inline' });
  return {
    progress,
    isRunning: isPending,
    errorMessage,
    start: (rows, dateOrder) => execute({ rows, dateOrder, chunks: planChunks(rows), reports: [] }),
    resume: () => progress && execute(progress),
  };
}
