import { getEmptySeatNumbers } from '@floorcall/domain/floor/selectors';
import type { Guest } from '@floorcall/domain/guests/types';
import { getDestinationTables } from '@floorcall/domain/seating/destinations';
import { isTableRunning } from '@floorcall/domain/tables/rules';
import type { Table } from '@floorcall/domain/tables/types';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import { TableDiagram } from '../../components/table/TableDiagram';
import { useIsWritable } from '../../hooks/useIsWritable';
import { MAX_VISIBLE_OPTIONS } from '../../hooks/useOptionSearch';
import { useFloorStore } from '../../stores/floorStore';

import { DestinationMap } from './DestinationMap';

interface TableChipProps {
  table: Table;
  isSelected: boolean;
  onPress: () => void;
}

function TableChip({ table, ...chipProps }: TableChipProps): ReactNode {
  const emptyCount = useFloorStore((floor) => getEmptySeatNumbers(floor, table).length);
  return (
    <Chip
      label={`${table.label} · ${emptyCount === 0 ? 'full' : `${emptyCount} open`}`}
      {...chipProps}
    />
  );
}

function NoSeatsState({ guest }: { guest: Guest }): ReactNode {
  const navigation = useNavigation();
  const isDisabled = !useIsWritable();
  const isListed = guest.activeEntries.length > 0;
  const action = isListed
    ? { label: 'Open a table', onPress: () => navigation.navigate('TableForm') }
    : {
        label: 'Add to waitlist',
        onPress: () =>
          navigation.dispatch(StackActions.replace('AddToWaitlist', { guestId: guest.id })),
      };

  return (
    <ScreenScrollView>
      <EmptyState
        picture={<TableDiagram maxSeats={9} width={210} isClosed />}
        title="No open seats"
        message={
          isListed
            ? `${guest.firstName} stays on the list. A seat appears here as soon as one opens.`
            : `${guest.firstName} can wait on a list until one opens.`
        }
        action={{ ...action, icon: 'add', isDisabled }}
      />
    </ScreenScrollView>
  );
}

interface DestinationPickerProps {
  guest: Guest;
  /** Undefined selects the likeliest table. */
  selectedTableId: string | undefined;
  onSelect: (table: Table) => void;
}

/** A chip for each of the likeliest tables, and the seat map of the selected one. */
export function DestinationPicker({
  guest,
  selectedTableId,
  onSelect,
}: DestinationPickerProps): ReactNode {
  const currentTableIds = useFloorStore(
    useShallow((floor) => getDestinationTables(floor, guest).map((table) => table.id)),
  );
  // Tables that gain a seat later go last, so that a chip does not move from under the thumb.
  const [initialTableIds] = useState(() =>
    [...currentTableIds].sort(
      (first, second) => Number(second === selectedTableId) - Number(first === selectedTableId),
    ),
  );
  const tablesById = useFloorStore((floor) => floor.tables);
  const tables = [...new Set([...initialTableIds, ...currentTableIds])]
    .flatMap((tableId) => tablesById.get(tableId) ?? [])
    .filter(isTableRunning);
  const selectedTable = tables.find((table) => table.id === selectedTableId) ?? tables[0];
  if (!selectedTable) return <NoSeatsState guest={guest} />;
  const likeliestTables = tables.slice(0, MAX_VISIBLE_OPTIONS);
  const chipTables = likeliestTables.includes(selectedTable)
    ? likeliestTables
    : [selectedTable, ...likeliestTables];

  return (
    <>
      <ChipRow>
        {chipTables.map((table) => (
          <TableChip
            key={table.id}
            table={table}
            isSelected={table === selectedTable}
            onPress={() => onSelect(table)}
          />
        ))}
      </ChipRow>
      <DestinationMap key={selectedTable.id} guest={guest} table={selectedTable} />
    </>
  );
}
