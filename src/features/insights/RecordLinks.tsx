import { getBusinessDate } from '@floorcall/domain/time/calendar';
import { formatClockTime } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useServerQuery } from '../../hooks/useFetch';
import { useVenue } from '../../stores/sessionStore';

import type { PeriodSelection } from './usePeriod';

/** Leads to the activity log and the register. For a chosen day or range, both open on its last day. */
export function RecordLinks({ selection }: { selection: PeriodSelection }): ReactNode {
  const navigation = useNavigation();
  const { id: venueId, timeZone } = useVenue();
  const latestItem = useServerQuery('getActivityLog', { venueId, pageSize: 1 }).data?.items[0];
  const businessDate = selection.period.endDate;
  const isLatestItemShown =
    latestItem && !businessDate && getBusinessDate(latestItem.at, timeZone) === selection.today;
  return (
    <ListGroup>
      <ListRow
        title="Activity log"
        subtitle={
          isLatestItemShown
            ? `${latestItem.sentence} · ${formatClockTime(latestItem.at, timeZone)}`
            : 'Who did what, and when'
        }
        leading={<IconTile icon="receipt-outline" tone="info" />}
        onPress={() => navigation.navigate('ActivityLog', { businessDate })}
      />
      <ListRow
        title="Attendance register"
        subtitle="Every check-in, with corrections"
        leading={<IconTile icon="book-outline" tone="success" />}
        onPress={() => navigation.navigate('AttendanceRegister', { businessDate })}
      />
    </ListGroup>
  );
}
