import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { SegmentedControl } from '../components/SegmentedControl';
import { EngageView } from '../features/engage/EngageView';
import { InsightsView } from '../features/insights/InsightsView';
import { TeamView } from '../features/memberships/TeamView';

import type { WorkspaceTabParams } from './routes';

const VIEWS = { insights: InsightsView, team: TeamView, engage: EngageView };

const SEGMENTS = [
  { value: 'insights', label: 'Insights' },
  { value: 'team', label: 'Team' },
  { value: 'engage', label: 'Engage' },
] as const;

export function ManageTab({
  navigation,
  route,
}: BottomTabScreenProps<WorkspaceTabParams, 'Manage'>): ReactNode {
  const selectedView = route.params?.view ?? 'insights';
  const SelectedView = VIEWS[selectedView];
  return (
    <SelectedView
      switcher={
        <SegmentedControl
          segments={SEGMENTS}
          value={selectedView}
          onChange={(view) => navigation.setParams({ view })}
        />
      }
    />
  );
}
