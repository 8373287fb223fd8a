import { getDealerRoster, getTableStaffing } from '@floorcall/domain/dealers/roster';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '../../components/EmptyState';
import { ListGroupItem } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { ScreenScrollView, scrollStyles } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useFloorStore } from '../../stores/floorStore';
import { spacing } from '../../theme/layout';

import { DealerRow, SlotRow, TableRow, WaitingRow } from './RosterRows';
import { RotationCard } from './RotationCard';
import { useDealerAssignment } from './useDealerAssignment';

const CLOCK_ON_HINT = 'Dealers appear here when they clock on from their own phones.';

interface RosterItem {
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

export function RosterList(): ReactNode {
  const floor = useFloorStore(
    useShallow(({ tables, shifts, rotations }) => ({ tables, shifts, rotations })),
  );
  const assignment = useDealerAssignment();
  const { rotations, otherTables, waitingShifts, breakShifts } = getDealerRoster(floor);
  const unstaffedTables = getTableStaffing(floor).filter(({ shift }) => !shift);

  const items = [
    ...rotations.flatMap(({ rotation, slots }) =>
      createSection(
        rotation.id,
        <RotationCard rotation={rotation} slots={slots} />,
        slots.map((slot) => <SlotRow key={slot.step.id} rotationId={rotation.id} slot={slot} />),
      ),
    ),
    ...createSection(
      'waiting',
      <SectionLabel label="Waiting for assignment" />,
      waitingShifts.map((shift, index) => (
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
      otherTables.map(({ table, shift }) => (
        <TableRow key={table.id} table={table} shift={shift} />
      )),
    ),
    ...createSection(
      'breaks',
      <SectionLabel label="On break" />,
      breakShifts.map((shift) => <DealerRow key={shift.id} shift={shift} table={null} />),
    ),
  ];

  if (items.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState picture="id-card-outline" title="No dealers on duty" message={CLOCK_ON_HINT} />
      </ScreenScrollView>
    );
  }
  return (
    <View style={scrollStyles.view}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => item.element}
        ListHeaderComponent={
          floor.shifts.size === 0 ? (
            <View style={styles.sectionPart}>
              <Notice tone="info" title="No dealers on duty" message={CLOCK_ON_HINT} />
            </View>
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={scrollStyles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sectionPart: { paddingBottom: spacing.md } });
