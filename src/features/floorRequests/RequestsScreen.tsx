import { sortOldestFirst } from '@floorcall/domain/floorRequests/rules';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { VenueHeader } from '../../components/Headers';
import { FloorContent } from '../../components/LoadStates';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { WorkspaceTabParams } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';

import { RequestCard } from './RequestCard';
import { RequestsSkeleton } from './RequestsSkeleton';
import { ResolvedRequestList } from './ResolvedRequestList';
import { subscribeToNewRequests } from './subscribeToNewRequests';

export function RequestsScreen({
  navigation,
}: BottomTabScreenProps<WorkspaceTabParams, 'Requests'>): ReactNode {
  const [view, setView] = useState<'open' | 'resolved'>('open');
  const requests = sortOldestFirst(useFloorStore((floor) => floor.floorRequests).values());
  const segments = [
    { value: 'open', label: requests.length > 0 ? `Open · ${requests.length}` : 'Open' },
    { value: 'resolved', label: 'Resolved today' },
  ] as const;

  // An alert or a notification must lead to the open requests, from another tab and from this one.
  useEffect(() => subscribeToNewRequests(() => setView('open')), []);
  useEffect(() => navigation.addListener('blur', () => setView('open')), [navigation]);

  return (
    <Screen header={<VenueHeader title="Requests" />}>
      <SegmentedControl segments={segments} value={view} onChange={setView} />
      {view === 'resolved' ? (
        <ResolvedRequestList />
      ) : (
        <FloorContent skeleton={<RequestsSkeleton />}>
          <ScreenScrollView>
            {requests.map((request) => (
              <RequestCard key={request.id} request={request} />
            ))}
            {requests.length === 0 && (
              <EmptyState
                picture="checkmark-done"
                title="No open requests"
                message="When a dealer calls, you’re alerted on any screen and the request waits here."
              />
            )}
          </ScreenScrollView>
        </FloorContent>
      )}
    </Screen>
  );
}
