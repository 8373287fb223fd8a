import { formatRequestDetails, formatRequestTitle } from '@floorcall/domain/floorRequests/rules';
import type { FloorRequest } from '@floorcall/domain/floorRequests/types';
import { getBusinessDate, getBusinessDayRange } from '@floorcall/domain/time/calendar';
import { formatClockTime, formatDuration } from '@floorcall/domain/time/format';
import { MINUTE_MS } from '@floorcall/domain/time/types';
import { useEffect, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { usePagedDocuments } from '../../hooks/useFetch';
import { useNow } from '../../hooks/useNow';
import { createVenueQuery } from '../../services/database';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

import { REQUEST_ICONS } from './requestIcons';

const PAGE_SIZE = 30;

function formatOutcome({ resolution, createdAt, resolvedAt }: FloorRequest): string {
  if (resolution === 'withdrawn') return 'Withdrawn by the dealer';
  if (resolution === 'tableClosed') return 'Table closed';
  const durationMs = (resolvedAt ?? createdAt) - createdAt;
  return `Resolved in ${durationMs < MINUTE_MS ? 'under a minute' : formatDuration(durationMs)}`;
}

/** The requests resolved in the current business day, newest first. */
export function ResolvedRequestList(): ReactNode {
  const { id: venueId, timeZone } = useVenue();
  const businessDate = useNow((now) => getBusinessDate(now, timeZone));
  const result = usePagedDocuments({
    ...createVenueQuery(venueId, 'floorRequests', {
      filters: [['resolvedAt', '>=', getBusinessDayRange(businessDate, timeZone).startAt]],
    }),
    orderBy: [
      ['resolvedAt', 'desc'],
      ['id', 'desc'],
    ],
    limit: PAGE_SIZE,
  });
  const { refetch } = result;

  // History has no listener, so a request that leaves the floor store is the signal to fetch.
  useEffect(
    () =>
      useFloorStore.subscribe((floor, previousFloor) => {
        const previousIds = [...previousFloor.floorRequests.keys()];
        if (floor.status === 'live' && previousIds.some((id) => !floor.floorRequests.has(id)))
          void refetch();
      }),
    [refetch],
  );

  return (
    <PagedList
      result={result}
      getKey={(request) => request.id}
      renderRow={(request) => (
        <ListRow
          leading={<IconTile icon={REQUEST_ICONS[request.type].icon} />}
          title={formatRequestTitle(request)}
          subtitle={[formatOutcome(request), formatRequestDetails(request)]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <Text variant="caption" color="textSecondary" isTabular>
              {formatClockTime(request.resolvedAt ?? request.createdAt, timeZone)}
            </Text>
          }
        />
      )}
      emptyState={
        <EmptyState
          picture="time-outline"
          tone="textSecondary"
          title="Nothing resolved yet"
          message="Requests resolved since 6:00 AM are listed here."
        />
      }
    />
  );
}
