import { getTableStaffing } from '@floorcall/domain/dealers/roster';
import {
  isInRosterGroup,
  type RosterGroup,
  type RosterRow,
} from '@floorcall/domain/dealers/rosterFilters';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Chip, ChipRow } from '../../components/Chip';
import { useFloorStore } from '../../stores/floorStore';

const COUNTED_GROUPS = [
  { group: 'unstaffed', label: 'No dealer' },
  { group: 'waiting', label: 'Waiting' },
  { group: 'onBreak', label: 'On break' },
] as const;

interface RosterGroupChipsProps {
  value: RosterGroup;
  onChange: (group: RosterGroup) => void;
}

export function RosterGroupChips({ value, onChange }: RosterGroupChipsProps): ReactNode {
  const floor = useFloorStore(useShallow(({ tables, shifts }) => ({ tables, shifts })));
  const rows: RosterRow[] = [
    ...getTableStaffing(floor),
    ...[...floor.shifts.values()].filter(({ tableId }) => !tableId).map((shift) => ({ shift })),
  ];
  return (
    <ChipRow>
      <Chip label="All" isSelected={value === 'all'} onPress={() => onChange('all')} />
      {COUNTED_GROUPS.map(({ group, label }) => (
        <Chip
          key={group}
          label={`${label} · ${rows.filter((row) => isInRosterGroup(row, group)).length}`}
          isSelected={value === group}
          onPress={() => onChange(group)}
        />
      ))}
    </ChipRow>
  );
}
