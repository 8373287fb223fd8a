import { formatShiftStatus } from '@floorcall/domain/dealers/format';
import { getTableStaffing } from '@floorcall/domain/dealers/roster';
import { getDealerName } from '@floorcall/domain/dealers/rules';
import type { DealerShift } from '@floorcall/domain/dealers/types';
import { findDealerShift } from '@floorcall/domain/floor/selectors';
import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LiveText } from '../../components/LiveText';
import { Notice } from '../../components/Notice';
import { PickerSheet } from '../../components/PickerSheet';
import { useClose } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';

import { OffDutySheet } from './OffDutySheet';
import { StepTile } from './StepTile';
import { useDealerAssignment, useShiftTable } from './useDealerAssignment';

function OnDutySheet({ shift }: { shift: DealerShift }): ReactNode {
  const closeSheet = useClose();
  const floor = useFloorStore(useShallow(({ tables, shifts }) => ({ tables, shifts })));
  const currentTable = useShiftTable(shift);
  const assignment = useDealerAssignment({ errorDisplay: 'inline' });
  const pendingTableId = assignment.pendingInput?.tableId;
  const candidates = getTableStaffing(floor)
    .filter(({ table }) => table.id !== shift.tableId || table.id === pendingTableId)
    .sort((first, second) => Number(first.shift !== null) - Number(second.shift !== null));

  async function pickTable(table: Table): Promise<void> {
    if (await assignment.assignDealer(shift, table)) closeSheet();
  }

  return (
    <PickerSheet
      title={`Table for ${getDealerName(shift)}`}
      subtitle={<LiveText getText={(now) => formatShiftStatus(shift, currentTable, now)} />}
      header={<Notice message={assignment.errorMessage} />}
      options={candidates}
      searchLabel="Table or dealer"
      getSearchNames={(candidate) => [candidate.table.label, candidate.shift?.displayName]}
      emptyState={
        <EmptyState
          picture="grid-outline"
          tone="textSecondary"
          title="No table available"
          message="Open a table from the floor, and it appears here."
        />
      }
      renderOption={({ table, shift: tableShift }) => (
        <ListRow
          key={table.id}
          leading={<StepTile table={table} />}
          title={formatGame(table)}
          subtitle={
            tableShift ? (
              `Replaces ${getDealerName(tableShift)}`
            ) : (
              <Text variant="captionStrong" color="warning">
                No dealer
              </Text>
            )
          }
          isLoading={table.id === pendingTableId}
          isDisabled={assignment.isDisabled}
          onPress={() => pickTable(table)}
        />
      )}
    />
  );
}

export function AssignTableSheet({ route }: RouteProps<'AssignTable'>): ReactNode {
  const shift = useFloorStore((floor) => findDealerShift(floor, route.params.dealerUserId));
  return shift ? <OnDutySheet shift={shift} /> : <OffDutySheet />;
}
