import { formatCsv, formatCsvTime } from '../insights/csv';

import { ACTIVITY_KIND_LABELS } from './rules';
import type { ActivityItem } from './types';

export function formatActivityCsv(items: readonly ActivityItem[], timeZone: string): string {
  return formatCsv<ActivityItem>(
    [
      { header: 'Time', getCell: (item) => formatCsvTime(item.at, timeZone) },
      { header: 'Kind', getCell: (item) => ACTIVITY_KIND_LABELS[item.kind] },
      { header: 'By', getCell: (item) => item.actorName },
      { header: 'Activity', getCell: (item) => item.sentence },
    ],
    items,
  );
}
