import { useState, type ReactNode } from 'react';

import { SegmentedControl } from '../components/SegmentedControl';
import { EngageView } from '../features/engage/EngageView';
import { InsightsView } from '../features/insights/InsightsView';
import { TeamView } from '../features/memberships/TeamView';

const VIEWS = { insights: InsightsView, team: TeamView, engage: EngageView };

const SEGMENTS = [
  { value: 'insights', label: 'Insights' },
  { value: 'team', label: 'Team' },
  { value: 'engage', label: 'Engage' },
] as const;

export function ManageTab(): ReactNode {
  const [view, setView] = useState<keyof typeof VIEWS>('insights');
  const SelectedView = VIEWS[view];
  return (
    <SelectedView
      switcher={<SegmentedControl segments={SEGMENTS} value={view} onChange={setView} />}
    />
  );
}
