import { useState, type ReactNode } from 'react';

import { SegmentedControl } from '../components/SegmentedControl';
import { DealersView } from '../features/dealers/DealersView';
import { TablesView } from '../features/tables/TablesView';

import { useBackToSummaries } from './useBackToSummaries';

const SEGMENTS = [
  { value: 'tables', label: 'Tables' },
  { value: 'dealers', label: 'Dealers' },
] as const;

export function FloorTab(): ReactNode {
  useBackToSummaries();
  const [view, setView] = useState<'tables' | 'dealers'>('tables');
  const switcher = <SegmentedControl segments={SEGMENTS} value={view} onChange={setView} />;
  return view === 'tables' ? (
    <TablesView switcher={switcher} />
  ) : (
    <DealersView switcher={switcher} />
  );
}
