import type { ReactNode } from 'react';

import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ReportStep } from './ReportStep';
import { useGuestFile } from './useGuestFile';
import { useImportRun } from './useImportRun';

export function GuestImportScreen(): ReactNode {
  const file = useGuestFile();
  const run = useImportRun();
  const { progress } = run;

  if (!file.source) return <FileStep file={file} />;
  if (!progress) return <PreviewStep file={file} onImport={run.start} />;
  if (progress.reports.length < progress.chunks.length) {
    return <ProgressStep run={run} progress={progress} fileName={file.source.name} />;
  }
  return <ReportStep progress={progress} fileName={file.source.name} />;
}
