import type { ActivityCursor, ActivityItem } from '@floorcall/domain/activity/types';
import { getBusinessDate } from '@floorcall/domain/time/calendar';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { usePagedFetch } from '../../hooks/useFetch';
import { useNow } from '../../hooks/useNow';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useVenue } from '../../stores/sessionStore';
import { DayPicker } from '../insights/DayPicker';

import { ActivityRow } from './ActivityRow';
import { FILTER_FIELDS, FILTER_LABELS, getActivityFilter } from './filterChoices';

export function ActivityLogScreen({ navigation, route }: RouteProps<'ActivityLog'>): ReactNode {
  const choices = route.params;
  const { api } = useServices();
  const { id: venueId, name, timeZone } = useVenue();
  const filter = getActivityFilter(choices);
  const { businessDate } = choices;
  const today = useNow((now) => getBusinessDate(now, timeZone));
  const result = usePagedFetch<ActivityItem, ActivityCursor>(
    ['activityLog', venueId, businessDate, filter],
    (cursor) => api.executeQuery('getActivityLog', { venueId, businessDate, cursor, ...filter }),
  );

  return (
    <Screen
      header={
        <BackHeader
          title="Activity log"
          subtitle={name}
          actions={
            <IconButton
              icon="share-outline"
              label="Export the log"
              onPress={() => navigation.navigate('ActivityExport', { filter, businessDate })}
            />
          }
        />
      }
    >
      <ChipRow>
        <Chip
          label="Day"
          icon={businessDate ? 'checkmark' : undefined}
          isMultiSelect
          isSelected={businessDate !== undefined}
          onPress={() => navigation.setParams({ businessDate: businessDate ? undefined : today })}
        />
        {FILTER_FIELDS.map((field) => (
          <Chip
            key={field}
            label={choices[field]?.label ?? FILTER_LABELS[field]}
            icon={choices[field] ? 'checkmark' : undefined}
            isMultiSelect
            isSelected={choices[field] !== undefined}
            onPress={() => navigation.navigate('ActivityFilter', { field, choices })}
          />
        ))}
      </ChipRow>
      {businessDate && (
        <DayPicker
          date={businessDate}
          today={today}
          onChange={(date) => navigation.setParams({ businessDate: date })}
        />
      )}
      <PagedList
        result={result}
        getKey={(item) => item.id}
        renderRow={(item) => <ActivityRow item={item} timeZone={timeZone} />}
        emptyState={
          <EmptyState
            picture="receipt-outline"
            tone="info"
            title="Nothing matches"
            message="No entry in the log fits all of these filters."
            action={{
              label: 'Clear filters',
              variant: 'secondary',
              onPress: () => navigation.replaceParams({}),
            }}
          />
        }
      />
    </Screen>
  );
}
