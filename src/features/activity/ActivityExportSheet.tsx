import { getRangeEndingOn, MAX_RANGE_DAY_COUNT } from '@floorcall/domain/insights/periods';
import type { Period } from '@floorcall/domain/insights/types';
import { formatCalendarDate } from '@floorcall/domain/time/format';
import type { CalendarDate } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { RouteProps } from '../../navigation/routes';
import { useCsvExport } from '../insights/useCsvExport';

/** The first option is the day on screen, or today if the log shows every day. */
function getPeriodOptions(businessDate?: CalendarDate): { label: string; period: Period }[] {
  return [
    businessDate
      ? { label: formatCalendarDate(businessDate), period: getRangeEndingOn(businessDate, 1) }
      : { label: 'Today', period: { dayCount: 1 } },
    { label: 'Last 7 days', period: { dayCount: 7 } },
    { label: 'Last 30 days', period: { dayCount: 30 } },
    { label: 'Last 12 months', period: { dayCount: MAX_RANGE_DAY_COUNT } },
  ];
}

export function ActivityExportSheet({ route }: RouteProps<'ActivityExport'>): ReactNode {
  const { filter, businessDate } = route.params;
  const csvExport = useCsvExport({ errorDisplay: 'inline' });
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <Sheet
      title="Export the log"
      subtitle={`A CSV file of ${isFiltered ? 'the entries that match your filters' : 'every entry'}`}
    >
      <Notice message={csvExport.errorMessage} />
      <ListGroup>
        {getPeriodOptions(businessDate).map(({ label, period }) => (
          <ListRow
            key={label}
            title={label}
            leading={<IconTile icon="calendar-outline" tone="info" />}
            isLoading={
              csvExport.isPending && csvExport.pendingInput?.period.dayCount === period.dayCount
            }
            isDisabled={csvExport.isDisabled}
            onPress={() => csvExport.execute({ report: 'activityLog', period, filter })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
