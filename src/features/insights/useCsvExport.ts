import type { ActivityFilter } from '@floorcall/domain/activity/types';
import type { CsvFile, Period, Report } from '@floorcall/domain/insights/types';

import { useAction, type Action, type ActionOptions } from '../../hooks/useAction';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../stores/connectionStore';
import { useVenue } from '../../stores/sessionStore';

export interface ExportRequest {
  report: Report | 'activityLog';
  period: Period;
  /** For the activity log. */
  filter?: ActivityFilter;
}

/** Has the server write a CSV file, and opens the share sheet with it. */
export function useCsvExport(
  options?: ActionOptions,
): Action<ExportRequest, CsvFile> & { isDisabled: boolean } {
  const { api, files } = useServices();
  const venueId = useVenue().id;
  const action = useAction(async ({ report, period, filter }: ExportRequest) => {
    const file = await (report === 'activityLog'
      ? api.executeQuery('exportActivityLog', { venueId, ...period, ...filter })
      : api.executeQuery('exportReport', { venueId, report, ...period }));
    await files.shareFile({ ...file, mimeType: 'text/csv' });
    return file;
  }, options);
  return { ...action, isDisabled: useIsOffline() };
}
