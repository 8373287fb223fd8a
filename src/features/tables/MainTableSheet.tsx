import { getSortedTables } from '@floorcall/domain/floor/selectors';
import { getFullName } from '@floorcall/domain/guests/rules';
import { checkMainTable, getMustMoveQueue } from '@floorcall/domain/seating/mustMove';
import { formatSeat, getRequiredSeat } from '@floorcall/domain/seating/rules';
import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { formatClockTime } from '@floorcall/domain/time/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PickerSheet } from '../../components/PickerSheet';
import { SectionLabel } from '../../components/SectionLabel';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { useVenue } from '../../stores/sessionStore';

import { TableOptionRow } from './TableOptionRow';
import { useRunningTableSubject } from './useTable';

function MustMoveQueue({ mainTableId }: { mainTableId: string }): ReactNode {
  const { timeZone } = useVenue();
  const guests = useFloorStore(useShallow((floor) => getMustMoveQueue(floor, mainTableId)));
  if (guests.length === 0) return null;
  return (
    <>
      <SectionLabel label="Order of moves" />
      <ListGroup>
        {guests.map((guest, index) => {
          const seat = getRequiredSeat(guest);
          return (
            <ListRow
              key={guest.id}
              leading={<Avatar name={getFullName(guest)} />}
              title={getFullName(guest)}
              subtitle={`${formatSeat(seat)} · since ${formatClockTime(seat.seatedAt, timeZone)}`}
              trailing={index === 0 && <Badge label="Next" tone="success" />}
            />
          );
        })}
      </ListGroup>
    </>
  );
}

function MainTablePicker({ table }: { table: Table }): ReactNode {
  const navigation = useNavigation();
  const closeSheet = useClose();
  const setMainTable = useCommand('setMainTable', { errorDisplay: 'inline' });
  const candidates = useFloorStore(
    useShallow((floor) =>
      getSortedTables(floor).filter(
        (other) => other.id === table.mainTableId || !checkMainTable(table, other, floor.tables),
      ),
    ),
  );
  const { id: tableId, venueId, label } = table;

  async function selectMainTable(mainTable: Table | null): Promise<void> {
    if (!(await setMainTable.execute({ venueId, tableId, mainTableId: mainTable?.id ?? null })))
      return;
    closeSheet();
    showToast({
      message: mainTable
        ? `${label} is must-move to ${mainTable.label}`
        : `${label} is no longer must-move`,
    });
  }

  return (
    <PickerSheet
      title={`Must-move from ${label}`}
      subtitle="Pick the main table. Players move there in the order they sat down."
      header={<Notice message={setMainTable.errorMessage} />}
      footer={
        table.mainTableId !== null && (
          <Button
            label="End must-move"
            variant="secondary"
            isDisabled={setMainTable.isDisabled}
            isLoading={setMainTable.pendingInput?.mainTableId === null}
            onPress={() => selectMainTable(null)}
          />
        )
      }
      options={candidates}
      searchLabel="Table label"
      getSearchNames={(candidate) => [candidate.label]}
      renderOption={(candidate) => (
        <TableOptionRow
          key={candidate.id}
          table={candidate}
          isSelected={candidate.id === table.mainTableId}
          isLoading={setMainTable.pendingInput?.mainTableId === candidate.id}
          isDisabled={setMainTable.isDisabled}
          onPress={() => selectMainTable(candidate)}
        />
      )}
      emptyState={
        <EmptyState
          picture="git-merge-outline"
          tone="info"
          title="No main table to feed"
          message={`Open another ${formatGame(table)} table first.`}
          action={{
            label: 'Open a table',
            variant: 'secondary',
            isDisabled: setMainTable.isDisabled,
            onPress: () => navigation.navigate('TableForm'),
          }}
        />
      }
    >
      {table.mainTableId !== null && <MustMoveQueue mainTableId={table.mainTableId} />}
    </PickerSheet>
  );
}

export function MainTableSheet({ route }: RouteProps<'MainTable'>): ReactNode {
  const table = useRunningTableSubject(route.params.tableId);
  return table && <MainTablePicker table={table} />;
}
