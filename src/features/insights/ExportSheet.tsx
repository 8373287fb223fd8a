import { formatDateRange } from '@floorcall/domain/insights/format';
import { resolvePeriod } from '@floorcall/domain/insights/periods';
import { getBusinessDate } from '@floorcall/domain/time/calendar';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useNow } from '../../hooks/useNow';
import type { RouteProps } from '../../navigation/routes';
import { useVenue } from '../../stores/sessionStore';

import { useCsvExport } from './useCsvExport';

const EXPORT_OPTIONS = [
  {
    report: 'dailyFigures',
    title: 'Daily figures',
    subtitle: 'Attendance, table hours, occupancy and waits',
    icon: 'bar-chart-outline',
    tone: 'accent',
  },
  {
    report: 'attendance',
    title: 'Attendance register',
    subtitle: 'Every check-in, with names',
    icon: 'book-outline',
    tone: 'success',
  },
  {
    report: 'dealerHours',
    title: 'Dealer hours',
    subtitle: 'Hours and downs per dealer and day',
    icon: 'time-outline',
    tone: 'warning',
  },
  {
    report: 'activityLog',
    title: 'Activity log',
    subtitle: 'Who did what, and when',
    icon: 'receipt-outline',
    tone: 'info',
  },
] as const;

export function ExportSheet({ route }: RouteProps<'InsightsExport'>): ReactNode {
  const { period } = route.params;
  const { timeZone } = useVenue();
  const today = useNow((now) => getBusinessDate(now, timeZone));
  const csvExport = useCsvExport({ errorDisplay: 'inline' });
  return (
    <Sheet
      title="Export"
      subtitle={`${formatDateRange(resolvePeriod(period, today))} · CSV files for Excel or Sheets`}
    >
      <Notice message={csvExport.errorMessage} />
      <ListGroup>
        {EXPORT_OPTIONS.map(({ report, title, subtitle, icon, tone }) => (
          <ListRow
            key={report}
            title={title}
            subtitle={subtitle}
            accessibilityLabel={`Export ${title.toLowerCase()}`}
            leading={<IconTile icon={icon} tone={tone} />}
            isLoading={csvExport.pendingInput?.report === report}
            isDisabled={csvExport.isDisabled}
            onPress={() => csvExport.execute({ report, period })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
