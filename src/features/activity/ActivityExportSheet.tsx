import { MAX_RANGE_DAY_COUNT } from '@floorcall/domain/insights/periods';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { RouteProps } from '../../navigation/routes';
import { useCsvExport } from '../insights/useCsvExport';

const PERIODS = [
  { dayCount: 1, label: 'Today' },
  { dayCount: 7, label: 'Last 7 days' },
  { dayCount: 30, label: 'Last 30 days' },
  { dayCount: MAX_RANGE_DAY_COUNT, label: 'Last 12 months' },
];

export function ActivityExportSheet({ route }: RouteProps<'ActivityExport'>): ReactNode {
  const { filter } = route.params;
  const csvExport = useCsvExport({ errorDisplay: 'inline' });
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <Sheet
      title="Export the log"
      subtitle={`A CSV file of ${isFiltered ? 'the entries that match your filters' : 'every entry'}`}
    >
      <Notice message={csvExport.errorMessage} />
      <ListGroup>
        {PERIODS.map(({ dayCount, label }) => (
          <ListRow
            key={dayCount}
            title={label}
            leading={<IconTile icon="calendar-outline" tone="info" />}
            isLoading={csvExport.pendingInput?.period.dayCount === dayCount}
            isDisabled={csvExport.isDisabled}
            onPress={() =>
              csvExport.execute({ report: 'activityLog', period: { dayCount }, filter })
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
