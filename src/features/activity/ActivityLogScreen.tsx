import type { ActivityCursor, ActivityItem } from '@floorcall/domain/activity/types';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { usePagedFetch } from '../../hooks/useFetch';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useVenue } from '../../stores/sessionStore';

import { ActivityRow } from './ActivityRow';
import { FILTER_FIELDS, FILTER_LABELS, getActivityFilter } from './filterChoices';

export function ActivityLogScreen({ navigation, route }: RouteProps<'ActivityLog'>): ReactNode {
  const choices = route.params;
  const { api } = useServices();
  const { id: venueId, name, timeZone } = useVenue();
  const filter = getActivityFilter(choices);
  const result = usePagedFetch<ActivityItem, ActivityCursor>(
    ['activityLog', venueId, filter],
    (cursor) => api.executeQuery('getActivityLog', { venueId, cursor, ...filter }),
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
              onPress={() => navigation.navigate('ActivityExport', { filter })}
            />
          }
        />
      }
    >
      <ChipRow>
        {FILTER_FIELDS.map((field) => (
          <Chip
            key={field}
            label={choices[field]?.label ?? FILTER_LABELS[field]}
            icon={choices[field] ? 'checkmark' : 'chevron-down'}
            isMultiSelect
            isSelected={choices[field] !== undefined}
            onPress={() => navigation.navigate('ActivityFilter', { field, choices })}
          />
        ))}
      </ChipRow>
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
