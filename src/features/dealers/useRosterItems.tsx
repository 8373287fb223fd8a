import { getDealerRoster, getTableStaffing } from '@floorcall/domain/dealers/roster';
import { matchesRosterFilter, type RosterFilter } from '@floorcall/domain/dealers/rosterFilters';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ListGroupItem } from '../../components/ListGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useFloorStore } from '../../stores/floorStore';
import { spacing } from '../../theme/layout';

import { DealerRow, SlotRow, TableRow, WaitingRow } from './RosterRows';
import { RotationCard } from './RotationCard';
import { useDealerAssignment } from './useDealerAssignment';

export interface RosterItem {
  key: string;
  type: 'heading' | 'row';
  element: ReactElement;
}

/** A heading and its rows as items of one virtualized list. Without rows there is no heading. */
function createSection(key: string, heading: ReactNode, rows: ReactElement[]): RosterItem[] {
  if (rows.length === 0) return [];
  const rowItems = rows.map((row, index): RosterItem => ({
    key: `${key}/${row.key}`,
    type: 'row',
    element: (
      <View style={index === rows.length - 1 && styles.sectionPart}>
        <ListGroupItem index={index} itemCount={rows.length}>
          {row}
        </ListGroupItem>
      </View>
    ),
  }));
  return [
    { key, type: 'heading', element: <View style={styles.sectionPart}>{heading}</View> },
    ...rowItems,
  ];
}

/** The rotations, the waiting dealers, the other tables and the other breaks that match `filter`. */
export function useRosterItems(filter: RosterFilter): RosterItem[] {
  const floor = useFloorStore(
    useShallow(({ tables, shifts, rotations }) => ({ tables, shifts, rotations })),
  );
  const assignment = useDealerAssignment();
  const { rotations, otherTables, waitingShifts, breakShifts } = getDealerRoster(floor);
  const unstaffedTables = getTableStaffing(floor).filter(({ shift }) => !shift);

  return [
    ...rotations.flatMap(({ rotation, slots }) =>
      createSection(
        rotation.id,
        <RotationCard rotation={rotation} slots={slots} />,
        slots
          .filter((slot) => matchesRosterFilter({ ...slot, rotationName: rotation.name }, filter))
          .map((slot) => <SlotRow key={slot.step.id} rotationId={rotation.id} slot={slot} />),
      ),
    ),
    ...createSection(
      'waiting',
      <SectionLabel label="Waiting for assignment" />,
      waitingShifts
        .filter((shift) => matchesRosterFilter({ shift }, filter))
        .map((shift, index) => (
          <WaitingRow
            key={shift.id}
            shift={shift}
            suggestedTable={unstaffedTables[index]?.table}
            isAssigning={assignment.pendingInput?.dealerUserId === shift.userId}
            onAssign={(table) => assignment.assignDealer(shift, table)}
          />
        )),
    ),
    ...createSection(
      'tables',
      <SectionLabel label={rotations.length > 0 ? 'Not in a rotation' : 'Tables'} />,
      otherTables
        .filter((staffing) => matchesRosterFilter(staffing, filter))
        .map(({ table, shift }) => <TableRow key={table.id} table={table} shift={shift} />),
    ),
    ...createSection(
      'breaks',
      <SectionLabel label="On break" />,
      breakShifts
        .filter((shift) => matchesRosterFilter({ shift }, filter))
        .map((shift) => <DealerRow key={shift.id} shift={shift} table={null} />),
    ),
  ];
}

const styles = StyleSheet.create({ sectionPart: { paddingBottom: spacing.md } });
