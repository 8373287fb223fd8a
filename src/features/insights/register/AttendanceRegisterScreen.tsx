import { getRangeEndingOn } from '@floorcall/domain/insights/periods';
import { formatCount } from '@floorcall/domain/text/format';
import { getBusinessDate } from '@floorcall/domain/time/calendar';
import type { ReactNode } from 'react';

import { FetchedList } from '../../../components/FetchedList';
import { BackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { RefetchErrorNotice } from '../../../components/RefetchErrorNotice';
import { Screen } from '../../../components/Screen';
import { useServerQuery } from '../../../hooks/useFetch';
import { useNow } from '../../../hooks/useNow';
import type { RouteProps } from '../../../navigation/routes';
import { useVenue } from '../../../stores/sessionStore';
import { DayPicker } from '../DayPicker';
import { useAutoRefresh } from '../useAutoRefresh';
import { useCsvExport } from '../useCsvExport';

import { RegisterList } from './RegisterList';

export function AttendanceRegisterScreen({
  navigation,
  route,
}: RouteProps<'AttendanceRegister'>): ReactNode {
  const { id: venueId, name, timeZone } = useVenue();
  const result = useServerQuery('getAttendanceRegister', { venueId, ...route.params });
  const csvExport = useCsvExport();
  const clockDate = useNow((now) => getBusinessDate(now, timeZone));
  const today = result.data?.today ?? clockDate;
  const businessDate = route.params.businessDate ?? today;
  const checkInCount = result.data?.records.filter((record) => !record.isVoided).length;
  useAutoRefresh(result.refetch, businessDate === today);

  return (
    <Screen
      header={
        <BackHeader
          title="Attendance"
          subtitle={
            checkInCount === undefined ? name : `${name} · ${formatCount(checkInCount, 'check-in')}`
          }
          actions={
            <IconButton
              icon="share-outline"
              label="Export this day"
              isLoading={csvExport.isPending}
              isDisabled={csvExport.isDisabled || !result.data?.records.length}
              onPress={() =>
                csvExport.execute({
                  report: 'attendance',
                  period: getRangeEndingOn(businessDate, 1),
                })
              }
            />
          }
        />
      }
    >
      <DayPicker
        date={businessDate}
        today={today}
        onChange={(date) => navigation.setParams({ businessDate: date })}
      />
      <FetchedList result={result}>
        {({ records }) => (
          <>
            <RefetchErrorNotice error={result.error} />
            <RegisterList records={records} />
          </>
        )}
      </FetchedList>
    </Screen>
  );
}
