import type { Attendance } from '@floorcall/domain/attendance/types';
import { getFullName } from '@floorcall/domain/guests/rules';
import { formatZonedTime } from '@floorcall/domain/time/calendar';
import { formatClockTime, formatDuration } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Headers';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { FetchedContent } from '../../components/LoadStates';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { usePagedDocuments } from '../../hooks/useFetch';
import type { RouteProps } from '../../navigation/routes';
import { createVenueQuery } from '../../services/database';
import { useVenue } from '../../stores/sessionStore';

import { useLiveGuest } from './useLiveGuest';

const RECENT_VISIT_COUNT = 3;
const PAGE_SIZE = 25;
const EMPTY_MESSAGE = 'Visits appear here from the first check-in.';

function useVisits(guestId: string, pageSize: number): UseInfiniteQueryResult<Attendance[]> {
  return usePagedDocuments({
    ...createVenueQuery(useVenue().id, 'attendance', { filters: [['guestId', '==', guestId]] }),
    orderBy: [
      ['checkInAt', 'desc'],
      ['id', 'desc'],
    ],
    limit: pageSize,
  });
}

function VisitOutcome({ visit }: { visit: Attendance }): ReactNode {
  if (visit.isVoided) return <Badge label="Voided" tone="danger" />;
  if (visit.checkOutAt === null) return <Badge label="Here now" tone="success" />;
  if (visit.isFlagged) return <Badge label="Flagged" tone="warning" icon="flag" />;
  return <Badge label={formatDuration(visit.checkOutAt - visit.checkInAt)} />;
}

function VisitRow({ visit }: { visit: Attendance }): ReactNode {
  const { timeZone } = useVenue();
  const checkInTime = formatClockTime(visit.checkInAt, timeZone);
  return (
    <ListRow
      title={formatZonedTime(visit.checkInAt, timeZone, 'EEE, MMM d, yyyy')}
      titleColor={visit.isVoided ? 'textSecondary' : undefined}
      subtitle={
        visit.checkOutAt === null
          ? `Since ${checkInTime}`
          : `${checkInTime} to ${formatClockTime(visit.checkOutAt, timeZone)}`
      }
      trailing={<VisitOutcome visit={visit} />}
    />
  );
}

export function RecentVisits({ guestId }: { guestId: string }): ReactNode {
  const navigation = useNavigation();
  // The extra record tells whether there is more to show.
  const result = useVisits(guestId, RECENT_VISIT_COUNT + 1);
  return (
    <>
      <SectionLabel label="Recent visits" />
      <FetchedContent result={result} skeleton={<ListSkeleton rowCount={2} />}>
        {(visits) =>
          visits.length === 0 ? (
            <Card>
              <Text color="textSecondary">{EMPTY_MESSAGE}</Text>
            </Card>
          ) : (
            <ListGroup>
              {visits.slice(0, RECENT_VISIT_COUNT).map((visit) => (
                <VisitRow key={visit.id} visit={visit} />
              ))}
              {visits.length > RECENT_VISIT_COUNT && (
                <ListRow
                  title="All visits"
                  titleColor="accent"
                  onPress={() => navigation.navigate('VisitHistory', { guestId })}
                />
              )}
            </ListGroup>
          )
        }
      </FetchedContent>
    </>
  );
}

export function VisitHistoryScreen({ route }: RouteProps<'VisitHistory'>): ReactNode {
  const { guestId } = route.params;
  const { guest } = useLiveGuest(guestId);
  return (
    <Screen header={<BackHeader title="Visits" subtitle={guest && getFullName(guest)} />}>
      <PagedList
        result={useVisits(guestId, PAGE_SIZE)}
        getKey={(visit) => visit.id}
        renderRow={(visit) => <VisitRow visit={visit} />}
        emptyState={<EmptyState picture="time-outline" title="No visits" message={EMPTY_MESSAGE} />}
      />
    </Screen>
  );
}
