import { getSortedTables } from '@floorcall/domain/floor/selectors';
import type { Guest } from '@floorcall/domain/guests/types';
import { checkTransferTarget } from '@floorcall/domain/seating/transfers';
import { formatGame } from '@floorcall/domain/tables/games';
import type { Table } from '@floorcall/domain/tables/types';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PickerSheet } from '../../components/PickerSheet';
import { useClose } from '../../components/Sheet';
import { TableDiagram } from '../../components/table/TableDiagram';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import type { RouteProps } from '../../navigation/routes';
import { useFloorStore } from '../../stores/floorStore';
import { OPTION_DIAGRAM_WIDTH, TableOptionRow } from '../tables/TableOptionRow';
import { useTable } from '../tables/useTable';

import { useSeatedGuestSubject } from './useSeatedGuestSubject';

function TransferTargetPicker({ guest, table }: { guest: Guest; table: Table }): ReactNode {
  const navigation = useNavigation();
  const closeSheet = useClose();
  const createRequest = useCommand('createTransferRequest', { errorDisplay: 'inline' });
  const cancelRequest = useCommand('cancelTransferRequest', { errorDisplay: 'inline' });
  const request = useFloorStore((floor) => floor.transferRequests.get(guest.id));
  const targets = useFloorStore(
    useShallow((floor) =>
      getSortedTables(floor).filter((other) => !checkTransferTarget(table, other)),
    ),
  );
  const input = { venueId: guest.venueId, guestId: guest.id };

  async function requestTable(target: Table | null): Promise<void> {
    if (!(await createRequest.execute({ ...input, toTableId: target?.id ?? null }))) return;
    closeSheet();
    showToast({
      message: `${guest.firstName} is waiting for ${target?.label ?? 'a table change'}`,
    });
  }

  async function withdrawRequest(): Promise<void> {
    if (!(await cancelRequest.execute(input))) return;
    closeSheet();
    showToast({ message: 'Table change cancelled' });
  }

  return (
    <PickerSheet
      title={`Table change for ${guest.firstName}`}
      subtitle={`Offered before the list, unless ${table.label} would end up the shorter table`}
      header={<Notice message={createRequest.errorMessage ?? cancelRequest.errorMessage} />}
      footer={
        request && (
          <Button
            label="Cancel table change"
            variant="secondary"
            onPress={withdrawRequest}
            {...cancelRequest.buttonProps}
          />
        )
      }
      options={targets}
      searchLabel="Table label"
      getSearchNames={(target) => [target.label]}
      emptyState={
        <EmptyState
          picture="swap-horizontal"
          tone="info"
          title="No other table"
          message={`No other ${formatGame(table)} table takes players. For another game, add ${guest.firstName} to its waitlist.`}
          action={{
            label: 'Add to waitlist',
            variant: 'secondary',
            isDisabled: createRequest.isDisabled,
            onPress: () =>
              navigation.dispatch(StackActions.replace('AddToWaitlist', { guestId: guest.id })),
          }}
        />
      }
      firstRow={
        <ListRow
          leading={<TableDiagram maxSeats={table.maxSeats} width={OPTION_DIAGRAM_WIDTH} />}
          title="Any table"
          subtitle={`The first open ${formatGame(table)} seat`}
          isSelected={request?.toTableId === null}
          isLoading={createRequest.pendingInput?.toTableId === null}
          isDisabled={createRequest.isDisabled}
          onPress={() => requestTable(null)}
        />
      }
      renderOption={(target) => (
        <TableOptionRow
          key={target.id}
          table={target}
          isSelected={request?.toTableId === target.id}
          isLoading={createRequest.pendingInput?.toTableId === target.id}
          isDisabled={createRequest.isDisabled}
          onPress={() => requestTable(target)}
        />
      )}
    />
  );
}

export function TransferRequestSheet({ route }: RouteProps<'TransferRequest'>): ReactNode {
  const guest = useSeatedGuestSubject(route.params.guestId);
  const table = useTable(guest?.seat?.tableId);
  return guest && table && <TransferTargetPicker guest={guest} table={table} />;
}
